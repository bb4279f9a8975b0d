import { sumOf } from '@installbay/domain/money';
import type { DayRange } from '@installbay/domain/reports/ranges';
import type {
  ReportBar,
  ReportCategory,
  ReportFigure,
  ReportTotals,
} from '@installbay/domain/reports/types';
import Big from 'big.js';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Report, ReportRow } from './definition';
import { fromReport } from './rows';

/** The rows that share a category and a bar, added up. */
interface Tally extends Pick<ReportRow, 'category' | 'barId' | 'barLabel'> {
  count: string;
  amount: string | null;
  /** One for each of the report's columns. */
  sums: (string | null)[];
}

export interface Totals extends ReportTotals {
  /** One for each of the report's columns, empty where it holds no numbers. */
  columnTotals: string[];
}

type Measure = ReportTotals['measure'];

export async function readTotals<Row extends ReportRow>(
  context: Context,
  report: Report<Row>,
  range: DayRange,
): Promise<Totals> {
  const { measure, categories, rareCategories = [], columns } = report;
  const tallies = await readTallies(context, report, range);
  const inBars = tallies.filter(tally => tally.barId !== null);
  const shown = [
    ...categories,
    ...rareCategories.filter(rare =>
      tallies.some(tally => tally.category === rare),
    ),
  ];
  return {
    rowCount: Number(measured('count', tallies)),
    figures: shown.map(category => figureOf(category, measure, tallies)),
    measure,
    bars: barsOf(context, report, inBars),
    total: measured(measure, inBars),
    columnTotals: columns.map((column, index) => {
      const sums = tallies.map(tally => tally.sums[index] ?? '0');
      return 'field' in column ? addUp(column.type, sums) : '';
    }),
  };
}

function readTallies<Row extends ReportRow>(
  context: Context,
  report: Report<Row>,
  range: DayRange,
): Promise<Tally[]> {
  const sums = report.columns.map(column =>
    'field' in column ? sql`sum(${sql.ref(column.field)})` : sql`null`,
  );
  return fromReport(context, report, range)
    .select([
      'category',
      'barId',
      'barLabel',
      sql<string>`count(*)::text`.as('count'),
      sql<Tally['amount']>`sum(amount)`.as('amount'),
      sql<Tally['sums']>`array[${sql.join(sums)}]::text[]`.as('sums'),
    ])
    .groupBy(['category', 'barId', 'barLabel'])
    .execute();
}

function addUp(measure: Measure, values: string[]): string {
  const sum = sumOf(values);
  return measure === 'amount' ? sum : String(Number(sum));
}

function measured(measure: Measure, tallies: Tally[]): string {
  const values = tallies.map(tally => tally[measure] ?? '0');
  return addUp(measure, values);
}

function figureOf(
  category: ReportCategory,
  measure: Measure,
  tallies: Tally[],
): ReportFigure {
  const own = tallies.filter(tally => tally.category === category);
  return {
    category,
    count: Number(measured('count', own)),
    amount: measure === 'amount' ? measured('amount', own) : null,
  };
}

function barsOf<Row extends ReportRow>(
  { wording }: Context,
  { measure, fixedBars }: Report<Row>,
  tallies: Tally[],
): ReportBar[] {
  function bar(id: string, label: string): ReportBar {
    const own = tallies.filter(tally => tally.barId === id);
    return { id, label, value: measured(measure, own) };
  }

  if (fixedBars) {
    return Object.entries(fixedBars).map(([id, key]) =>
      bar(id, wording.t(key)),
    );
  }
  const labels = new Map(tallies.map(tally => [tally.barId, tally.barLabel]));
  return [...labels]
    .map(([id, label]) => bar(id ?? '', label ?? ''))
    .sort(
      (one, other) =>
        new Big(other.value).cmp(one.value) ||
        one.label.localeCompare(other.label, wording.locale),
    );
}
