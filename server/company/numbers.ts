import type { Database } from '../database/connect';

/** Jobs, invoices and receipts are each numbered from 1. */
type Series = 'JOB' | 'INV' | 'RCT';

/** A counter row rolls back with its transaction, so unlike a sequence it leaves no gaps. */
export async function nextNumber(
  db: Database,
  prefix: Series,
): Promise<string> {
  const { value } = await db
    .insertInto('counters')
    .values({ prefix, value: 1 })
    .onConflict(existing =>
      existing
        .column('prefix')
        .doUpdateSet(column => ({ value: column('counters.value', '+', 1) })),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return writeNumber(prefix, value);
}

/** Reads `412`, `job 412` or `JOB-0412` as `JOB-0412`. Anything else is no such number. */
export function searchedNumber(prefix: Series, search: string): string | null {
  const digits = search.match(
    new RegExp(`^(?:${prefix})?[\\s#-]*(\\d{1,9})$`, 'i'),
  )?.[1];
  return digits ? writeNumber(prefix, Number(digits)) : null;
}

function writeNumber(prefix: string, value: number): string {
  return `${prefix}-${String(value).padStart(4, '0')}`;
}
