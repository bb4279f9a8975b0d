import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '@/theme';
import { Text } from '../text/Text';

interface Props {
  label: string;
  value: string;
  color?: ColorName;
  /** For the line that matters most, such as a total. */
  isLarge?: boolean;
}

/** A label, with its value at the far end. */
export function Fact({ label, value, color, isLarge }: Props): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Text variant="secondary" style={styles.label}>
        {label}
      </Text>
      <Text
        variant={isLarge ? 'title' : 'strong'}
        color={color}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // A long value moves under its label, so that no amount breaks in the middle.
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.between,
  },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1, maxWidth: '100%' },
});
