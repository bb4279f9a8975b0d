import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, spacing } from '@/theme';
import { Text } from '../text/Text';

export function Plate({ plate }: { plate: string }): ReactElement {
  return (
    <View style={styles.plate}>
      <Text variant="heading" numberOfLines={1} style={styles.letters}>
        {plate}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.small,
    paddingVertical: 1,
    borderWidth: 1.2,
    borderColor: colors.brand,
    borderRadius: corners.plate,
    backgroundColor: colors.card,
  },
  letters: { letterSpacing: 0.7 },
});
