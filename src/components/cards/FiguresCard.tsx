import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type ColorName } from '@/theme';
import { Text } from '../text/Text';
import { Card } from './Card';

const DIVIDER = 1;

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
  const shown = figures.filter(figure => figure !== false);
  return (
    <Card isRaised style={styles.card}>
      <View style={styles.window}>
        <View style={styles.figures}>
          {shown.map(({ label, value, color }) => (
            <View
              key={label}
              accessible
              aria-label={`${label}: ${value}`}
              style={styles.figure}
            >
              <Text variant="title" color={color} align="center">
                {value}
              </Text>
              <Text variant="label" align="center">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.tight },
  // Every figure has a divider on its left. The first on each line falls outside this.
  window: { overflow: 'hidden' },
  // A figure too long for its share moves to a line of its own, and is never cut short.
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.between,
    marginLeft: -DIVIDER,
  },
  figure: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: spacing.hair,
    paddingHorizontal: spacing.tight,
    borderLeftWidth: DIVIDER,
    borderLeftColor: colors.line,
  },
});
