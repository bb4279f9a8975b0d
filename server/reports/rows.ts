import type { DayRange } from '@installbay/domain/reports/ranges';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../context';
import { endOfDay, startOfDay } from '../database/dayBounds';
import type { Tables } from '../database/tables';
import type { Report, ReportRow } from './definition';

type Entries<Result> = SelectQueryBuilder<
  Tables & { entries: ReportRow },
  'entries',
  Result
>;

// Other requests are served between batches, so each is only a few milliseconds of work.
const BATCH_ROWS = 100;

/** Whether a moment falls on one of the range's days, on the company's clock. */
export function isDuring(
  column: string,
  { from, to }: DayRange,
  { company: { timeZone } }: Context,
): RawBuilder<boolean> {
  const start = from ? startOfDay(from, timeZone) : '-infinity';
  const end = to ? endOfDay(to, timeZone) : 'infinity';
  return sql`${sql.ref(column)} >= ${start} and ${sql.ref(column)} < ${end}`;
}

export function fromReport<Row extends ReportRow>(
  context: Context,
  report: Report<Row>,
  range: DayRange,
): Entries<object> {
  return context.db.selectFrom(
    sql<ReportRow>`(${report.query(context, range)})`.as('entries'),
  );
}

export function selectRows<Row extends ReportRow>(
  context: Context,
  report: Report<Row>,
  range: DayRange,
  direction: 'asc' | 'desc' = 'asc',
): Entries<Row> {
  return fromReport(context, report, range)
    .selectAll()
    .orderBy('at', direction)
    .orderBy('id', direction)
    .$castTo<Row>();
}

/** Call it inside `inSnapshot`: the cursor lasts as long as its transaction. */
export async function* readInBatches<Row extends ReportRow>(
  context: Context,
  report: Report<Row>,
  range: DayRange,
): AsyncGenerator<Row[]> {
  const query = selectRows(context, report, range);
  await sql`declare report no scroll cursor for ${query}`.execute(context.db);
  const fetch = sql<Row>`fetch ${sql.lit(BATCH_ROWS)} from report`;
  let batch: Row[];
  do {
    batch = (await fetch.execute(context.db)).rows;
    yield batch;
  } while (batch.length === BATCH_ROWS);
}

/** Every query inside sees the same moment, so totals match rows while others write. */
export function inSnapshot<Result>(
  context: Context,
  read: (context: Context) => Promise<Result>,
): Promise<Result> {
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(db => read({ ...context, db }));
}
