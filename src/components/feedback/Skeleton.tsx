import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, corners, motion, sizes, spacing } from '@/theme';
import { RowGroup } from '../cards/RowGroup';
import { Column } from '../layout/Flex';

/** `shape` gives the rows in each card. */
export function Skeleton({ shape }: { shape: number[] }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(0.55, { duration: motion.pulseMilliseconds }),
        -1,
        true,
      ),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, pulse]}
    >
      {shape.map((rowCount, card) => (
        <RowGroup key={card}>
          {Array.from({ length: rowCount }, (_, row) => (
            <View key={row} style={styles.row}>
              <View style={[styles.block, styles.tile]} />
              <Column gap="small" grows>
                <View style={[styles.block, styles.title]} />
                <View style={[styles.block, styles.subtitle]} />
              </Column>
            </View>
          ))}
        </RowGroup>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.between },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.between,
    paddingVertical: spacing.between,
  },
  block: { borderRadius: corners.input, backgroundColor: colors.brandTint },
  tile: { width: sizes.tile, height: sizes.tile },
  title: { width: '55%', height: 14 },
  subtitle: { width: '80%', height: 10 },
});
