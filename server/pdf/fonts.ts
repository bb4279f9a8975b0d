import { createWording } from '@installbay/domain/wording';
import type { Context } from '../context';

/** The `latin` face holds Cyrillic and Greek too. */
export const FONT_FILES = {
  latin: {
    regular:
      require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
    bold: require.resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
  },
  // Not Noto Sans Arabic, in which pdfkit fails to shape some letters, such as ڥ.
  arabic: {
    regular:
      require.resolve('@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf'),
    bold: require.resolve('@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf'),
  },
  devanagari: {
    regular:
      require.resolve('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf'),
    bold: require.resolve('@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf'),
  },
};

export type Face = keyof typeof FONT_FILES;

const IN_OUR_FONTS =
  /^[\p{sc=Common}\p{sc=Inherited}\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}\p{sc=Arabic}\p{sc=Devanagari}]*$/u;

/** A company whose dates are in a script that the fonts lack, such as Thai, gets English ones. */
export function forPrint(context: Context): Context {
  if (IN_OUR_FONTS.test(context.wording.format.dayAndTime(context.now))) {
    return context;
  }
  const company = { ...context.company, locale: 'en-GB' };
  return { ...context, company, wording: createWording(company) };
}
