import { addMonths, firstDayOf, lastDayOf, type Day } from '../days';
import { refusal, type Refusal } from '../refusals';
import { lastDueDay } from '../renewals/timing';
import type { Wording } from '../wording';
import type { ReportName } from './types';

/** Whole days on the company's calendar, both included. An end that is left out is open. */
export interface DayRange {
  from?: Day;
  to?: Day;
}

export type Preset =
  'allDates' | 'thisMonth' | 'lastMonth' | 'thisYear' | 'next30Days';

/** Each report opens on its first. Receivables open on all dates, to agree with Home. */
export const PRESETS: Record<ReportName, [Preset, ...Preset[]]> = {
  renewals: ['thisMonth', 'next30Days', 'lastMonth', 'thisYear'],
  receivables: ['allDates', 'thisMonth', 'lastMonth', 'thisYear'],
  stock: ['thisMonth', 'lastMonth', 'thisYear'],
  jobs: ['thisMonth', 'lastMonth', 'thisYear'],
  commissions: ['thisMonth', 'lastMonth', 'thisYear'],
};

function whole(period: 'month' | 'year', day: Day): DayRange {
  return { from: firstDayOf(period, day), to: lastDayOf(period, day) };
}

export function rangeOf(preset: Preset, today: Day): DayRange {
  switch (preset) {
    case 'allDates':
      return {};
    case 'thisMonth':
      return whole('month', today);
    case 'lastMonth':
      return whole('month', addMonths(today, -1));
    case 'thisYear':
      return whole('year', today);
    case 'next30Days':
      return { from: today, to: lastDueDay(today) };
  }
}

export function whyNotRange({ from, to }: DayRange): Refusal | null {
  return from && to && to < from ? refusal('rangeBackwards') : null;
}

export function describeRange(
  { from, to }: DayRange,
  { t, format }: Wording,
): string {
  if (from && to) {
    return from === to ? format.day(from) : t('report.between', { from, to });
  }
  if (from) {
    return t('report.since', { from });
  }
  return to ? t('report.until', { to }) : t('report.allDates');
}
