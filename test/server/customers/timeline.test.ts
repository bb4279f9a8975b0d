import {
  addDueVehicle,
  addInvoice,
  payInvoice,
  payRenewal,
  reversePayment,
  voidInvoice,
} from '../../support/billing';
import { NOW } from '../../support/company';
import { addCustomer, bookInstall, fitTracker } from '../../support/records';
import { addFollowUp } from '../../support/renewals';
import { startCompany } from '../../support/server';

async function historyOf({ admin }, recordPath: string) {
  return (await admin.read(`${recordPath}/timeline`)).items;
}

test("a customer's timeline holds their jobs, invoices, payments and follow-ups, latest first", async () => {
  const company = await startCompany();
  const { job, vehicle } = await fitTracker(company);
  const { customerId, plate } = vehicle;
  const invoice = await addInvoice(company, { customerId, total: '250.10' });
  const payment = await payInvoice(company, invoice, { amount: '100' });
  await addFollowUp(company, vehicle, { note: 'Will pay on Friday' });
  await addInvoice(company);

  expect(await historyOf(company, `/customers/${customerId}`)).toMatchObject([
    { plate, note: 'Will pay on Friday', event: { outcome: 'promised' } },
    { id: payment.id, invoiceNumber: 'INV-0001', event: { amount: '100.00' } },
    { id: invoice.id, invoiceNumber: 'INV-0001', event: { total: '250.10' } },
    { id: job.id, staffName: 'Tom Technician', event: { status: 'completed' } },
  ]);
});

test("a vehicle's timeline holds its own renewals and expiry changes", async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company, { renewalExpiry: '2027-01-17' });
  const sibling = await addDueVehicle(company, {
    customerId: vehicle.customerId,
  });
  await payRenewal(company, sibling);
  await payRenewal(company, vehicle);
  await company.admin.save(`/renewals/${vehicle.id}/change-expiry`, {
    expiryBefore: '2028-01-17',
    expiryAfter: '2028-02-17',
    reason: 'A free month',
  });

  expect(await historyOf(company, `/vehicles/${vehicle.id}`)).toMatchObject([
    {
      note: 'A free month',
      event: { kind: 'expiryChange', expiryAfter: '2028-02-17' },
    },
    { event: { kind: 'payment', expiryAfter: '2028-01-17' } },
  ]);
});

test('a reversed payment and a void invoice stay in the timeline, marked', async () => {
  const company = await startCompany();
  const invoice = await addInvoice(company);
  await reversePayment(company, await payInvoice(company, invoice));
  await voidInvoice(company, invoice);

  expect(
    await historyOf(company, `/customers/${invoice.customerId}`),
  ).toMatchObject([
    { note: 'The cheque bounced', event: { isReversed: true } },
    { note: 'Raised twice', event: { isVoid: true } },
  ]);
});

test('a cancelled job shows when, why and by whom it was cancelled', async () => {
  const company = await startCompany();
  const { job } = await bookInstall(company);

  const { cancelledAt } = await company.admin.save(`/jobs/${job.id}/cancel`, {
    reason: 'Sold',
  });

  expect(await historyOf(company, `/vehicles/${job.vehicleId}`)).toMatchObject([
    {
      at: cancelledAt,
      note: 'Sold',
      staffName: 'Alice Admin',
      event: { status: 'cancelled' },
    },
  ]);
});

test('an undone job is told apart from a cancelled one', async () => {
  const company = await startCompany();
  const { job } = await fitTracker(company);

  await company.admin.save(`/jobs/${job.id}/undo`, { reason: 'Wrong vehicle' });

  expect(await historyOf(company, `/vehicles/${job.vehicleId}`)).toMatchObject([
    { event: { status: 'undone' } },
  ]);
});

test('records of one moment are neither skipped nor repeated between pages', async () => {
  const company = await startCompany();
  const { id: customerId } = await addCustomer(company);
  const ids = [];
  for (const total of ['10', '20']) {
    const invoice = await addInvoice(company, { customerId, total });
    ids.push(invoice.id, (await payInvoice(company, invoice)).id);
  }
  await company.db.updateTable('invoices').set({ createdAt: NOW }).execute();
  await company.db.updateTable('payments').set({ paidAt: NOW }).execute();
  const path = `/customers/${customerId}/timeline?limit=3`;

  const first = await company.admin.read(path);
  const second = await company.admin.read(`${path}&cursor=${first.nextCursor}`);

  const paged = [...first.items, ...second.items].map(item => item.id);
  expect(paged.sort()).toEqual(ids.sort());
});
