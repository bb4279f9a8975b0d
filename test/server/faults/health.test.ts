import { sql } from 'kysely';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { connect } from '../../../server/database/connect';
import { buildRegistryServer } from '../../../server/registry/registryServer';
import {
  addProcess,
  cutConnections,
  startHostedCompany,
} from '../../support/hosted';

async function allowConnections({ db, registryDb }, isAllowed) {
  const { rows } = await sql`select current_database() as name`.execute(db);
  // PostgreSQL takes this only from another database.
  await sql`alter database ${sql.id(rows[0].name)} allow_connections ${sql.lit(isAllowed)}`.execute(
    registryDb,
  );
}

test('/health fails while the database is away, and recovers with it', async () => {
  const company = await startHostedCompany();
  const server = await addProcess(company);

  await allowConnections(company, false);
  await cutConnections(company, server);
  const whileAway = await server.nobody.get('/health');
  await allowConnections(company, true);

  expect(whileAway.status).toBe(503);
  expect(await server.nobody.read('/health')).toEqual({ status: 'ok' });
});

test('/health answers while its query still hangs', async () => {
  const silentDatabase = createServer().listen(0, '127.0.0.1');
  await once(silentDatabase, 'listening');
  const db = connect(
    `postgres://nobody@127.0.0.1:${silentDatabase.address().port}/none`,
  );
  const connected = once(silentDatabase, 'connection').then(([socket]) =>
    socket.resume(),
  );

  const reply = await buildRegistryServer(db).inject('/health');

  const connection = await connected;
  const isStillWaiting = !connection.readableEnded;
  connection.destroy();
  silentDatabase.close();
  expect(reply.statusCode).toBe(503);
  expect(isStillWaiting).toBe(true);
});
