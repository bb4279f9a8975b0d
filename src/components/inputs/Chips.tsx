import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, corners, sizes, spacing } from '@/theme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';
import type { OptionsProps } from './Segments';

/** A filter with more choices than fit. It scrolls from edge to edge. */
export function Chips<Value>({
  options,
  value,
  onChange,
}: OptionsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {options.map(option => {
        const isPicked = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isPicked}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isPicked && styles.picked]}>
              <Text
                variant="control"
                color={isPicked ? 'onBrand' : 'brand'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.side, marginVertical: -6 },
  chips: { gap: spacing.small, paddingHorizontal: spacing.side },
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: spacing.inside,
    paddingVertical: spacing.small,
    borderWidth: 1,
    borderColor: colors.mutedOnBrand,
    borderRadius: corners.round,
    backgroundColor: colors.card,
  },
  picked: { borderColor: colors.brand, backgroundColor: colors.brand },
});
