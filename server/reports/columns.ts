import { dayOf } from '@installbay/domain/days';
import type { MessageKey } from '@installbay/domain/wording';
import type { Context } from '../context';
import { endOfDay } from '../database/dayBounds';
import type {
  Column,
  Heading,
  NumberColumn,
  ReportRow,
  TextColumn,
} from './definition';

type Reader<Row> = TextColumn<Row>['read'];

/** In place of a width, for a column that a page has no room for. */
export const CSV_ONLY = undefined;

export function textColumn<Row>(
  heading: Heading,
  width: number | typeof CSV_ONLY,
  read: Reader<Row>,
): Column<Row> {
  return { type: 'text', heading, width, read };
}

/** A column of our own words. Each is translated once, as that costs more than the rest of a row. */
export function wordColumn<Row>(
  heading: Heading,
  width: number,
  keyOf: (row: Row) => MessageKey | null,
): Column<Row> {
  const translated: Record<string, string> = {};
  return textColumn(heading, width, (row, { wording }) => {
    const key = keyOf(row);
    return key && (translated[`${wording.language}:${key}`] ??= wording.t(key));
  });
}

export function dayColumn<Row>(
  heading: Heading,
  read: Reader<Row>,
): Column<Row> {
  return { type: 'day', heading, width: 66, read };
}

/** The row's own day. Finding one is slow and rows come in order, so it is kept until it ends. */
export function dateColumn<Row extends ReportRow>(): Column<Row> {
  let last = { timeZone: '', day: '', from: '', until: '' };
  return dayColumn('date', ({ at }, { company: { timeZone } }) => {
    if (timeZone !== last.timeZone || at < last.from || at >= last.until) {
      const day = dayOf(at, timeZone);
      last = { timeZone, day, from: at, until: endOfDay(day, timeZone) };
    }
    return last.day;
  });
}

export function amountColumn<Row>(
  heading: Heading,
  field: NumberColumn<Row>['field'],
): Column<Row> {
  return { type: 'amount', heading, width: 76, field };
}

export function countColumn<Row>(
  heading: Heading,
  field: NumberColumn<Row>['field'],
): Column<Row> {
  return { type: 'count', heading, width: 42, field };
}

export function categoryOfRow({ category }: ReportRow): MessageKey {
  return `reportRow.${category}`;
}

/** A cell before it is formatted: text, a day or a decimal string. Empty if there is none. */
export function readCell<Row>(
  column: Column<Row>,
  row: Row,
  context: Context,
): string {
  const value =
    'field' in column ? row[column.field] : column.read(row, context);
  return String(value ?? '');
}
