import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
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
  const pool = new pg.Pool({ connectionString: address, types });
  // A cut connection fails its own query and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new Kysely<Schema>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}
