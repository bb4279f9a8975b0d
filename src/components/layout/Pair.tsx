import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/theme';

const NARROWEST_HALF = 145;

/** Two fields side by side. On a narrow phone, or with large text, one goes under the other. */
export function Pair({
  children: [first, second],
}: {
  children: [ReactElement, ReactElement];
}): ReactElement {
  const half = [
    styles.half,
    { flexBasis: NARROWEST_HALF * useWindowDimensions().fontScale },
  ];
  return (
    <View style={styles.pair}>
      <View style={half}>{first}</View>
      <View style={half}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.between },
  half: { flexGrow: 1 },
});
