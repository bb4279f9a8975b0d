import { addressOfOpen, failureWith, runScript } from '../../support/commands';
import { startCompany } from '../../support/server';
import { ONE_TIME_PASSWORD, trySignIn } from '../../support/staff';

async function reset(db, email) {
  return runScript('admin:reset-password', ['--email', email], {
    DATABASE_URL: await addressOfOpen(db),
  });
}

test('it signs the admin out and prints a one-time password that signs in', async () => {
  const company = await startCompany();

  const { stdout } = await reset(company.db, 'Admin@acme.test');

  const [password] = stdout.match(ONE_TIME_PASSWORD);
  const reply = await trySignIn(company, 'admin@acme.test', password);
  expect(reply.body.staff.mustChangePassword).toBe(true);
  expect((await company.admin.get('/auth/me')).status).toBe(401);
});

test('for someone who is not an admin, it names the admins and changes nothing', async () => {
  const { db, addStaff, everyRow } = await startCompany();
  const { staff } = await addStaff('office');
  const before = await everyRow();

  expect(await reset(db, staff.email)).toEqual(
    failureWith('The admins are: admin@acme.test'),
  );
  expect(await everyRow()).toEqual(before);
});

test("given the registry's database, it says that there is no company", async () => {
  const { registryDb } = await startCompany();

  expect(await reset(registryDb, 'admin@acme.test')).toEqual(
    failureWith('this database holds no company'),
  );
});
