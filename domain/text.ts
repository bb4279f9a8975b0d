const ARABIC_INDIC_AND_PERSIAN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const ACCENTS = /[\u0300-\u036f]/g;

/** Gives ASCII digits and plain spaces, whichever keyboard or document the text came from. */
export function toPlainText(text: string): string {
  return (
    text
      .normalize('NFKC')
      .replace(INVISIBLE_MARKS, '')
      // Both runs of digits start at a multiple of 16.
      .replace(ARABIC_INDIC_AND_PERSIAN_DIGITS, digit =>
        String(digit.charCodeAt(0) % 16),
      )
  );
}

export function tidySpaces(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Names compare without case or accents. */
export function nameKey(name: string): string {
  return tidySpaces(toPlainText(name))
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Plates and serials match however they are spaced, hyphenated or capitalised. */
export function codeKey(code: string): string {
  return toPlainText(code)
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase();
}

/** Phone numbers compare by their digits. */
export function digitsOf(text: string): string {
  return toPlainText(text).replace(/\D/g, '');
}

/** The digits of a search that is only a number, such as `+254 700-118`; otherwise null. */
export function searchedDigits(search: string): string | null {
  const isNumber = /^[\d\s()+.-]+$/.test(toPlainText(search));
  return (isNumber && digitsOf(search)) || null;
}
