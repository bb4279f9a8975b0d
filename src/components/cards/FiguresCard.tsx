import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type ColorName } from '@/theme';
import { Text } from '../text/Text';
import { Card } from './Card';

export interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

/** Two or three figures side by side. False stands for one that this person may not see. */
export function FiguresCard({
  figures,
}: {
  figures: (Figure | false)[];
}): ReactElement {
  return (
    <Card isRaised style={styles.card}>
      {figures
        .filter(figure => figure !== false)
        .map(({ label, value, color }, index) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={[styles.figure, index > 0 && styles.divided]}
          >
            <Text variant="title" color={color} align="center">
              {value}
            </Text>
            <Text variant="label" align="center">
              {label}
            </Text>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A figure too long for its share moves to a line of its own, and is never cut short.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    paddingHorizontal: spacing.tight,
  },
  figure: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: spacing.hair,
    paddingHorizontal: spacing.tight,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.line },
});
