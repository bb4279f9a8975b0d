import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, corners, sizes, spacing, type ColorName } from '@/theme';
import { Glyph, type IconSource } from '../badges/Glyph';
import { Text } from '../text/Text';
import { useIsLargeText } from '../text/useIsLargeText';
import { Touchable } from './Touchable';

const INK = {
  accent: 'brand',
  brand: 'onBrand',
  outline: 'brand',
  danger: 'onBrand',
  glass: 'onBrand',
} satisfies Record<string, ColorName>;

/** A labelled thing to do, as buttons, menus and empty states take it. */
export interface Action {
  label: string;
  icon?: IconSource;
  onPress(): void;
}

interface Props extends Action {
  /** `accent` is for the step that a screen exists for. */
  look?: keyof typeof INK;
  /** Takes the free width of its row. */
  grows?: boolean;
  /** As high as an input, to stand beside one. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For a screen reader, where the label alone is not enough. */
  spokenLabel?: string;
}

export function Button({
  label,
  icon,
  onPress,
  look = 'accent',
  grows,
  isCompact,
  isBusy,
  isDisabled,
  spokenLabel,
}: Props): ReactElement {
  const ink = INK[look];
  const showsIcon = !useIsLargeText() && !isBusy;
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[look],
        grows && styles.grows,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[ink]} />}
      {showsIcon && icon && <Glyph icon={icon} color={ink} />}
      <Text variant="heading" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minHeight: sizes.button,
    paddingHorizontal: spacing.side,
    paddingVertical: spacing.tight,
    borderRadius: corners.button,
  },
  label: { flexShrink: 1 },
  grows: { flexGrow: 1, flexShrink: 1 },
  compact: {
    minHeight: sizes.target,
    paddingHorizontal: spacing.inside,
    borderRadius: corners.input,
  },
  disabled: { opacity: 0.45 },
  accent: { backgroundColor: colors.accent },
  brand: { backgroundColor: colors.brand },
  outline: {
    backgroundColor: colors.card,
    borderWidth: 1.2,
    borderColor: colors.brand,
  },
  danger: { backgroundColor: colors.danger },
  glass: { backgroundColor: colors.glass },
});
