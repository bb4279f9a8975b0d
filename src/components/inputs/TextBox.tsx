import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, corners, sizes, spacing, textStyles } from '@/theme';
import { LARGEST_TEXT_SCALE } from '../text/Text';

export interface TextBoxProps extends Omit<
  TextInputProps,
  'onChange' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
> {
  /** For a screen reader. */
  label: string;
  value: string;
  onChange(text: string): void;
  hasError?: boolean;
  isEdgeless?: boolean;
  isLarge?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The box of a text input, with no visible label. Forms use `TextField`. */
export function TextBox({
  label,
  onChange,
  hasError,
  isEdgeless,
  isLarge,
  before,
  after,
  ...input
}: TextBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // A line height would push the text of a one-line input off centre on iOS.
  const { lineHeight, ...lettering } = textStyles[isLarge ? 'figure' : 'input'];
  return (
    <View
      style={[
        boxStyles.box,
        isEdgeless && styles.edgeless,
        isFocused && styles.focused,
        hasError && boxStyles.wrong,
      ]}
    >
      {before}
      <TextInput
        aria-label={label}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.muted}
        cursorColor={colors.brand}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        style={[styles.input, lettering, input.multiline && styles.multiline]}
        {...input}
      />
      {after && <View style={boxStyles.after}>{after}</View>}
    </View>
  );
}

/** Shared with the fields that open a picker, so that all inputs look alike. */
export const boxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.target,
    paddingHorizontal: spacing.between,
    borderWidth: 1,
    borderColor: colors.inputEdge,
    borderRadius: corners.input,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: colors.danger, outlineColor: colors.danger },
  after: { marginRight: -spacing.between, marginVertical: -1 },
});

const styles = StyleSheet.create({
  edgeless: { borderColor: colors.card },
  focused: {
    borderColor: colors.brand,
    outlineColor: colors.brand,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.between,
    color: colors.brand,
  },
  multiline: { minHeight: 68, maxHeight: 160, textAlignVertical: 'top' },
});
