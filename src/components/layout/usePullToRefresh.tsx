import { useState, type ReactElement } from 'react';
import {
  RefreshControl,
  StyleSheet,
  type RefreshControlProps,
} from 'react-native';
import { colors } from '@/theme';

/** Spins only for a pull, never for a refresh that the app starts itself. */
export function usePullToRefresh(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [isPulled, setIsPulled] = useState(false);
  if (!refresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isPulled}
      tintColor={colors.accent}
      colors={[colors.brand]}
      style={styles.aboveHero}
      onRefresh={() => {
        setIsPulled(true);
        refresh().finally(() => setIsPulled(false));
      }}
    />
  );
}

const styles = StyleSheet.create({ aboveHero: { zIndex: 1 } });
