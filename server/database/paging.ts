import * as fields from '@installbay/domain/fields';
import type { Page, PageRequest } from '@installbay/domain/paging';
import { refusal } from '@installbay/domain/refusals';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import * as v from 'valibot';
import { invalid } from '../http/errors';

const DEFAULT_ROWS = 30;

const KEY_SCHEMAS = {
  text: fields.text,
  day: fields.day,
  instant: fields.instant,
  integer: v.pipe(v.string(), v.regex(/^\d{1,15}$/)),
};

export interface ListOrder<Schema, Table extends keyof Schema> {
  by: StringReference<Schema, Table>;
  type: keyof typeof KEY_SCHEMAS;
  /** Breaks ties, so that no row is skipped or repeated between pages. */
  id: StringReference<Schema, Table>;
  direction: 'asc' | 'desc';
}

/** Reads one page by key, so that the last page costs no more than the first. */
export async function readPage<
  Schema,
  Table extends keyof Schema,
  Row extends { id: string },
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  order: ListOrder<Schema, Table>,
  { cursor, limit = DEFAULT_ROWS }: PageRequest,
): Promise<Page<Row>> {
  const key = sql.ref(order.by);
  const id = sql.ref(order.id);
  let ordered = query
    .orderBy(key, order.direction)
    .orderBy(id, order.direction);
  if (cursor) {
    const last = readCursor(cursor, order.type);
    const beyond = order.direction === 'asc' ? '>' : '<';
    ordered = ordered.where(
      sql`(${key}, ${id})`,
      beyond,
      sql`(${last.key}, ${last.id})`,
    );
  }
  // One row more than the page shows whether another page follows.
  const rows = await ordered
    .select(key.as('pageKey'))
    // Written out, or PostgreSQL would plan the statement again for each request.
    .limit(sql.lit(limit + 1))
    .$castTo<Row & { pageKey?: string }>()
    .execute();
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  const nextCursor = lastRow ? writeCursor(lastRow.id, lastRow.pageKey) : null;
  const items = rows.slice(0, limit);
  items.forEach(item => delete item.pageKey);
  return { items, nextCursor };
}

export function writeCursor(id: string, key?: string): string {
  return Buffer.from(`${id} ${key}`).toString('base64url');
}

function readCursor(
  cursor: string,
  type: keyof typeof KEY_SCHEMAS,
): { id: string; key: string } {
  const [id, ...key] = Buffer.from(cursor, 'base64url').toString().split(' ');
  const schema = v.object({ id: fields.id, key: KEY_SCHEMAS[type] });
  const result = v.safeParse(schema, { id, key: key.join(' ') });
  if (!result.success) {
    throw invalid('cursor', refusal('brokenCursor'));
  }
  return result.output;
}
