import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Logo, Text } from '@/components';
import { spacing } from '@/theme';

export function Masthead({ line }: { line: string }): ReactElement {
  const paddingTop = useWindowDimensions().height * 0.06;
  return (
    <View style={[styles.masthead, { paddingTop }]}>
      <Logo />
      <Text role="heading" variant="figure" color="onBrand" style={styles.name}>
        Install
        <Text variant="figure" color="accent">
          bay
        </Text>
      </Text>
      <Text color="mutedOnBrand" align="center">
        {line}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: {
    alignItems: 'center',
    gap: spacing.tight,
    paddingBottom: spacing.inside,
  },
  name: { marginTop: spacing.between },
});
