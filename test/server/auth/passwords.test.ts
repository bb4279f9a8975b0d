import { startCompany } from '../../support/server';
import { addNewcomer, trySignIn } from '../../support/staff';

const CHOSEN = 'a long new phrase';

function changePassword(person, change = {}) {
  return person.post(
    '/auth/password',
    { currentPassword: person.password, newPassword: CHOSEN, ...change },
    { 'Idempotency-Key': 'the same each time' },
  );
}

async function signsIn(company, person, password) {
  return (
    (await trySignIn(company, person.staff.email, password)).status === 200
  );
}

test('a one-time password opens nothing until its holder has chosen their own', async () => {
  const newcomer = await addNewcomer(await startCompany());
  expect((await newcomer.get('/jobs')).body.code).toBe('choosePasswordFirst');

  await changePassword(newcomer, { currentPassword: undefined });

  expect((await newcomer.get('/jobs')).status).toBe(200);
});

test('a one-time password cannot be kept as the chosen one', async () => {
  const newcomer = await addNewcomer(await startCompany());

  const reply = await newcomer.post('/auth/password', {
    newPassword: newcomer.password,
  });

  expect(reply.body.code).toBe('passwordUnchanged');
});

test('a one-time password works in capitals and with spaces around it', async () => {
  const company = await startCompany();
  const newcomer = await addNewcomer(company);

  expect(
    await signsIn(company, newcomer, ` ${newcomer.password.toUpperCase()} `),
  ).toBe(true);
});

test('after a change only the new password signs in', async () => {
  const company = await startCompany();
  const { admin } = company;

  await changePassword(admin);

  expect(await signsIn(company, admin, CHOSEN)).toBe(true);
  expect(await signsIn(company, admin, admin.password)).toBe(false);
});

test('a change ends the other sign-ins of that person alone', async () => {
  const { admin, addStaff, signInAgain } = await startCompany();
  const otherPhone = await signInAgain(admin);
  const colleague = await addStaff('office');

  await changePassword(admin);

  expect((await otherPhone.get('/auth/me')).status).toBe(401);
  expect((await admin.get('/auth/me')).status).toBe(200);
  expect((await colleague.get('/auth/me')).status).toBe(200);
});

test.each([
  ['a wrong current password', { currentPassword: 'a guess' }],
  ['no current password', { currentPassword: undefined }],
  ['a new password of seven characters', { newPassword: '1234567' }],
])('a change with %s is refused and changes nothing', async (_case, change) => {
  const { admin, db } = await startCompany();
  const readHashes = () =>
    db.selectFrom('staff').select('passwordHash').execute();
  const before = await readHashes();

  const reply = await changePassword(admin, change);

  expect(reply.status).toBe(422);
  expect(Object.keys(reply.body.fields)).toEqual(Object.keys(change));
  expect(await readHashes()).toEqual(before);
});

test('a change needs a sign-in', async () => {
  const { nobody } = await startCompany();

  expect((await changePassword(nobody)).status).toBe(401);
});

test('a change that is sent again after a lost reply succeeds', async () => {
  const { admin } = await startCompany();
  await changePassword(admin);

  expect((await changePassword(admin)).status).toBe(200);
});

test('a retry with another new password is not told that it was saved', async () => {
  const { admin } = await startCompany();
  await changePassword(admin);

  const reply = await changePassword(admin, { newPassword: 'second thoughts' });

  expect(reply.body.code).toBe('wrongPassword');
});

test('a reset signs the person out and replaces their password with a one-time one', async () => {
  const company = await startCompany();
  const office = await company.addStaff('office');

  const reset = await company.admin.save(`/staff/${office.id}/reset-password`);

  expect(reset.mustChangePassword).toBe(true);
  expect((await office.get('/auth/me')).status).toBe(401);
  expect(await signsIn(company, office, office.password)).toBe(false);
  expect(await signsIn(company, office, reset.oneTimePassword)).toBe(true);
});

test('an admin cannot reset their own password', async () => {
  const { admin } = await startCompany();

  const reply = await admin.post(`/staff/${admin.id}/reset-password`);

  expect(reply.body.message).toBe('Change your own password in Settings');
});
