const TERMINAL_CONTROLS = /[\p{Control}\p{Bidi_Control}]/gu;

/** Keeps people's text from moving the cursor, setting colours or reversing the line. */
export function printable(text: string): string {
  return text.replace(TERMINAL_CONTROLS, '\ufffd');
}
