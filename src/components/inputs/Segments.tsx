import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/wording';
import { colors, corners, sizes, spacing } from '@/theme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

export interface OptionsProps<Value> {
  options: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: Value): void;
}

interface Props<Value> extends OptionsProps<Value> {
  /** Said before each option by a screen reader. */
  of?: string;
}

/** A choice between two to four things, all in view. */
export function Segments<Value>({
  options,
  value,
  onChange,
  of,
}: Props<Value>): ReactElement {
  const format = useFormat();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isPicked = option.value === value;
        const label = option.count
          ? `${option.label} ${format.number(option.count)}`
          : option.label;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={of ? `${of}: ${label}` : label}
            aria-checked={isPicked}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isPicked && styles.picked]}>
              <Text
                variant="strong"
                color={isPicked ? 'onBrand' : 'muted'}
                align="center"
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text or long words, a segment moves to a second line rather than lose letters.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.tight,
    borderRadius: corners.button,
    backgroundColor: colors.brandTint,
  },
  target: {
    flexGrow: 1,
    minHeight: sizes.target,
    paddingVertical: spacing.tight,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: 10,
  },
  picked: { backgroundColor: colors.brand },
});
