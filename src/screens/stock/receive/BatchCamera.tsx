import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CameraPane, type Sighting } from '@/screens/scanning/CameraPane';
import type { Camera } from '@/screens/scanning/useCamera';
import { Viewfinder } from '@/screens/scanning/Viewfinder';
import { colors, spacing } from '@/theme';

const SHARE_OF_SCREEN = 0.22;

interface Props {
  camera: Camera;
  isPaused: boolean;
  onSighting(sighting: Sighting): void;
}

function useIsTyping(): boolean {
  const [isTyping, setIsTyping] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsTyping(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isTyping;
}

/** A strip of camera above the batch. It gives its room to the keyboard. */
export function BatchCamera({
  camera,
  isPaused,
  onSighting,
}: Props): ReactElement | null {
  const height = useWindowDimensions().height * SHARE_OF_SCREEN;
  if (useIsTyping()) {
    return null;
  }
  return (
    <View style={[styles.strip, { height }]}>
      <CameraPane camera={camera} isBusy={isPaused} onSighting={onSighting} />
      <Viewfinder camera={camera} color="successBright" />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    justifyContent: 'center',
    overflow: 'hidden',
    paddingVertical: spacing.side,
    paddingHorizontal: spacing.wide,
    backgroundColor: colors.viewfinder,
  },
});
