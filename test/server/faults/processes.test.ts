import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '../../../dev/databases';
import { openCompanyDatabase } from '../../../server/database/open';
import { companyMigrations } from '../../../server/migrations';
import { clientFor } from '../../support/client';
import {
  addProcess,
  spawnForThisTest,
  startHostedCompany,
  until,
  untilHeld,
  withInstallsHeld,
} from '../../support/hosted';
import { bookInstall } from '../../support/records';
import { QUOTE } from '../../support/staff';

async function withEmptyDatabase(work) {
  const name = `installbay_test_${randomUUID().slice(0, 8)}`;
  await work(await ensureDatabase(name)).finally(() => dropDatabase(name));
}

function isTurnedAway({ nobody }) {
  return nobody.read('/health').then(
    () => false,
    () => true,
  );
}

test('SIGTERM lets the request in hand finish, and then the process ends cleanly', async () => {
  const company = await startHostedCompany();
  const server = await addProcess(company);
  const { job, units } = await bookInstall(company);

  let completion;
  await withInstallsHeld(company, async () => {
    completion = server.admin.save(`/jobs/${job.id}/complete`, units);
    await untilHeld(company, server);
    server.kill('SIGTERM');
    await until(() => isTurnedAway(server));
  });

  expect((await completion).status).toBe('completed');
  expect(await server.exited).toBe(0);
});

test('a process that freezes mid-install loses its locks, and another completes the job', async () => {
  const company = await startHostedCompany();
  const frozen = await addProcess(
    company,
    {},
    { idle_in_transaction_session_timeout: 2000 },
  );
  const { job, units } = await bookInstall(company);
  const path = `/jobs/${job.id}/complete`;
  await withInstallsHeld(company, async () => {
    frozen.admin.post(path, units).catch(() => 'never answered');
    await untilHeld(company, frozen);
    frozen.kill('SIGSTOP');
  });

  expect((await company.admin.save(path, units)).status).toBe('completed');
});

test.each(['idle_in_transaction_session_timeout', 'lock_timeout'])(
  'every connection sets %s without being told to',
  async setting => {
    const { db } = await startHostedCompany();

    const { rows } =
      await sql`select current_setting(${setting}) as value`.execute(db);

    expect(rows).toEqual([{ value: expect.stringMatching(/^\d\ds$/) }]);
  },
);

test('two processes that start together on an empty database both serve', () =>
  withEmptyDatabase(async address => {
    const start = () =>
      spawnForThisTest('serveRegistry', { REGISTRY_DATABASE_URL: address })
        .listening;

    for (const url of await Promise.all([start(), start()])) {
      expect((await clientFor(url).post('/quote-requests', QUOTE)).status).toBe(
        201,
      );
    }
  }));

test('a company database that is opened four times at once migrates once', () =>
  withEmptyDatabase(async address => {
    const pools = await Promise.all(
      Array(4).fill(address).map(openCompanyDatabase),
    );

    const { rows } =
      await sql`select name from kysely_migration order by name`.execute(
        pools[0],
      );
    await Promise.all(pools.map(pool => pool.destroy()));

    expect(rows.map(row => row.name)).toEqual(Object.keys(companyMigrations));
  }));
