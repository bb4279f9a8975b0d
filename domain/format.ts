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

  const decimalMark = decimalMarkOf(locale);
  const groupMark = groupMarkOf(numbers, decimalMark);

  function dates(
    options: Intl.DateTimeFormatOptions,
  ): (text: string) => string {
    const formatter = new Intl.DateTimeFormat(locale, options);
    return text => formatter.format(new Date(text));
  }

  // Colombia and Brazil write "7 de ene de 2027", which is too wide for a row or a column.
  function shortDates(
    options: Intl.DateTimeFormatOptions,
  ): (text: string) => string {
    const write = dates(options);
    return text => write(text).replace(/ de /g, ' ');
  }

  return {
    // Hermes formats only numbers. A double holds the 14 digits of our largest amount.
    money: amount => widenSpaces(currencies.format(Number(amount))),
    amount: amount => groupAmount(amount, groupMark, decimalMark),
    currencySymbol: currencies
      .format(0)
      .replace(/\p{Nd}.\p{Nd}{2}/u, '')
      .trim(),
    number: value => widenSpaces(numbers.format(Number(value))),
    // A bare day parses as midnight in UTC, so it is shown in UTC too.
    day: shortDates({ ...DAY, timeZone: 'UTC' }),
    shortDay: shortDates({ ...SHORT_DAY, timeZone: 'UTC' }),
    month: dates({ month: 'long', year: 'numeric', timeZone: 'UTC' }),
    shortMonth: dates({ month: 'short', timeZone: 'UTC' }),
    time: dates({ ...TIME, timeZone }),
    dayAndTime: shortDates({ ...DAY, ...TIME, timeZone }),
  };
}

/** French groups thousands with a narrow no-break space, which the app's typeface lacks. */
function widenSpaces(text: string): string {
  return text.replace(/\u202f/g, '\u00a0');
}

/** The nearest to the locale's own of the marks that `readAmount` reads. */
function groupMarkOf(numbers: Intl.NumberFormat, decimalMark: string): string {
  if (decimalMark === '.') {
    return ',';
  }
  return numbers.format(1_000_000).includes('.') ? '.' : ' ';
}

function groupAmount(
  amount: Money,
  groupMark: string,
  decimalMark: string,
): string {
  return toMoney(amount)
    .replace('.', decimalMark)
    .replace(/\B(?=(\d{3})+\D)/g, groupMark);
}
