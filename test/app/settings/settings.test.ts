import { screen } from '@testing-library/react-native';
import { fill, launchAs, startCompany, tap } from '../../support/app';
import { openFromMore } from '../../support/menu';
import { trySignIn } from '../../support/staff';

const CHOSEN = 'a long new phrase';

async function fillPasswordChange(
  company,
  { current = company.admin.password, repeated = CHOSEN } = {},
) {
  const phone = await openFromMore(company, 'Settings');
  await tap(/Change password/);
  await fill('Current password', current);
  await fill('New password', CHOSEN);
  await fill('Repeat new password', repeated);
  return phone;
}

test('More offers a technician Settings, but neither Staff nor Roles', async () => {
  const company = await startCompany();
  await launchAs(company, await company.addStaff('technician'));

  await tap('More');

  expect(await screen.findByText('Settings')).toBeVisible();
  expect(screen.queryByText(/^(Staff|Roles)$/)).toBeNull();
});

test('Settings shows the currency, the language in use, the time zone and the version', async () => {
  const company = await startCompany({
    currency: 'EUR',
    locale: 'de-DE',
    timeZone: 'America/New_York',
  });

  await openFromMore(company, 'Settings');

  expect(await screen.findByText('EUR · €')).toBeVisible();
  expect(screen.getByText('English · de-DE')).toBeVisible();
  expect(screen.getByText('America/New York')).toBeVisible();
  expect(screen.getByText('Installbay 1.0.0')).toBeVisible();
});

test('signing out returns to Sign in at the same company', async () => {
  await openFromMore(await startCompany(), 'Settings');

  await tap('Sign out');
  await tap('Sign out');

  expect(await screen.findByText('Sign in to Acme Trackers')).toBeVisible();
});

test('switching company with no signal asks first', async () => {
  const phone = await openFromMore(await startCompany(), 'Settings');
  await phone.setOnline(false);

  await tap(/Switch company/);

  expect(await screen.findByText('Switch company?')).toBeVisible();
  expect(phone.token).not.toBeNull();
});

test('a changed password signs in', async () => {
  const company = await startCompany();
  await fillPasswordChange(company);

  await tap('Save password');

  await screen.findByText('Password saved');
  expect((await trySignIn(company, 'admin@acme.test', CHOSEN)).status).toBe(
    200,
  );
});

test('a typed password is never written to the phone', async () => {
  const phone = await fillPasswordChange(await startCompany());

  expect([...phone.stored.values()].join()).not.toContain(CHOSEN);
});

test('a wrong current password is named, and signs nobody out', async () => {
  const phone = await fillPasswordChange(await startCompany(), {
    current: 'a guess',
  });

  await tap('Save password');

  await screen.findAllByText('This is not your current password');
  expect(phone.token).not.toBeNull();
});

test('a new password must be typed the same way twice', async () => {
  await fillPasswordChange(await startCompany(), {
    repeated: 'a long new phrasr',
  });

  await tap('Save password');

  expect(
    await screen.findByText('The two passwords are not the same'),
  ).toBeVisible();
});

test('a password change whose reply was lost succeeds on Retry', async () => {
  const company = await startCompany();
  await fillPasswordChange(company);
  await company.setFault('loseReply');
  await tap('Save password');
  await screen.findByText(/may already be saved/);
  await company.setFault('none');

  await tap('Retry');

  expect(await screen.findByText('Password saved')).toBeVisible();
});
