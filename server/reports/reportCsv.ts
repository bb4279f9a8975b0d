import { decimalMarkOf } from '@installbay/domain/amounts';
import type { DayRange } from '@installbay/domain/reports/ranges';
import { Semaphore } from 'async-mutex';
import { stringify } from 'csv-stringify/sync';
import { Readable } from 'node:stream';
import type { Context } from '../context';
import { readCell } from './columns';
import type { Report, ReportRow } from './definition';
import { selectRows } from './rows';

const BATCH_ROWS = 500;
const STALLED_MILLISECONDS = 60_000;

// A spreadsheet would run the first as a formula, and read the second as a number, dropping
// its leading zeros and last digits.
const STARTS_LIKE_FORMULA = /^[=+\-@\t\r＝＋－＠]/;
const LOOKS_LIKE_NUMBER = /^\d+(e\d+)?$/i;

// A download holds a connection while it lasts, so the rest wait and leave the pool to others.
const cursors = new Semaphore(4);

/** Reads rows only as fast as the reader takes them. Destroying the stream closes the cursor. */
export function reportCsv<Row extends ReportRow>(
  context: Context,
  report: Report<Row>,
  range: DayRange,
): Readable {
  const csv = Readable.from(whileReaderListens(), { objectMode: false });

  async function* whileReaderListens(): AsyncGenerator<string> {
    const [, release] = await cursors.acquire();
    // A phone that loses its signal never hangs up.
    const stall = setTimeout(() => csv.destroy(), STALLED_MILLISECONDS);
    try {
      for await (const lines of writeLines(context, report, range)) {
        yield lines;
        stall.refresh();
      }
    } finally {
      clearTimeout(stall);
      release();
    }
  }

  return csv;
}

async function* writeLines<Row extends ReportRow>(
  context: Context,
  report: Report<Row>,
  range: DayRange,
): AsyncGenerator<string> {
  const { t, locale } = context.wording;
  const decimalMark = decimalMarkOf(locale);
  // Where the comma marks decimals, spreadsheets expect semicolons between cells.
  const delimiter = decimalMark === ',' ? ';' : ',';

  function toRecord(row: Row): string[] {
    return report.columns.map(column => {
      const cell = readCell(column, row, context);
      return 'field' in column ? cell.replace('.', decimalMark) : asText(cell);
    });
  }

  function toLines(records: string[][], bom = false): string {
    return stringify(records, {
      bom,
      delimiter,
      record_delimiter: 'windows',
      // A spreadsheet may split on either separator, whichever one we chose.
      quoted_match: /[,;\t\r\n]/,
    });
  }

  // Without the byte order mark, Excel garbles accents.
  yield toLines([report.columns.map(column => t(column.heading))], true);
  const batch: string[][] = [];
  const rows = selectRows(context, report, range).stream(BATCH_ROWS);
  for await (const row of rows) {
    batch.push(toRecord(row));
    if (batch.length === BATCH_ROWS) {
      yield toLines(batch.splice(0));
    }
  }
  yield toLines(batch);
}

function asText(cell: string): string {
  const isMisread =
    STARTS_LIKE_FORMULA.test(cell) || LOOKS_LIKE_NUMBER.test(cell);
  return isMisread ? `'${cell}` : cell;
}
