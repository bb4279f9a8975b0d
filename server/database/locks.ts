import type { Database } from './connect';

/** Every action locks in this order, so that no two can wait for each other. */
type LockOrder = [
  'roles',
  'staff',
  'customers',
  'vehicles',
  'units',
  'jobs',
  'invoices',
  'payments',
];

/** Holds the rows until the transaction ends. Read them afterwards, to see their latest state. */
export async function lockRows(
  db: Database,
  table: LockOrder[number],
  ids: (string | null | undefined)[],
): Promise<void> {
  const present = ids.filter(id => typeof id === 'string');
  if (present.length === 0) {
    return;
  }
  await db
    .selectFrom(table)
    .select('id')
    .where('id', 'in', present)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
