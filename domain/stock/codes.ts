import { toPlainText } from '../text';
import type { UnitKind } from './types';

/** What a code seems to be, to tell someone who scanned the wrong thing. */
export type CodeLook =
  'imei' | 'iccid' | 'rounded' | 'link' | 'productBarcode' | 'number' | 'text';

interface CodeReading {
  /** The code without a scanner's prefix or control characters. */
  text: string;
  /** The IMEIs and ICCIDs in it, each once. */
  identifiers: Record<UnitKind, string[]>;
  /** A serial that the code labels as such. */
  serial: string | null;
  look: CodeLook;
}

const SYMBOLOGY_PREFIX = /^\s*\][A-Za-z]\d/;
const CONTROL_CHARACTERS = /\p{Cc}/gu;
const SCIENTIFIC_NOTATION = /\b\d([.,]\d+E\+?|E\+)\d\d\b/gi;
const LABELLED_SERIAL = /\b(?:S\/?N|serial)\s*[:=]\s*([\w-]+)/i;
// The digits that end a word such as FMB920 are no part of the next number, unless the word is IMEI or ICCID.
const WORD_ENDING_IN_DIGITS = /(?<!IME|ICCI)[A-Z]\d{1,14}(?!\d)/gi;
const GROUPS_OF_DIGITS = /\d+(?:[ \u2010-\u2015-]+\d+)*/g;
const WHOLE_IDENTIFIER = /\b(\d{15}|\d{19,20})\b/;

/** Finds the identifiers in anything scanned, typed or pasted. */
export function readCode(raw: string): CodeReading {
  const text = toPlainText(raw)
    .replace(CONTROL_CHARACTERS, '\n')
    .replace(SYMBOLOGY_PREFIX, '')
    .trim();
  const numbers = [...new Set(numbersIn(text))];
  const identifiers = {
    device: numbers.filter(number => number.length === 15),
    sim: numbers.filter(number => [19, 20].includes(number.length)),
  };
  const serial = text.match(LABELLED_SERIAL)?.[1] ?? null;
  return { text, identifiers, serial, look: lookOf(text, identifiers) };
}

/** Joins spaced groups into numbers, but never a whole identifier to its neighbour. */
function numbersIn(text: string): string[] {
  const runs =
    text
      .replace(SCIENTIFIC_NOTATION, '\n')
      .replace(WORD_ENDING_IN_DIGITS, '\n')
      .match(GROUPS_OF_DIGITS) ?? [];
  return runs
    .flatMap(run => run.split(WHOLE_IDENTIFIER))
    .map(groups => groups.replace(/\D/g, ''));
}

function lookOf(text: string, found: CodeReading['identifiers']): CodeLook {
  if (found.device.length > 0) {
    return 'imei';
  }
  if (found.sim.length > 0) {
    return 'iccid';
  }
  if (text.match(SCIENTIFIC_NOTATION)) {
    return 'rounded';
  }
  if (/^(https?:\/\/|www\.)/i.test(text)) {
    return 'link';
  }
  if (isProductBarcode(text)) {
    return 'productBarcode';
  }
  return /^[\d\s-]+$/.test(text) ? 'number' : 'text';
}

/** Adds up the digits, passing every second one through `weigh`. */
function checksum(digits: string, weigh: (digit: number) => number): number {
  return [...digits]
    .map(Number)
    .map((digit, index) => (index % 2 === 1 ? weigh(digit) : digit))
    .reduce((sum, value) => sum + value, 0);
}

function isProductBarcode(text: string): boolean {
  return /^\d{13}$/.test(text) && checksum(text, digit => digit * 3) % 10 === 0;
}

/** The Luhn check, which catches most mistyped IMEIs. */
export function hasValidCheckDigit(imei: string): boolean {
  const sum = checksum(imei, digit => (digit > 4 ? digit * 2 - 9 : digit * 2));
  return sum % 10 === 0;
}
