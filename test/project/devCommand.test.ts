import { sql } from 'kysely';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { addressOf, dropDatabase, ensureDatabase } from '../../dev/databases';
import { connect } from '../../server/database/connect';
import { DEV_COMMAND } from '../support/devProcess';

async function closedPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

test('with no PostgreSQL, the dev command says so in one line', async () => {
  const env = {
    ...process.env,
    DATABASE_URL: `postgres://127.0.0.1:${await closedPort()}/postgres`,
  };

  const { status, stderr } = spawnSync(process.execPath, DEV_COMMAND, {
    env,
    encoding: 'utf8',
  });

  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: expect.stringMatching(/^error: Cannot use PostgreSQL at .*\n$/),
  });
});

test.each([
  ['opened', ensureDatabase],
  ['dropped', dropDatabase],
])('a database that someone else made is never %s', async (_, action) => {
  const name = `installbay_test_${randomUUID().slice(0, 8)}`;
  const server = connect(addressOf('postgres'));
  await sql`create database ${sql.id(name)}`.execute(server);

  try {
    await expect(action(name)).rejects.toThrow('is not one of ours');
  } finally {
    await sql`drop database ${sql.id(name)}`.execute(server);
    await server.destroy();
  }
});
