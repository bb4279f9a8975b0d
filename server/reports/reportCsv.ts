import { decimalMarkOf } from '@installbay/domain/amounts';
import type { DayRange } from '@installbay/domain/reports/ranges';
import { Semaphore } from 'async-mutex';
import { stringify } from 'csv-stringify';
import type { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Context } from '../context';
import { readCell } from './columns';
import type { Report, ReportRow } from './definition';
import { inSnapshot, streamRows } from './rows';

const STALLED_MILLISECONDS = 60_000;

// A spreadsheet would run the first as a formula, and read the second as a number, dropping
// its leading zeros and last digits.
const STARTS_LIKE_FORMULA = /^[=+\-@\t\r＝＋－＠]/;
const LOOKS_LIKE_NUMBER = /^\d+(e\d+)?$/i;

// A download holds a connection while it lasts, so any more wait and leave the pool to others.
const downloads = new Semaphore(4);

/** Reads rows only as fast as the reader takes them. Destroying the stream frees its connection. */
export function reportCsv<Row extends ReportRow>(
  context: Context,
  report: Report<Row>,
  range: DayRange,
): Readable {
  const { t, locale } = context.wording;
  const decimalMark = decimalMarkOf(locale);
  const csv = stringify({
    // Without the byte order mark, Excel garbles accents.
    bom: true,
    // Where the comma marks decimals, spreadsheets expect semicolons between cells.
    delimiter: decimalMark === ',' ? ';' : ',',
    // One that is set up otherwise must not find the start of a cell inside a name.
    quoted_match: /[,;\t\r\n]/,
    record_delimiter: 'windows',
  });

  async function* records(snapshot: Context): AsyncGenerator<string[]> {
    yield report.columns.map(column => t(column.heading));
    for await (const row of streamRows(snapshot, report, range)) {
      yield report.columns.map(column => {
        const cell = readCell(column, row, context);
        return 'field' in column
          ? cell.replace('.', decimalMark)
          : asText(cell);
      });
    }
  }

  downloads
    .runExclusive(() =>
      inSnapshot(context, snapshot => pipeUntilStalled(records(snapshot), csv)),
    )
    .catch(error => csv.destroy(error));
  return csv;
}

/** A phone that loses its signal never hangs up, so a reader who stops reading is cut off. */
async function pipeUntilStalled(
  records: AsyncIterable<string[]>,
  csv: Writable,
): Promise<void> {
  const stall = setTimeout(() => csv.destroy(), STALLED_MILLISECONDS);
  csv.on('drain', () => stall.refresh());
  await pipeline(records, csv).finally(() => clearTimeout(stall));
}

function asText(cell: string): string {
  const isMisread =
    STARTS_LIKE_FORMULA.test(cell) || LOOKS_LIKE_NUMBER.test(cell);
  return isMisread ? `'${cell}` : cell;
}
