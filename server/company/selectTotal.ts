import type { Money } from '@installbay/domain/money';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/connect';
import type { Tables } from '../database/tables';
import type { TotalName } from './tables';

/** Always one row. Add a `where` on `totals.key` for part of the total. */
export function selectTotal(
  db: Database,
  name: TotalName,
): SelectQueryBuilder<Tables, 'totals', { count: number; amount: Money }> {
  return db
    .selectFrom('totals')
    .select([
      sql<number>`coalesce(sum(totals.count), 0)`.as('count'),
      sql<Money>`coalesce(sum(totals.amount), 0.00)`.as('amount'),
    ])
    .where('totals.name', '=', name);
}
