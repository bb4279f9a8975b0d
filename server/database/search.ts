import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from './connect';

/** Past this many matches, reading a list in its own order soon fills a page. */
const FEW_MATCHES = 500;

/** A LIKE pattern for text that holds `part` anywhere, with its wildcards kept as text. */
export function containing(part: string): string {
  return `%${part.replace(/[\\%_]/g, '\\$&')}%`;
}

/**
 * Turns a search on a joined table into a list of ids in `column`, if it has few matches.
 * An OR across two tables can use no index, but an OR of two such lists can.
 */
export async function narrowed(
  db: Database,
  table: 'customers' | 'vehicles',
  matches: Expression<SqlBool>,
  column: string,
): Promise<Expression<SqlBool>> {
  const found = await db
    .selectFrom(table)
    .select('id')
    .where(matches)
    .limit(FEW_MATCHES)
    .execute();
  return found.length < FEW_MATCHES
    ? sql`${sql.ref(column)} = any(${found.map(row => row.id)})`
    : matches;
}
