import { randomUUID } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '../../../dev/databases';
import { openBooks } from '../../../server/company/openBooks';
import { buildCompanyServer } from '../../../server/companyServer';
import { connect } from '../../../server/database/connect';
import {
  addressOfOpen,
  failureWith,
  NEW_COMPANY,
  runScript,
} from '../../support/commands';
import { startCompany } from '../../support/server';
import { ONE_TIME_PASSWORD } from '../../support/staff';

const databaseName = `installbay_test_${randomUUID().slice(0, 8)}`;
let emptyDb;

beforeEach(async () => {
  emptyDb = connect(await ensureDatabase(databaseName));
});
afterEach(async () => {
  await emptyDb.destroy();
  await dropDatabase(databaseName);
});

/** Creates a second company, in the registry of the first. */
async function createBeside({ registryDb }, { options, settings } = {}) {
  return runScript(
    'company:create',
    Object.entries({ ...NEW_COMPANY, ...options }).flat(),
    {
      DATABASE_URL: await addressOfOpen(emptyDb),
      REGISTRY_DATABASE_URL: await addressOfOpen(registryDb),
      ...settings,
    },
  );
}

async function signInWith(password) {
  const server = buildCompanyServer(await openBooks(emptyDb));
  const reply = await server
    .inject()
    .post('/auth/login')
    .body({ email: 'ana@andes.test', password });
  await server.close();
  return reply.json();
}

test('a new company can be found in the registry', async () => {
  const acme = await startCompany();

  await createBeside(acme);

  expect(await acme.registry.read('/companies/ANDES')).toMatchObject({
    name: 'Andes GPS',
    apiBase: 'https://andes.installbay.example',
    currency: 'PEN',
  });
});

test('its admin signs in with the one-time password that is printed', async () => {
  const { stdout } = await createBeside(await startCompany());

  expect(await signInWith(stdout.match(ONE_TIME_PASSWORD)[0])).toMatchObject({
    staff: { mustChangePassword: true },
    role: { name: 'Admin' },
  });
});

test('ADMIN_PASSWORD is taken as their own password, and is not printed', async () => {
  const ADMIN_PASSWORD = 'Chosen by the host';

  const { stdout } = await createBeside(await startCompany(), {
    settings: { ADMIN_PASSWORD },
  });

  expect(stdout).toBe('Andes GPS is ready. Its company code is ANDES.\n');
  expect((await signInWith(ADMIN_PASSWORD)).staff.mustChangePassword).toBe(
    false,
  );
});

test('a code that is taken leaves the database without a company', async () => {
  const result = await createBeside(await startCompany(), {
    options: { '--code': 'acme' },
  });

  expect(result).toEqual(failureWith('ACME belongs to another company'));
  expect(await openBooks(emptyDb)).toBeNull();
});

test('a database that already holds a company is refused', async () => {
  const acme = await startCompany();

  const result = await createBeside(acme, {
    settings: { DATABASE_URL: await addressOfOpen(acme.db) },
  });

  expect(result).toEqual(failureWith('already holds Acme Trackers'));
});

test('a bad option is named as it was typed', async () => {
  const result = await createBeside(await startCompany(), {
    options: { '--time-zone': 'Lima' },
  });

  expect(result).toEqual(failureWith('--time-zone: Give a time zone name'));
});
