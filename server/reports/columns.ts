import { dayOf } from '@installbay/domain/days';
import type { Context } from '../context';
import type { Column, NumberColumn, ReportRow, TextColumn } from './definition';

type Words<Key> = Key extends `reportColumn.${infer Word}` ? Word : never;
type Word = Words<Column<unknown>['heading']>;
type Reader<Row> = TextColumn<Row>['read'];

/** In place of a width, for a column that a page has no room for. */
export const CSV_ONLY = undefined;

export function textColumn<Row>(
  word: Word,
  width: number | typeof CSV_ONLY,
  read: Reader<Row>,
): Column<Row> {
  return { type: 'text', heading: `reportColumn.${word}`, width, read };
}

export function dayColumn<Row>(word: Word, read: Reader<Row>): Column<Row> {
  return { type: 'day', heading: `reportColumn.${word}`, width: 66, read };
}

export function amountColumn<Row>(
  word: Word,
  field: NumberColumn<Row>['field'],
): Column<Row> {
  return { type: 'amount', heading: `reportColumn.${word}`, width: 76, field };
}

export function countColumn<Row>(
  word: Word,
  field: NumberColumn<Row>['field'],
): Column<Row> {
  return { type: 'count', heading: `reportColumn.${word}`, width: 42, field };
}

export function dayOfRow({ at }: ReportRow, { company }: Context): string {
  return dayOf(at, company.timeZone);
}

export function categoryOfRow(row: ReportRow, { wording }: Context): string {
  return wording.t(`reportRow.${row.category}`);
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
