import { screen } from '@testing-library/react-native';
import { fill, onTop, startCompany, tap } from '../../support/app';
import {
  addDueVehicle,
  addInvoice,
  payInvoice,
  reversePayment,
} from '../../support/billing';
import {
  chooseFromMenu,
  openCustomer,
  openCustomers,
} from '../../support/customerPages';
import { addDeletedCustomer, customerNames } from '../../support/customers';
import { addCustomer, addVehicle, fitTracker } from '../../support/records';
import { addFollowUp, addVehicleExpiringIn } from '../../support/renewals';

test('the office sees the vehicles, the balance and what is due', async () => {
  const company = await startCompany();
  const { customerId } = await addDueVehicle(company);
  await addInvoice(company, { customerId, total: '250' });

  await openCustomer(company, await company.addStaff('office'));

  expect(screen.getByLabelText('Vehicles: 1')).toBeVisible();
  expect(screen.getByLabelText('Balance: Ksh 250.00')).toBeVisible();
  expect(screen.getByLabelText('Due soon: 1')).toBeVisible();
});

test('a technician sees no money and no way to edit', async () => {
  const company = await startCompany();
  await addDueVehicle(company);

  await openCustomer(company, await company.addStaff('technician'));

  expect(screen.getByLabelText('Trackers: 1')).toBeVisible();
  expect(
    screen.queryByText(/Balance|Invoices|Payments|Add vehicle/),
  ).toBeNull();
  expect(screen.queryByLabelText('More actions')).toBeNull();
});

test.each([
  [-2, '2 days late'],
  [30, '30 days left'],
  [31, 'Up to date'],
])(
  'a vehicle whose expiry is %i days away is marked "%s"',
  async (days, pill) => {
    const company = await startCompany();
    await addVehicleExpiringIn(company, days);

    await openCustomer(company);

    expect(await screen.findByText(pill)).toBeVisible();
  },
);

test('a removed vehicle is not marked late', async () => {
  const company = await startCompany();
  const { id } = await addVehicleExpiringIn(company, -2);
  await company.admin.save(`/vehicles/${id}/mark-removed`);

  await openCustomer(company);

  expect(await screen.findByText('Removed')).toBeVisible();
  expect(screen.queryByText(/late$/)).toBeNull();
});

test('opening a customer costs two requests', async () => {
  const company = await startCompany();
  const { customerId, plate } = await addVehicle(company);
  await openCustomer(company);
  await screen.findByText(plate);

  const requests = await company.takeRequests();

  expect(requests.filter(request => request.includes(customerId))).toHaveLength(
    2,
  );
});

test.each([
  ['Invoices', 'INV-0002', /INV-0001/],
  ['Payments', 'Ksh 100.00', /Ksh 30.00/],
])("the %s tab lists only this customer's", async (tab, own, other) => {
  const company = await startCompany();
  const { id: customerId } = await addCustomer(company, { name: 'Amani' });
  await payInvoice(company, await addInvoice(company, { customerId }), {
    amount: '30',
  });
  await payInvoice(company, await addInvoice(company), { amount: '100' });
  await openCustomer(company);

  await tap(tab);

  expect(await screen.findByText(own)).toBeVisible();
  expect(screen.queryByText(other)).toBeNull();
});

test('the history puts each record into words', async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company, { plate: 'KDA 733B' });
  const invoice = await addInvoice(company, { customerId: vehicle.customerId });
  await reversePayment(company, await payInvoice(company, invoice));
  await addFollowUp(company, vehicle);
  await openCustomer(company);

  await tap('History');

  expect(await screen.findByText('Promised to renew KDA 733B')).toBeVisible();
  expect(screen.getByText('Payment of Ksh 250.00 reversed')).toBeVisible();
  expect(screen.getByText('Invoiced Ksh 250.00')).toBeVisible();
});

test('an entry of the history opens its record', async () => {
  const company = await startCompany();
  await fitTracker(company);
  await openCustomer(company);

  await tap('History');
  await tap(/Tracker fitted to/);

  expect(
    await screen.findByRole('heading', { name: /JOB-0001/ }),
  ).toBeVisible();
});

test('a fleet is searched by plate, beyond its first page', async () => {
  const company = await startCompany();
  const { customerId } = await addVehicle(company, { plate: 'KZZ 999Z' });
  await Promise.all(
    Array.from({ length: 30 }, () => addVehicle(company, { customerId })),
  );
  await openCustomer(company);

  await fill('Plate', 'zz999');

  expect(await screen.findByText('KZZ 999Z')).toBeVisible();
});

test('New invoice starts with this customer', async () => {
  const company = await startCompany();
  const { name } = await addCustomer(company);
  await openCustomer(company);

  await tap('New invoice');

  expect(await screen.findByLabelText('Customer')).toHaveTextContent(name);
});

test('deleting first says what the customer owes and which trackers are fitted', async () => {
  const company = await startCompany();
  const { vehicle } = await fitTracker(company);
  await addInvoice(company, { customerId: vehicle.customerId, total: '250' });
  await openCustomer(company);

  await chooseFromMenu('Delete customer');

  expect(onTop().getByText('They owe Ksh 250.00')).toBeVisible();
  expect(onTop().getByText('1 tracker is still fitted')).toBeVisible();
  expect(onTop().getByText(vehicle.plate)).toBeVisible();
});

test('a deleted customer has left the list on return', async () => {
  const company = await startCompany();
  await addCustomer(company);
  await openCustomer(company);

  await chooseFromMenu('Delete customer');
  await screen.findByText(/deleted for good/);
  await tap('Delete customer');

  expect(await screen.findByText('No customers yet')).toBeVisible();
});

test('a customer is found under Deleted and restored', async () => {
  const company = await startCompany();
  await addDeletedCustomer(company, { name: 'Amani' });
  await openCustomers(company);

  await tap('Deleted');
  await tap(/^Amani/);
  await tap('Restore customer');

  expect(await screen.findByRole('button', { name: 'New job' })).toBeVisible();
  expect(await customerNames(company.admin)).toEqual(['Amani']);
});
