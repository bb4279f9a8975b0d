import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { fill, startCompany, tap } from '../../support/app';
import { openFromMore } from '../../support/menu';
import { bookInstall, fitTracker } from '../../support/records';
import { ONE_TIME_PASSWORD, trySignIn } from '../../support/staff';

async function fillNewTechnician(company) {
  const phone = await openFromMore(company, 'Staff');
  await tap('Add staff');
  await fill('Name', 'Joy Akinyi');
  await fill('Email', 'joy@acme.test');
  await tap('Role');
  await tap(/Technician/);
  return phone;
}

async function openPageOf(company, person) {
  await openFromMore(company, 'Staff');
  await tap(new RegExp(person.staff.name));
}

async function shownPassword() {
  return (await screen.findByText(ONE_TIME_PASSWORD)).props.children;
}

test('a new person can sign in with the password shown, and has the rates typed', async () => {
  const company = await startCompany();
  await fillNewTechnician(company);
  await fill('Per install', '1,500');
  await fill('Of renewals', '7,5');

  await tap('Add staff');

  const reply = await trySignIn(
    company,
    'joy@acme.test',
    await shownPassword(),
  );
  expect(reply.body.staff).toMatchObject({
    installCommission: '1500.00',
    renewalCommissionPct: '7.50',
  });
});

test('a rate that cannot be read is refused, not saved as zero', async () => {
  await fillNewTechnician(await startCompany());
  await fill('Per install', 'five');

  await tap('Add staff');

  expect(await screen.findByText(/Enter a number/)).toBeVisible();
});

test('once it is closed, a one-time password is neither on screen nor on the phone', async () => {
  const phone = await fillNewTechnician(await startCompany());
  await tap('Add staff');
  const password = await shownPassword();

  await tap('Done');

  expect(await screen.findByText(/No password yet/)).toBeVisible();
  expect(screen.queryByText(password)).toBeNull();
  expect([...phone.stored.values()].join()).not.toContain(password);
});

test('Share passes on the company code, the email and the password', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  await fillNewTechnician(await startCompany());
  await tap('Add staff');
  const password = await shownPassword();

  await tap('Share');

  expect(share.mock.lastCall[0].message).toContain(
    `Company code: ACME\nEmail: joy@acme.test\nOne-time password: ${password}`,
  );
});

test('when the reply with the password is lost, the admin can get a new one', async () => {
  const company = await startCompany();
  await fillNewTechnician(company);
  await company.setFault('loseReply');
  await tap('Add staff');
  await screen.findByText('No connection – try again');
  await company.setFault('none');
  await tap('Retry');

  await tap('Get a new password');

  const reply = await trySignIn(
    company,
    'joy@acme.test',
    await shownPassword(),
  );
  expect(reply.status).toBe(200);
});

test('resetting a password shows one that signs in', async () => {
  const company = await startCompany();
  const office = await company.addStaff('office');
  await openPageOf(company, office);

  await tap(/Reset password/);
  await tap('Reset password');

  const reply = await trySignIn(
    company,
    office.staff.email,
    await shownPassword(),
  );
  expect(reply.body.staff.mustChangePassword).toBe(true);
});

test('switching a technician off shows their scheduled jobs before anything is saved', async () => {
  const company = await startCompany();
  const { technician, vehicle } = await bookInstall(company);
  await openPageOf(company, technician);
  await tap('Edit');

  await tap('Active');

  expect(
    screen.getByText('One scheduled job needs another technician'),
  ).toBeVisible();
  expect(await screen.findByText(vehicle.plate)).toBeVisible();
});

test('a deactivated person is shown as inactive and is signed out', async () => {
  const company = await startCompany();
  const office = await company.addStaff('office');
  await openPageOf(company, office);
  await tap('Edit');

  await tap('Active');
  await tap('Save');

  expect(await screen.findByText('Inactive')).toBeVisible();
  expect((await office.get('/auth/me')).status).toBe(401);
});

test('an admin who changes their own rate sees it on their page', async () => {
  const company = await startCompany();
  await openPageOf(company, company.admin);
  await tap('Edit');
  await fill('Of renewals', '12');

  await tap('Save');

  expect(await screen.findByText('12%')).toBeVisible();
});

test('the last admin is told why they cannot deactivate themselves', async () => {
  const company = await startCompany();
  await openPageOf(company, company.admin);
  await tap('Edit');

  await tap('Active');
  await tap('Save');

  expect(await screen.findByText(/Nobody would be left/)).toBeVisible();
});

test("a person's page opens their commission", async () => {
  const company = await startCompany();
  const { technician, job } = await fitTracker(company);
  await openPageOf(company, technician);

  await tap(/Commission earned/);

  expect(await screen.findByText(new RegExp(job.number))).toBeVisible();
});
