import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { clientFor } from './client';
import { addressOfOpen } from './commands';
import { startCompany } from './server';
import { spawnServer } from './serverProcess';

const running = [];

afterEach(async () => {
  running.forEach(server => server.kill('SIGKILL'));
  await Promise.all(running.splice(0).map(server => server.exited));
});

/** A company on the real clock, which is the one that a real process reads. */
export function startHostedCompany() {
  return startCompany({ now: new Date().toISOString() });
}

export function spawnForThisTest(command, settings) {
  const server = spawnServer(command, settings);
  running.push(server);
  return server;
}

/** A real server process on the company's database. PostgreSQL knows it by `name`. */
export async function addProcess(
  company,
  settings = {},
  connectionSettings = {},
) {
  const name = randomUUID();
  const address = new URL(await addressOfOpen(company.db));
  for (const setting of Object.entries({
    ...connectionSettings,
    application_name: name,
  })) {
    address.searchParams.set(...setting);
  }
  const server = spawnForThisTest('serve', {
    ...settings,
    DATABASE_URL: address.href,
  });
  const url = await server.listening;
  return {
    ...server,
    name,
    admin: clientFor(url, company.admin.token),
    nobody: clientFor(url),
  };
}

/** For what sends no event. Each try is a round trip, so it needs no pause. */
export async function until(condition) {
  const deadline = Date.now() + 30_000;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Never came true: ${condition}`);
    }
  }
}

/** Meanwhile, an install stops half-way: its units have moved, and its commission waits. */
export function withInstallsHeld({ db }, work) {
  return db.transaction().execute(async holder => {
    await sql`lock table commissions in share mode`.execute(holder);
    return work();
  });
}

function connectionsOf(server) {
  return sql`pg_stat_activity
    where datname = current_database() and application_name = ${server.name}`;
}

export function untilHeld({ db }, server) {
  const held = sql`select pid from ${connectionsOf(server)} and wait_event = 'relation'`;
  return until(async () => (await held.execute(db)).rows.length > 0);
}

export function cutConnections({ db }, server) {
  return sql`select pg_terminate_backend(pid) from ${connectionsOf(server)}`.execute(
    db,
  );
}
