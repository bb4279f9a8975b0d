import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A calendar day, as `2027-01-31`. Days compare correctly as text. */
export type Day = string;

/** A moment, as an ISO 8601 timestamp in UTC. */
export type Instant = string;

const DAY_FORMAT = 'YYYY-MM-DD';

export function isDay(text: string): boolean {
  return (
    /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) &&
    dayjs.utc(text).format(DAY_FORMAT) === text
  );
}

export function addDays(day: Day, count: number): Day {
  return dayjs.utc(day).add(count, 'day').format(DAY_FORMAT);
}

/** Stops at the end of a shorter month, so 31 January plus one is the last of February. */
export function addMonths(day: Day, count: number): Day {
  return dayjs.utc(day).add(count, 'month').format(DAY_FORMAT);
}

export function daysBetween(from: Day, to: Day): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

export function firstDayOf(period: 'month' | 'year', day: Day): Day {
  return dayjs.utc(day).startOf(period).format(DAY_FORMAT);
}

export function lastDayOf(period: 'month' | 'year', day: Day): Day {
  return dayjs.utc(day).endOf(period).format(DAY_FORMAT);
}

// Making a formatter costs far more than using one.
const dayFormatters = new Map<string, Intl.DateTimeFormat>();

/** The day on which a moment falls. It uses Intl, as dayjs's time zones are wrong on Hermes. */
export function dayOf(moment: Date | Instant, timeZone: string): Day {
  const formatter =
    dayFormatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dayFormatters.set(timeZone, formatter);
  const [month, day, year] = formatter.format(new Date(moment)).split('/');
  return `${year}-${month}-${day}`;
}
