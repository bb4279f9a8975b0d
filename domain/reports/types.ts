import type { Day } from '../days';
import type { Money } from '../money';
import type { UnitKind } from '../stock/types';

export const REPORT_NAMES = [
  'renewals',
  'receivables',
  'stock',
  'jobs',
  'commissions',
] as const;

export type ReportName = (typeof REPORT_NAMES)[number];

/** Each row of a report is in one category, so its figures add up to its rows. */
export interface ReportCategories {
  renewals: 'renewed' | 'partPaid' | 'expiring' | 'expired';
  receivables: 'notYetDue' | 'pastDue';
  stock: 'received' | 'fitted' | 'removed' | 'changed' | 'moveUndone';
  jobs:
    | 'installs'
    | 'removals'
    | 'scheduled'
    | 'cancelled'
    | 'alreadyFitted'
    | 'jobUndone';
  commissions: 'fromInstalls' | 'fromRenewals' | 'takenBack';
}

export type ReportCategory = ReportCategories[ReportName];

export interface ReportFigure {
  category: ReportCategory;
  count: number;
  /** Null in a report that measures by count. */
  amount: Money | null;
}

export interface ReportBar {
  id: string;
  label: string;
  value: string;
}

export interface ReportTotals {
  rowCount: number;
  figures: ReportFigure[];
  /** What the bars and their total hold, as decimal strings. */
  measure: 'amount' | 'count';
  bars: ReportBar[];
  total: string;
}

/** The record that a row stands for. */
export type ReportedRecord =
  | { type: 'invoice' | 'payment' | 'renewal'; id: string }
  | { type: 'unit'; id: string; kind: UnitKind }
  | { type: 'job'; id: string; technicianId: string };

/** A row as the screen shows it. */
export interface ReportEntry {
  id: string;
  category: ReportCategory;
  day: Day;
  amount: Money | null;
  title: string;
  detail: string;
  record: ReportedRecord;
}

export interface ReportSummary extends ReportTotals {
  /** The last few rows up to today, newest first. */
  latest: ReportEntry[];
  /** The first few rows after today. */
  upcoming: ReportEntry[];
}
