import { screen } from '@testing-library/react-native';
import { startCompany, tap } from '../../support/app';
import { addDueVehicle } from '../../support/billing';
import { openCustomers, openVehicle } from '../../support/customerPages';
import { addVehicle, bookInstall } from '../../support/records';
import { openRenewal } from '../../support/renewalPages';

async function openRenewalOutsideQueue(company, vehicle) {
  await openVehicle(company, vehicle);
  await tap(/^Renewal/);
  await screen.findByText('Add follow-up');
}

async function openRenewalOfDeletedCustomer() {
  const company = await startCompany();
  const { customerId, plate } = await addDueVehicle(company);
  await company.admin.delete(`/customers/${customerId}`);
  await openCustomers(company);
  await tap('Deleted');
  await tap(/^Rift Valley Dairies/);
  await tap(new RegExp(plate));
  await tap(/^Renewal/);
  await screen.findByText('This customer has been deleted');
}

test('a vehicle with no fee offers to set one, in place of a payment', async () => {
  const company = await startCompany();

  await openRenewal(company, await addDueVehicle(company, { renewalFee: '0' }));

  expect(screen.getByRole('button', { name: 'Set the fee' })).toBeVisible();
  expect(screen.queryByText('Record payment')).toBeNull();
});

test('the renewal of a pending vehicle leads to booking its install', async () => {
  const company = await startCompany();
  const vehicle = await addVehicle(company);
  await openRenewalOutsideQueue(company, vehicle);

  await tap('Book install');

  expect(await screen.findByLabelText('Vehicle')).toHaveTextContent(
    vehicle.plate,
  );
});

test('an install that is already booked is offered in place of a second', async () => {
  const company = await startCompany();
  const { vehicle } = await bookInstall(company);

  await openRenewalOutsideQueue(company, vehicle);

  expect(screen.getByRole('button', { name: 'Open JOB-0001' })).toBeVisible();
  expect(screen.queryByText('Book install')).toBeNull();
});

test('a removed vehicle says why it takes no payment', async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);
  await company.admin.save(`/vehicles/${vehicle.id}/mark-removed`);

  await openRenewalOutsideQueue(company, vehicle);

  expect(screen.getByText('The tracker has been removed')).toBeVisible();
  expect(screen.queryByText('Record payment')).toBeNull();
});

test("a deleted customer's renewal leads to restoring them", async () => {
  await openRenewalOfDeletedCustomer();

  await tap('Open customer');

  expect(await screen.findByText('Restore customer')).toBeVisible();
});

test("a deleted customer's renewal can still be paid", async () => {
  await openRenewalOfDeletedCustomer();

  await tap('Record payment');
  await tap('Save payment');

  expect(await screen.findByLabelText('Expires: 17 Jan 2028')).toBeVisible();
});
