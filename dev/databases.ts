import pg from 'pg';

/** Written on each database that we create. One without it is never opened or dropped. */
const OWNER_MARK = 'Made by Installbay for development or tests; safe to drop.';

const SERVER_ADDRESS =
  process.env.DATABASE_URL || 'postgres://postgres@localhost:5432/postgres';

export function addressOf(name: string): string {
  const address = new URL(SERVER_ADDRESS);
  address.pathname = name;
  return address.href;
}

async function onServer<Result>(
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: SERVER_ADDRESS,
    connectionTimeoutMillis: 20_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const { host } = new URL(SERVER_ADDRESS);
    throw new Error(
      `Cannot use PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  return work(client).finally(() => client.end());
}

/** Throws if a database of this name is someone else's. */
async function exists(client: pg.Client, name: string): Promise<boolean> {
  const { rows } = await client.query<{ mark: string | null }>(
    `select shobj_description(oid, 'pg_database') as mark from pg_database where datname = $1`,
    [name],
  );
  if (rows.some(row => row.mark !== OWNER_MARK)) {
    throw new Error(
      `The database ${name} is not one of ours, so it was left alone. Rename it, or set DATABASE_URL to another server.`,
    );
  }
  return rows.length > 0;
}

/** Creates the database unless we already have, and gives its address. */
export function ensureDatabase(name: string): Promise<string> {
  return onServer(async client => {
    if (!(await exists(client, name))) {
      await client.query(`create database ${pg.escapeIdentifier(name)}`);
      await client.query(
        `comment on database ${pg.escapeIdentifier(name)} is ${pg.escapeLiteral(OWNER_MARK)}`,
      );
    }
    return addressOf(name);
  });
}

export function dropDatabase(name: string): Promise<void> {
  return onServer(async client => {
    if (await exists(client, name)) {
      await client.query(
        `drop database ${pg.escapeIdentifier(name)} with (force)`,
      );
    }
  });
}
