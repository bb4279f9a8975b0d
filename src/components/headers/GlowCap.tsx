import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandBackdrop } from '../brand/Backdrops';
import { GLOW_HEIGHT } from './Header';

/** Keeps the status bar on navy, on a screen that has a `Hero` and no header. */
export function GlowCap(): ReactElement {
  return (
    <View style={[styles.cap, { height: useSafeAreaInsets().top }]}>
      <BrandBackdrop frame={{ height: GLOW_HEIGHT }} />
    </View>
  );
}

const styles = StyleSheet.create({ cap: { overflow: 'hidden' } });
