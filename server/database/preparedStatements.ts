import type { PostgresPool, PostgresPoolClient } from 'kysely';
import { hash } from 'node:crypto';
import type pg from 'pg';

/** More than this means a batch, whose text is different for every size. */
const MOST_PARAMETERS = 30;

/** Names each statement, so that a connection plans it once. Planning takes longer than most of our reads. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      function query(text: string, values: unknown[] = []): unknown {
        return client.query({ text, values, name: nameOf(text, values) });
      }
      // Kysely's type also takes cursors, which we never pass.
      return { query, release: () => client.release() } as PostgresPoolClient;
    },
  };
}

function nameOf(text: string, values: unknown[]): string | undefined {
  // The best plan for a search depends on what was typed.
  const isSearch = text.includes(' like ');
  // A migration has no parameters, and holds several statements, which cannot be prepared.
  const isReused =
    values.length <= MOST_PARAMETERS &&
    (values.length > 0 || text.startsWith('select'));
  return isReused && !isSearch ? hash('sha256', text, 'base64url') : undefined;
}
