import { sql, type Kysely } from 'kysely';
import { setTimeout } from 'node:timers/promises';

const PATIENCE_MILLISECONDS = 2000;

/** A database that hangs is as little use as one that refuses. */
export function isAnswering<Schema>(db: Kysely<Schema>): Promise<boolean> {
  return Promise.race([
    sql`select 1`.execute(db).then(
      () => true,
      () => false,
    ),
    setTimeout(PATIENCE_MILLISECONDS, false, { ref: false }),
  ]);
}
