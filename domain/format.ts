import { decimalMarkOf } from './amounts';
import type { Regional } from './company';
import type { Day, Instant } from './days';
import { toMoney, type Money } from './money';

export interface Format {
  /** Ksh 6,000.00 */
  money(amount: Money): string;
  /** 6,000.00: for filling a field, in a form that `readAmount` reads back. */
  amount(amount: Money): string;
  /** Ksh */
  currencySymbol: string;
  /** 1,250 or 7.5 */
  number(value: number | string): string;
  /** 7 Jan 2027 */
  day(day: Day): string;
  /** 7 Jan */
  shortDay(day: Day): string;
  /** January 2027 */
  month(day: Day): string;
  /** Jan */
  shortMonth(day: Day): string;
  /** 10:30, on the company's clock */
  time(instant: Instant): string;
  /** 7 Jan 2027, 10:30, on the company's clock */
  dayAndTime(instant: Instant): string;
}

const SHORT_DAY = { day: 'numeric', month: 'short' } as const;
const DAY = { ...SHORT_DAY, year: 'numeric' } as const;
const TIME = { hour: '2-digit', minute: '2-digit' } as const;

export function createFormat({ locale, currency, timeZone }: Regional): Format {
  const numbers = new Intl.NumberFormat(locale);
  const currencies = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });

  function dates(
    options: Intl.DateTimeFormatOptions,
  ): (text: string) => string {
    const formatter = new Intl.DateTimeFormat(locale, options);
    return text => formatter.format(new Date(text));
  }

  return {
    // Hermes formats only numbers. A double holds the 14 digits of our largest amount.
    money: amount => currencies.format(Number(amount)),
    amount: amount => groupAmount(amount, decimalMarkOf(locale)),
    currencySymbol: currencies
      .format(0)
      .replace(/\p{Nd}.\p{Nd}{2}/u, '')
      .trim(),
    number: value => numbers.format(Number(value)),
    // A bare day parses as midnight in UTC, so it is shown in UTC too.
    day: dates({ ...DAY, timeZone: 'UTC' }),
    shortDay: dates({ ...SHORT_DAY, timeZone: 'UTC' }),
    month: dates({ month: 'long', year: 'numeric', timeZone: 'UTC' }),
    shortMonth: dates({ month: 'short', timeZone: 'UTC' }),
    time: dates({ ...TIME, timeZone }),
    dayAndTime: dates({ ...DAY, ...TIME, timeZone }),
  };
}

function groupAmount(amount: Money, decimalMark: string): string {
  const groupMark = decimalMark === '.' ? ',' : ' ';
  return toMoney(amount)
    .replace(/\B(?=(\d{3})+\.)/g, groupMark)
    .replace('.', decimalMark);
}
