import { Migrator, sql, type Kysely, type Migration } from 'kysely';

/** Runs each script that has not run yet, in order of name, under a database lock. */
export async function migrate<Schema>(
  db: Kysely<Schema>,
  scripts: Record<string, string>,
): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, script] of Object.entries(scripts)) {
    migrations[name] = {
      async up(transaction): Promise<void> {
        await sql.raw(script).execute(transaction);
      },
    };
  }
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}
