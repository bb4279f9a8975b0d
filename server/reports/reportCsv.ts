import { decimalMarkOf } from '@installbay/domain/amounts';
import type { DayRange } from '@installbay/domain/reports/ranges';
import { Semaphore } from 'async-mutex';
import { stringify, type Options } from 'csv-stringify/sync';
import { sql } from 'kysely';
import { PassThrough, type Readable } from 'node:stream';
import type { Context } from '../context';
import { readCell } from './columns';
import type { Report, ReportRow } from './definition';
import { pipeUntilStalled } from './pipeUntilStalled';
import { inSnapshot, readInBatches } from './rows';

// A spreadsheet would run the first as a formula, and read the second as a number, dropping
// its leading zeros and last digits.
const STARTS_LIKE_FORMULA = /^[=+\-@\t\r＝＋－＠]/;
const LOOKS_LIKE_NUMBER = /^\d+(e\d+)?$/i;

// Quoted, so that a spreadsheet which splits on another one starts no cell inside a name.
const ANY_SEPARATOR = /[;\t\r\n]|,\D/;

// A download holds a connection while it lasts, so any more wait and leave the pool to others.
const downloads = new Semaphore(4);

/** Reads rows only as fast as the reader takes them. Destroying the stream frees its connection. */
export function reportCsv<Row extends ReportRow>(
  context: Context,
  report: Report<Row>,
  range: DayRange,
): Readable {
  const csv = new PassThrough();
  downloads
    .runExclusive(() =>
      inSnapshot(context, snapshot =>
        pipeUntilStalled(writeLines(snapshot, report, range), csv),
      ),
    )
    .catch(error => csv.destroy(error));
  return csv;
}

async function* writeLines<Row extends ReportRow>(
  context: Context,
  report: Report<Row>,
  range: DayRange,
): AsyncGenerator<string> {
  const { t, locale } = context.wording;
  const decimalMark = decimalMarkOf(locale);
  const dialect: Options = {
    // Where the comma marks decimals, spreadsheets expect semicolons between cells.
    delimiter: decimalMark === ',' ? ';' : ',',
    quoted_match: ANY_SEPARATOR,
    record_delimiter: 'windows',
  };

  function cellsOf(row: Row): string[] {
    return report.columns.map(column => {
      const cell = readCell(column, row, context);
      return 'field' in column ? cell.replace('.', decimalMark) : asText(cell);
    });
  }

  const headings = report.columns.map(({ heading }) =>
    t(`reportColumn.${heading}`),
  );
  // The transaction idles while a slow reader catches up, and `pipeUntilStalled` bounds that.
  await sql`set local idle_in_transaction_session_timeout = '2min'`.execute(
    context.db,
  );
  // Without the byte order mark, Excel garbles accents.
  yield stringify([headings], { ...dialect, bom: true });
  for await (const rows of readInBatches(context, report, range)) {
    yield stringify(rows.map(cellsOf), dialect);
  }
}

function asText(cell: string): string {
  const isMisread =
    STARTS_LIKE_FORMULA.test(cell) || LOOKS_LIKE_NUMBER.test(cell);
  return isMisread ? `'${cell}` : cell;
}
