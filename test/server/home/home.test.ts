import {
  addDueVehicle,
  addInvoice,
  payInvoice,
  payRenewal,
} from '../../support/billing';
import { addStaffWith } from '../../support/home';
import { addCustomer, bookInstall, fitTracker } from '../../support/records';
import { addVehicleExpiringIn } from '../../support/renewals';
import { startCompany } from '../../support/server';

test.each([
  ['admin', ['work', 'jobsToday', 'renewals', 'receivables', 'stock']],
  ['office', ['jobsToday', 'renewals', 'receivables', 'stock']],
  ['technician', ['work', 'stock']],
  ['storekeeper', ['stock']],
])('the %s role gets only its own parts of Home', async (role, parts) => {
  const company = await startCompany();
  await bookInstall(company);
  const person = await company.addStaff(role);

  expect(Object.keys(await person.read('/home'))).toEqual(parts);
});

test('a role with no permissions gets no part of Home', async () => {
  const trainee = await addStaffWith(await startCompany(), []);

  expect(await trainee.read('/home')).toEqual({});
});

test('Home counts due and overdue renewals', async () => {
  const company = await startCompany();
  for (const days of [-1, 0, 30, 31]) {
    await addVehicleExpiringIn(company, days);
  }

  expect((await company.admin.read('/home')).renewals).toEqual({
    due: { count: 2, fees: '200.00' },
    overdue: { count: 1, fees: '100.00' },
  });
});

test('receivables are what is still owed on unpaid invoices', async () => {
  const company = await startCompany();
  await payInvoice(company, await addInvoice(company), { amount: '100' });
  await payInvoice(company, await addInvoice(company));

  expect((await company.admin.read('/home')).receivables).toEqual({
    total: '150.00',
    invoiceCount: 1,
  });
});

test('today’s jobs are those of the company’s day', async () => {
  const company = await startCompany();
  await fitTracker(company);
  for (const time of ['06T23:59', '07T00:00', '07T23:59', '08T00:00']) {
    const scheduledAt = `2027-01-${time}+03:00`;
    await bookInstall(company, { booking: { scheduledAt } });
  }

  expect((await company.admin.read('/home')).jobsToday).toEqual({
    scheduled: 2,
    completed: 1,
  });
});

test('a tracker recorded as already fitted is not work done today', async () => {
  const company = await startCompany();
  const { job, units } = await bookInstall(company);

  await company.admin.save(`/jobs/${job.id}/complete`, {
    ...units,
    alreadyFitted: true,
    renewalExpiry: '2027-05-01',
  });

  expect((await company.admin.read('/home')).jobsToday.completed).toBe(0);
});

test('a new company’s guide holds the steps that the person may take', async () => {
  const company = await startCompany();
  const office = await company.addStaff('office');
  await addCustomer(company);

  expect((await office.read('/home')).firstSteps).toEqual([
    { name: 'stock', isDone: false },
    { name: 'customer', isDone: true },
    { name: 'job', isDone: false },
  ]);
});

test('a first payment ends the guide for a company that books no jobs', async () => {
  const company = await startCompany();

  await payRenewal(company, await addDueVehicle(company));

  expect(await company.admin.read('/home')).not.toHaveProperty('firstSteps');
});
