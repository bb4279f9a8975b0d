import type { Instant } from '@installbay/domain/days';
import type { reportWords } from '@installbay/domain/messages/en/reports';
import type { Money } from '@installbay/domain/money';
import type { DayRange } from '@installbay/domain/reports/ranges';
import type {
  ReportCategories,
  ReportEntry,
  ReportName,
  ReportTotals,
} from '@installbay/domain/reports/types';
import type { MessageKey } from '@installbay/domain/wording';
import type { RawBuilder } from 'kysely';
import type { Context } from '../context';

/** What every report's query selects, beside its own columns. */
export interface ReportRow<Name extends ReportName = ReportName> {
  /** With `at`, it puts the rows in order. */
  id: string | number;
  at: Instant;
  category: ReportCategories[Name];
  amount: Money | null;
  /** The bar that this row adds to, if any. */
  barId: string | null;
  /** Null where the report has `fixedBars`. */
  barLabel: string | null;
}

export type Heading = keyof typeof reportWords.reportColumn;

export interface TextColumn<Row> {
  type: 'text' | 'day';
  heading: Heading;
  /** Its share of a PDF's width. A column without one is only in the CSV. */
  width?: number;
  read(row: Row, context: Context): string | null;
}

/** Names a field of the query, so that the database can total it. */
export interface NumberColumn<Row> {
  type: 'amount' | 'count';
  heading: Heading;
  width: number;
  field: keyof Row & string;
}

export type Column<Row> = TextColumn<Row> | NumberColumn<Row>;

/** The one description of a report, from which its screen, PDF and CSV are all made. */
export interface Report<Row extends ReportRow> {
  name: ReportName;
  measure: ReportTotals['measure'];
  categories: Row['category'][];
  /** These get a figure only when they have rows. */
  rareCategories?: Row['category'][];
  /** Bars by id, always shown and in this order. Without it, the longest bar comes first. */
  fixedBars?: Record<string, MessageKey>;
  /** Use left joins for labels: PostgreSQL then skips them when it only totals. */
  query(context: Context, range: DayRange): RawBuilder<unknown>;
  columns: Column<Row>[];
  describe(row: Row): Pick<ReportEntry, 'title' | 'detail' | 'record'>;
}
