import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, spacing } from '@/theme';
import { Text } from '../text/Text';

interface Props {
  label: string;
  value: string;
  /** How much of the bar is filled, from 0 to 1. */
  share: number;
}

export function Bar({ label, value, share }: Props): ReactElement {
  const percent = Math.min(Math.max(share, 0), 1) * 100;
  return (
    <View accessible style={styles.bar}>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        <Text variant="strong">{value}</Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.tight },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.between,
  },
  label: { flexGrow: 1, maxWidth: '100%' },
  track: {
    height: 8,
    borderRadius: corners.round,
    backgroundColor: colors.brandTint,
  },
  fill: {
    height: '100%',
    borderRadius: corners.round,
    backgroundColor: colors.accent,
  },
});
