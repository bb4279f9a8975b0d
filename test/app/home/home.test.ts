import { screen, within } from '@testing-library/react-native';
import {
  fill,
  launchApp,
  launchAs,
  startCompany,
  tap,
} from '../../support/app';
import { addInvoice, payInvoice } from '../../support/billing';
import { holdReply, tapAndGoOn } from '../../support/holdReply';
import { addStaffWith } from '../../support/home';
import { addDevice, bookInstall } from '../../support/records';
import { addVehicleExpiringIn } from '../../support/renewals';

async function findTile(label, figure) {
  const tile = await screen.findByRole('button', { name: label });
  return within(tile).getByText(figure);
}

/** Reaches Home with nothing saved on the phone to fall back on. */
async function signInAsServerFails(company) {
  await launchApp(company);
  await fill('Company code', company.settings.code);
  await tap('Continue');
  await fill('Email', company.admin.staff.email);
  await fill('Password', company.admin.password);
  const signIn = holdReply('/auth/login');
  await tapAndGoOn('Sign in');
  await signIn.held;
  await company.setFault('refuse');
  await signIn.letThrough();
}

test.each([
  ['Due', 'KDE 118A', 'KCU 660P'],
  ['Overdue', 'KCU 660P', 'KDE 118A'],
])(
  'the %s tile opens the renewals that it counted',
  async (tile, counted, other) => {
    const company = await startCompany();
    await addVehicleExpiringIn(company, -21, { plate: 'KCU 660P' });
    await addVehicleExpiringIn(company, 5, { plate: 'KDE 118A' });
    await launchAs(company, company.admin);
    await findTile(tile, '1');

    await tap(tile);

    expect(await screen.findByText(counted)).toBeVisible();
    expect(screen.queryByText(other)).toBeNull();
  },
);

test('Receivables opens the unpaid invoices that it added up', async () => {
  const company = await startCompany();
  await addInvoice(company);
  await payInvoice(company, await addInvoice(company));
  await launchAs(company, company.admin);
  await screen.findByText('Ksh 250.00');

  await tap('1 unpaid invoice');

  expect(await screen.findByText(/INV-0001/)).toBeVisible();
  expect(screen.queryByText(/INV-0002/)).toBeNull();
});

test('the Jobs today tile opens today’s jobs only', async () => {
  const company = await startCompany();
  const today = await bookInstall(company);
  const tomorrow = await bookInstall(company, {
    booking: { scheduledAt: '2027-01-08T07:30:00.000Z' },
  });
  await launchAs(company, company.admin);

  await tap(/1 to do · 0 done/);

  expect(await screen.findByText(today.vehicle.plate)).toBeVisible();
  expect(screen.queryByText(tomorrow.vehicle.plate)).toBeNull();
});

test('the Low stock tile opens the models that are low', async () => {
  const company = await startCompany();
  await addDevice(company, { model: 'Concox GT06N' });
  await launchAs(company, company.admin);
  await findTile('Low stock', '1');

  await tap('Low stock');

  expect(await screen.findByText('Concox GT06N')).toBeVisible();
  expect(screen.queryByText('Receivables')).toBeNull();
});

test('an admin sees a next job only when it is their own', async () => {
  const company = await startCompany();
  const others = await bookInstall(company);
  const own = await bookInstall(company, { technician: company.admin });

  await launchAs(company, company.admin);

  expect(await screen.findByText(own.vehicle.plate)).toBeVisible();
  expect(screen.queryByText(others.vehicle.plate)).toBeNull();
});

test('a storekeeper’s Home shows stock and no money', async () => {
  const company = await startCompany();
  await addDevice(company);

  await launchAs(company, await company.addStaff('storekeeper'));

  expect(await screen.findByLabelText('Devices: 1')).toBeVisible();
  expect(screen.queryByText('Receivables')).toBeNull();
});

test('a technician who also takes payments sees their day and the receivables', async () => {
  const company = await startCompany();
  const person = await addStaffWith(company, ['jobs.work', 'billing.write']);

  await launchAs(company, person);

  expect(await screen.findByText('Today’s jobs')).toBeVisible();
  expect(screen.getByText('Receivables')).toBeVisible();
});

test('a role with no permissions is told so, and is offered no search', async () => {
  const company = await startCompany();

  await launchAs(company, await addStaffWith(company, []));

  expect(
    await screen.findByText('Your role has no daily figures'),
  ).toBeVisible();
  expect(screen.queryByLabelText('Search')).toBeNull();
});

test('a new company’s guide leads to its first customer', async () => {
  const company = await startCompany();
  await launchAs(company, company.admin);
  await screen.findByText('0 of 4 done');

  await tap(/Add your first customer/);

  expect(await screen.findByText('New customer')).toBeVisible();
});

test('Home keeps its figures when the signal goes', async () => {
  const company = await startCompany();
  await addInvoice(company);
  const phone = await launchAs(company, company.admin);
  await screen.findByText('Receivables');

  await phone.setOnline(false);

  expect(await screen.findByText('Viewing saved data')).toBeVisible();
  expect(screen.getByText('Ksh 250.00')).toBeVisible();
});

test('a Home that could not load comes back with Retry', async () => {
  const company = await startCompany();
  await signInAsServerFails(company);
  await screen.findByText('Retry');
  await company.setFault('none');

  await tap('Retry');

  expect(await screen.findByText('Receivables')).toBeVisible();
});
