import { screen, waitFor } from '@testing-library/react-native';
import { fill, restartApp, signInAs, tap } from '../../support/app';
import { clientFor } from '../../support/client';
import { holdReply, tapAndGoOn } from '../../support/holdReply';
import { expireSignIn, technicianAtHome } from '../../support/onPhone';

async function leaveBy(way: RegExp) {
  await tap('More');
  await tap(/^Settings/);
  await tap(way);
  await tap(way);
}

test.each([
  ['Sign out leaves only the company', /^Sign out/, ['v1/session/company']],
  ['Switch company leaves nothing', /^Switch company/, []],
])('%s on the phone', async (_name, way, keysLeft) => {
  const { company, phone } = await technicianAtHome();
  await tap(/Next job/);
  await fill('Notes', 'Behind the glove box');
  await restartApp(company, phone);
  phone.files.saved.set('report.pdf', Buffer.from('%PDF'));

  await leaveBy(way);

  expect([...phone.stored.keys()]).toEqual(keysLeft);
  expect(phone.token).toBeNull();
  expect(phone.files.saved.size).toBe(0);
});

test('signing out ends the sign-in on the server too', async () => {
  const { company, phone } = await technicianAtHome();
  const withOldToken = clientFor(company.settings.apiBase, phone.token);

  await leaveBy(/^Sign out/);

  await waitFor(async () =>
    expect((await withOldToken.get('/auth/me')).status).toBe(401),
  );
});

test('a reply that arrives after Sign out is not saved', async () => {
  const { phone } = await technicianAtHome();
  const list = holdReply('/jobs');
  await tap('Jobs');
  await list.held;
  await leaveBy(/^Sign out/);

  await list.letThrough();

  expect([...phone.stored.keys()]).toEqual(['v1/session/company']);
});

test('a late 401 does not end the next sign-in', async () => {
  const { company, phone, technician } = await technicianAtHome();
  await expireSignIn(company, phone);
  const refusal = holdReply('/jobs');
  await tap('Jobs');
  await refusal.held;
  await phone.putAway(1);
  await signInAs(technician);
  await screen.findByRole('tab', { name: 'Jobs' });

  await refusal.letThrough();

  expect(screen.getByRole('tab', { name: 'Jobs' })).toBeSelected();
});

test('a sign-in that is answered after Switch company is dropped', async () => {
  const { phone, technician } = await technicianAtHome();
  await leaveBy(/^Sign out/);
  const signIn = holdReply('/auth/login');
  await fill('Email', technician.staff.email);
  await fill('Password', technician.password);
  await tapAndGoOn('Sign in');
  await tap('Switch company');

  await signIn.letThrough();

  expect(screen.getByLabelText('Company code')).toBeVisible();
  expect(phone.token).toBeNull();
});
