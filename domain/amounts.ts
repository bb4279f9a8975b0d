import { toMoney, type Money } from './money';
import { refusal, type Refusal } from './refusals';
import { toPlainText } from './text';

type AmountReading = { amount: Money } | { refusal: Refusal };

const WITH_DECIMALS = /^(.*)([.,])(\d{0,2})$/;
const ONE_MARK_BEFORE_THREE_DIGITS = /^\d{1,3}([.,])\d{3}$/;
// Groups of two cover the Indian style, 1,00,000.
const GROUPED_DIGITS = /^[1-9]\d{0,2}([., '’])(\d{2,3}\1)*\d{3}$/;

export function decimalMarkOf(locale: string): '.' | ',' {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/**
 * Reads an amount as people type it. Either mark may start the decimals,
 * because the keypad types the phone's mark, whatever the company's is.
 */
export function readAmount(typed: string, locale: string): AmountReading {
  const text = toPlainText(typed).replace(/٫/g, '.').replace(/٬/g, ' ').trim();
  if (text === '') {
    return { refusal: refusal('required') };
  }
  if (text.match(ONE_MARK_BEFORE_THREE_DIGITS)?.[1] === decimalMarkOf(locale)) {
    return { refusal: refusal('amountInDoubt', { typed: text }) };
  }
  const [, whole = text, mark, decimals = ''] = text.match(WITH_DECIMALS) ?? [];
  const groupMark = whole.match(GROUPED_DIGITS)?.[1];
  const isGrouped = groupMark !== undefined && groupMark !== mark;
  if (!/\d/.test(text) || !(isGrouped || /^\d*$/.test(whole))) {
    return { refusal: refusal('notAnAmount') };
  }
  return { amount: toMoney(`0${whole.replace(/\D/g, '')}.${decimals}0`) };
}

/** For figures that follow the typing, where what cannot be read yet counts as nothing. */
export function amountOrZero(typed: string, locale: string): Money {
  const reading = readAmount(typed, locale);
  return 'amount' in reading ? reading.amount : '0';
}
