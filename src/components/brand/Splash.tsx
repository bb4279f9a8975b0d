import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/theme';
import { Logo } from './Logo';

/** Carries on from the system's launch screen while saved data is read. */
export function Splash(): ReactElement {
  return (
    <View style={styles.splash}>
      <Logo />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
});
