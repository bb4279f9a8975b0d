import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoreDispatch, useStoreState } from '@/store/hooks';
import { toastHidden } from '@/store/toast.slice';
import { colors, corners, depth, motion, spacing, tones } from '@/theme';
import { Notice } from './Notice';

/** Shows each toast, says it to a screen reader, and takes it away again. */
export function ToastHost(): ReactElement {
  const dispatch = useStoreDispatch();
  const message = useStoreState(state => state.toast.message);

  useEffect(() => {
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      () => dispatch(toastHidden()),
      motion.toastMilliseconds,
    );
    return () => clearTimeout(timer);
  }, [dispatch, message]);

  return <Toast />;
}

interface ToastProps {
  /** A sheet is a window above the app's, so it draws the toast again. */
  isCopy?: boolean;
}

/** Lies over the header, clear of the keyboard and of the buttons under the thumb. */
export function Toast({ isCopy }: ToastProps): ReactElement | null {
  const message = useStoreState(state => state.toast.message);
  const top = useSafeAreaInsets().top + spacing.tight;
  if (!message) {
    return null;
  }
  const backgroundColor = colors[tones[message.tone].fill];
  return (
    <View aria-hidden={isCopy} style={[styles.toast, { top, backgroundColor }]}>
      <Notice tone={message.tone} title={message.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.between,
    right: spacing.between,
    paddingVertical: spacing.small,
    borderRadius: corners.card,
    boxShadow: depth.raised,
    pointerEvents: 'none',
  },
});
