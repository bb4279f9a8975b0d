import type { CommissionMonth } from '@installbay/domain/commissions/types';
import type { Day } from '@installbay/domain/days';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card, Text, Touchable } from '@/components';
import { useFormat } from '@/i18n/wording';
import { colors, corners, sizes, spacing } from '@/theme';

const TALLEST_COLUMN = 72;

interface Props {
  /** Latest first. */
  months: CommissionMonth[];
  value: Day;
  onChange(month: Day): void;
}

/** A chart of the months that is also the way to pick one. */
export function MonthColumns({ months, value, onChange }: Props): ReactElement {
  const format = useFormat();
  const strip = useRef<ScrollView>(null);
  const best = Math.max(1, ...months.map(({ total }) => Number(total)));
  return (
    <Card>
      <ScrollView
        ref={strip}
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() =>
          strip.current?.scrollToEnd({ animated: false })
        }
      >
        {[...months].reverse().map(({ month, total }) => {
          const isPicked = month === value;
          const height = (Math.max(0, Number(total)) / best) * TALLEST_COLUMN;
          return (
            <Touchable
              key={month}
              role="radio"
              aria-label={`${format.month(month)}: ${format.money(total)}`}
              aria-checked={isPicked}
              onPress={() => onChange(month)}
              style={styles.month}
            >
              <View
                style={[styles.column, isPicked && styles.picked, { height }]}
              />
              <Text variant={isPicked ? 'small' : 'caption'}>
                {format.shortMonth(month)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  month: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.small,
    minWidth: sizes.button,
    minHeight: sizes.target,
  },
  column: {
    width: 30,
    minHeight: 4,
    borderRadius: corners.plate,
    backgroundColor: colors.mutedOnBrand,
  },
  picked: { backgroundColor: colors.accent },
});
