import type { Format } from '@installbay/domain/format';
import { LIMITS } from '@installbay/domain/limits';
import { refusal } from '@installbay/domain/refusals';
import {
  describeRange,
  type DayRange,
} from '@installbay/domain/reports/ranges';
import type { ReportName } from '@installbay/domain/reports/types';
import type { Readable } from 'node:stream';
import type { Context } from '../context';
import { RefusedError } from '../http/errors';
import { forPrint } from '../pdf/fonts';
import { renderPdf } from '../pdf/renderPdf';
import type { Table, TableRow } from '../pdf/table';
import { readCell } from './columns';
import type { Column, Report, ReportRow } from './definition';
import { inSnapshot, readInBatches } from './rows';
import { readTotals, type Totals } from './totals';

/** Reads everything first, so that no connection is held while the pages are drawn. */
export async function reportPdf<Row extends ReportRow>(
  requested: Context,
  report: Report<Row>,
  range: DayRange,
): Promise<Readable> {
  const context = forPrint(requested);
  const { totals, rows } = await inSnapshot(context, async snapshot => {
    const read = await readTotals(snapshot, report, range);
    checkFitsPdf(read.rowCount);
    const all: Row[] = [];
    for await (const batch of readInBatches(snapshot, report, range)) {
      all.push(...batch);
    }
    return { totals: read, rows: all };
  });
  return renderPdf(context, {
    layout: 'landscape',
    title: context.wording.t(`reportName.${report.name}`),
    subtitle: describeRange(range, context.wording),
    hasAmounts: report.measure === 'amount',
    tables: [
      figureTable(context, totals),
      barTable(context, report.name, totals),
      rowTable(context, report, rows, totals),
    ],
  });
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

function rowTable<Row extends ReportRow>(
  context: Context,
  report: Report<Row>,
  rows: Row[],
  { columnTotals }: Totals,
): Table {
  const { t, format } = context.wording;
  const printed = report.columns.flatMap((column, index) =>
    column.width
      ? [{ ...column, width: column.width, total: columnTotals[index] ?? '' }]
      : [],
  );

  function* tableRows(): Generator<TableRow> {
    if (rows.length === 0) {
      yield { look: 'remark', cells: [t('report.empty')] };
    }
    for (const row of rows) {
      yield {
        cells: printed.map(column =>
          print(column.type, readCell(column, row, context), format),
        ),
      };
    }
    const sums = printed.map(({ type, total }) => print(type, total, format));
    yield { look: 'total', cells: sums.with(0, t('report.total')) };
  }

  return {
    columns: printed.map(column => ({
      heading: t(`reportColumn.${column.heading}`),
      width: column.width,
      isNumber: 'field' in column,
    })),
    rows: tableRows(),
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
