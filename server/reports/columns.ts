import { dayOf } from '@installbay/domain/days';
import type { MessageKey } from '@installbay/domain/wording';
import type { Context } from '../context';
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

export function dayOfRow({ at }: ReportRow, { company }: Context): string {
  return dayOf(at, company.timeZone);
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
