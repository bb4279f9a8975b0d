const NO_BREAK_SPACE = '\u00a0';

/** Keeps a short phrase, such as a plate or a date, on one line. */
export function unbroken(phrase: string): string {
  return phrase.replace(/ /g, NO_BREAK_SPACE);
}
