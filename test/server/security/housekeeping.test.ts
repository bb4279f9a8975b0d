import {
  clearExpiredInCompany,
  clearExpiredInRegistry,
} from '../../../server/housekeeping/clearExpired';
import { addProcess, until } from '../../support/hosted';
import { startCompany } from '../../support/server';
import { QUOTE, trySignIn } from '../../support/staff';

const CUSTOMER = { name: 'Rift Valley Dairies', phone: '0700 118 118' };

test.each([
  [
    '10 minutes',
    '2027-01-07T06:10Z',
    ['attempts', 'sessions', 'idempotency_keys'],
  ],
  ['a day', '2027-01-08T06:00Z', ['sessions', 'idempotency_keys']],
  ['two whole sign-ins', '2027-03-09T06:00Z', ['idempotency_keys']],
  ['91 days', '2027-04-08T06:00Z', []],
])('after %s (%s), clearing keeps %j', async (_, time, kept) => {
  const company = await startCompany();
  await company.admin.post('/customers', CUSTOMER, {
    'Idempotency-Key': 'one',
  });
  await trySignIn(company, 'admin@acme.test', 'a guess');

  await clearExpiredInCompany(company.db, new Date(time));

  const rows = await company.everyRow();
  expect(
    ['attempts', 'sessions', 'idempotency_keys'].filter(
      table => rows[table].length > 0,
    ),
  ).toEqual(kept);
});

test('the registry clears only the counts whose time is up', async () => {
  const { registry, registryDb } = await startCompany();
  await registry.read('/companies/ACME');
  await registry.save('/quote-requests', QUOTE);

  await clearExpiredInRegistry(registryDb, new Date('2027-01-07T06:30Z'));

  expect(
    await registryDb.selectFrom('attempts').selectAll().execute(),
  ).toMatchObject([{ expiresAt: expect.stringMatching(/^2027-01-07T07/) }]);
});

test('a server clears expired sign-ins by itself', async () => {
  const company = await startCompany({ now: '2020-01-01T00:00:00Z' });
  await company.setTime(new Date().toISOString());
  const latest = await company.signInAgain(company.admin);

  await addProcess(company);

  await until(async () => (await company.everyRow()).sessions.length === 1);
  expect((await latest.get('/auth/me')).status).toBe(200);
});
