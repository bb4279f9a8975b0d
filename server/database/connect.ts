import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { withPreparedStatements } from './preparedStatements';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);

// Days and moments stay text, as the API sends them: a Date would shift a day by the server's zone.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, day => day);
types.setTypeParser(builtins.TIMESTAMPTZ, moment =>
  parseTimestamp(moment).toISOString(),
);
types.setTypeParser(builtins.INT8, Number);

export function connect<Schema = Tables>(address: string): Kysely<Schema> {
  const pool = new pg.Pool({
    connectionString: address,
    types,
    // Keeps a few connections, and their plans, through a quiet spell.
    min: 2,
    // Also bounds the wait for a free connection.
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // PostgreSQL ends the transaction of a frozen or vanished process, and nobody waits long behind it.
    idle_in_transaction_session_timeout: 30_000,
    lock_timeout: 10_000,
    // Compiling a query costs more than it saves here, and the data sits in memory or on flash.
    options: '-c jit=off -c random_page_cost=1.1',
  });
  // A cut connection fails its own query and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new Kysely<Schema>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}
