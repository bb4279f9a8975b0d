import {
  addDueVehicle,
  addInvoice,
  payInvoice,
  voidInvoice,
} from '../../support/billing';
import { addCustomer, addVehicle, bookInstall } from '../../support/records';
import { startCompany } from '../../support/server';

test('the balance counts what is left on open and partial invoices', async () => {
  const company = await startCompany();
  const { customerId } = await addInvoice(company, { total: '0.10' });
  const partial = await addInvoice(company, { customerId, total: '250.20' });
  await payInvoice(company, partial, { amount: '100' });
  await payInvoice(company, await addInvoice(company, { customerId }));
  await voidInvoice(company, await addInvoice(company, { customerId }));
  await addInvoice(company);

  const customer = await company.admin.read(`/customers/${customerId}`);

  expect(customer.balance).toBe('150.30');
});

test('a new customer has figures of zero', async () => {
  const company = await startCompany();
  const { id } = await addCustomer(company);

  expect(await company.admin.read(`/customers/${id}`)).toMatchObject({
    balance: '0.00',
    vehicleCount: 0,
    activeCount: 0,
    activePlates: [],
    dueCount: 0,
  });
});

test('day 0 and day 30 count as due, and yesterday as overdue', async () => {
  const company = await startCompany();
  const { customerId } = await addVehicle(company);
  for (const day of ['01-06', '01-07', '02-06', '02-07']) {
    await addVehicle(company, { customerId, renewalExpiry: `2027-${day}` });
  }

  expect(await company.admin.read(`/customers/${customerId}`)).toMatchObject({
    vehicleCount: 5,
    dueCount: 2,
    overdueCount: 1,
  });
});

test('a fleet counts every tracker and names the first nine', async () => {
  const company = await startCompany();
  const { id: customerId } = await addCustomer(company);
  const plates = [...'ABCDEFGHJK'].map(letter => `KDA 100${letter}`);
  await Promise.all(
    plates.map(plate => addDueVehicle(company, { customerId, plate })),
  );

  expect(await company.admin.read(`/customers/${customerId}`)).toMatchObject({
    activeCount: 10,
    activePlates: plates.slice(0, 9),
  });
});

test('the office is told how many jobs are scheduled for a customer', async () => {
  const company = await startCompany();
  const { job } = await bookInstall(company);

  const customer = await company.admin.read(`/customers/${job.customerId}`);

  expect(customer.scheduledJobCount).toBe(1);
});
