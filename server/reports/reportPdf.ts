import type { Format } from '@installbay/domain/format';
import { LIMITS } from '@installbay/domain/limits';
import { refusal } from '@installbay/domain/refusals';
import {
  describeRange,
  type DayRange,
} from '@installbay/domain/reports/ranges';
import type { ReportName } from '@installbay/domain/reports/types';
import { Semaphore } from 'async-mutex';
import type { Readable } from 'node:stream';
import type { Context } from '../context';
import { RefusedError } from '../http/errors';
import { forPrint } from '../pdf/fonts';
import type { Table, TableRow } from '../pdf/paper';
import { readCell } from './columns';
import type { Column, Report, ReportRow } from './definition';
import { inSnapshot, readInBatches } from './rows';
import { streamPdf } from './streamPdf';
import { readTotals, type Totals } from './totals';

// Reading holds a connection for a second or two, so any more wait and leave the pool to others.
const readings = new Semaphore(2);

/** Reads everything first, so that no connection is held while the pages are drawn. */
export async function reportPdf<Row extends ReportRow>(
  requested: Context,
  report: Report<Row>,
  range: DayRange,
): Promise<Readable> {
  const context = forPrint(requested);
  const tables = await readings.runExclusive(() =>
    inSnapshot(context, snapshot => readTables(snapshot, report, range)),
  );
  return streamPdf(context, {
    layout: 'landscape',
    title: context.wording.t(`reportName.${report.name}`),
    subtitle: describeRange(range, context.wording),
    hasAmounts: report.measure === 'amount',
    tables,
  });
}

async function readTables<Row extends ReportRow>(
  context: Context,
  report: Report<Row>,
  range: DayRange,
): Promise<Table[]> {
  const totals = await readTotals(context, report, range);
  checkFitsPdf(totals.rowCount);
  return [
    figureTable(context, totals),
    barTable(context, report.name, totals),
    await readRowTable(context, report, range, totals),
  ];
}

function checkFitsPdf(rows: number): void {
  if (rows > LIMITS.pdfRows) {
    const values = { rows, limit: LIMITS.pdfRows };
    throw new RefusedError(422, refusal('tooManyRowsForPdf', values));
  }
}

function figureTable({ wording }: Context, totals: Totals): Table {
  const { t, format } = wording;
  const columns = [
    { heading: t('report.summary'), width: 4 },
    { heading: t('report.count'), width: 1, isNumber: true },
    { heading: t('reportColumn.amount'), width: 2, isNumber: true },
  ];
  return {
    span: { from: 0, to: 0.49 },
    columns: totals.measure === 'amount' ? columns : columns.slice(0, -1),
    rows: totals.figures.map(({ category, count, amount }) => ({
      cells: [
        t(`reportCategory.${category}`),
        format.number(count),
        print('amount', amount ?? '', format),
      ],
    })),
  };
}

function barTable(
  { wording: { t, format } }: Context,
  name: ReportName,
  { measure, bars, total }: Totals,
): Table {
  const unit = measure === 'amount' ? 'reportColumn.amount' : 'report.count';
  return {
    span: { from: 0.51, to: 1 },
    isBesideLast: true,
    columns: [
      { heading: t(`reportBars.${name}`), width: 5 },
      { heading: t(unit), width: 2, isNumber: true },
    ],
    rows: [
      ...bars.map(({ label, value }) => ({
        cells: [label, print(measure, value, format)],
      })),
      {
        look: 'total',
        cells: [t('report.total'), print(measure, total, format)],
      },
    ],
  };
}

async function readRowTable<Row extends ReportRow>(
  context: Context,
  report: Report<Row>,
  range: DayRange,
  { columnTotals }: Totals,
): Promise<Table> {
  const { t, format } = context.wording;
  const printed = report.columns.flatMap((column, index) =>
    column.width
      ? [{ ...column, width: column.width, total: columnTotals[index] ?? '' }]
      : [],
  );

  function toTableRow(row: Row): TableRow {
    const cells = printed.map(column =>
      print(column.type, readCell(column, row, context), format),
    );
    return { cells };
  }

  const rows: TableRow[] = [];
  for await (const batch of readInBatches(context, report, range)) {
    rows.push(...batch.map(toTableRow));
  }
  if (rows.length === 0) {
    rows.push({ look: 'remark', cells: [t('report.empty')] });
  }
  const sums = printed.map(({ type, total }) => print(type, total, format));
  rows.push({ look: 'total', cells: sums.with(0, t('report.total')) });

  return {
    columns: printed.map(column => ({
      heading: t(`reportColumn.${column.heading}`),
      width: column.width,
      isNumber: 'field' in column,
    })),
    rows,
  };
}

function print(
  type: Column<unknown>['type'],
  cell: string,
  format: Format,
): string {
  if (cell === '' || type === 'text') {
    return cell;
  }
  return type === 'count' ? format.number(cell) : format[type](cell);
}
