import { sql } from 'kysely';
import { startCompanyOn, type CompanyOptions } from './company';
import { TestHost } from './host/TestHost';

const host = new TestHost();

beforeAll(() => host.open());
afterAll(() => host.close());

/** For server tests: an empty company with one admin, served in this process. */
export async function startCompany(options?: CompanyOptions) {
  return {
    ...(await startCompanyOn(host, options)),
    db: host.db,
    registryDb: host.registry,
    everyRow,
  };
}

/** To compare before and after a refusal. */
async function everyRow() {
  const rows = {};
  for (const { name } of await host.db.introspection.getTables()) {
    const table = sql.table(name);
    rows[name] = (
      await sql`select * from ${table} whole order by whole::text`.execute(
        host.db,
      )
    ).rows;
  }
  return rows;
}
