import type { TextStyle } from 'react-native';

type Weight = 'Medium' | 'SemiBold' | 'Bold' | 'ExtraBold';

/** Each weight is its own family: Android falls back to the system font on `fontWeight`. */
function lettering(
  weight: Weight,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return {
    fontFamily: `PlusJakartaSans-${weight}`,
    fontSize,
    lineHeight,
    includeFontPadding: false,
  };
}

export const textStyles = {
  figure: lettering('ExtraBold', 24, 32),
  title: lettering('ExtraBold', 18, 24),
  heading: lettering('ExtraBold', 15, 21),
  input: lettering('SemiBold', 15, 20),
  strong: lettering('Bold', 14, 20),
  body: lettering('Medium', 14, 21),
  // Figures of one width keep the groups of an IMEI or a phone number apart.
  secondary: { ...lettering('Medium', 13, 19), fontVariant: ['tabular-nums'] },
  control: lettering('Bold', 13, 18),
  small: lettering('ExtraBold', 12, 16),
  caption: lettering('SemiBold', 12, 16),
  label: {
    ...lettering('ExtraBold', 12, 16),
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
