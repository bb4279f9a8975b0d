import type { en } from './messages/en';

/** A sentence may have a form for each kind or count, such as `unitFitted_sim`. */
export type WithoutForm<Key> =
  Key extends `${infer Base}_${'device' | 'sim' | 'install' | 'removal' | 'one' | 'other'}`
    ? Base
    : Key;

export type RefusalCode = WithoutForm<keyof typeof en.refusals>;

export type MessageValues = Record<string, string | number>;

/** Why something cannot be done. `Wording.explain` turns it into a sentence. */
export interface Refusal {
  code: RefusalCode;
  values: MessageValues;
}

export function refusal(
  code: RefusalCode,
  values: MessageValues = {},
): Refusal {
  return { code, values };
}

/** Marks a schema's message as a refusal code, so that the compiler checks it. */
export function because(code: RefusalCode): RefusalCode {
  return code;
}
