import { startCompany } from '../../support/server';
import { clientFor } from '../../support/client';
import { editPerson, trySignIn } from '../../support/staff';

test('signing in ignores the case of the email, and gives a token that works', async () => {
  const company = await startCompany();
  const { staff, role, password } = company.admin;

  const { body } = await trySignIn(company, ' Admin@ACME.test ', password);

  expect(body).toMatchObject({ staff, role });
  const phone = clientFor(company.settings.apiBase, body.token);
  expect((await phone.read('/auth/me')).staff).toEqual(staff);
});

test('a wrong password, an unknown email and an inactive person get the same 401', async () => {
  const company = await startCompany();
  const leaver = await company.addStaff('office');
  await editPerson(company.admin, leaver, { active: false });
  const refused = { status: 401, body: { message: 'Wrong email or password' } };

  expect(await trySignIn(company, 'admin@acme.test', 'a guess')).toMatchObject(
    refused,
  );
  expect(await trySignIn(company, 'who@acme.test', 'a guess')).toMatchObject(
    refused,
  );
  expect(
    await trySignIn(company, leaver.staff.email, leaver.password),
  ).toMatchObject(refused);
});

test('a chosen password must match in case', async () => {
  const company = await startCompany();

  const reply = await trySignIn(
    company,
    'admin@acme.test',
    company.admin.password.toUpperCase(),
  );

  expect(reply.status).toBe(401);
});

test('the database holds neither a token nor a password', async () => {
  const company = await startCompany();
  const { password } = company.admin;
  const { body } = await trySignIn(company, 'admin@acme.test', password);

  const stored = JSON.stringify(await company.everyRow());

  expect(stored).not.toContain(body.token);
  expect(stored).not.toContain(password);
});

test('the stored hash of a token does not sign anyone in', async () => {
  const { db, settings } = await startCompany();
  const { tokenHash } = await db
    .selectFrom('sessions')
    .selectAll()
    .executeTakeFirstOrThrow();

  const reply = await clientFor(settings.apiBase, tokenHash).get('/auth/me');

  expect(reply.status).toBe(401);
});

test('signing out ends that sign-in and no other', async () => {
  const { admin, signInAgain } = await startCompany();
  const otherPhone = await signInAgain(admin);

  await admin.save('/auth/logout');

  expect((await admin.get('/auth/me')).status).toBe(401);
  expect((await otherPhone.get('/auth/me')).status).toBe(200);
});

test('a sign-in lasts 30 days', async () => {
  const { admin, setTime } = await startCompany({
    now: '2027-01-01T12:00:00Z',
  });

  await setTime('2027-01-31T11:55:00Z');
  expect((await admin.get('/auth/me')).status).toBe(200);

  await setTime('2027-01-31T12:05:00Z');
  expect((await admin.get('/auth/me')).status).toBe(401);
});
