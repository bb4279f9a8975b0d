import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, textStyles, type ColorName, type TextVariant } from '@/theme';

/** Past this, a 48-point control can no longer hold its label. */
export const LARGEST_TEXT_SCALE = 1.6;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color,
  align,
  style,
  ...props
}: Props): ReactElement {
  const usualColor = ['secondary', 'label', 'caption'].includes(variant)
    ? 'muted'
    : 'brand';
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color ?? usualColor], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
