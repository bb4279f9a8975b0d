import {
  addDueVehicle,
  addInvoice,
  payInvoice,
  payRenewal,
  voidInvoice,
} from '../../support/billing';
import { addCustomer } from '../../support/records';
import { startCompany } from '../../support/server';

async function numbersAt({ admin }, path) {
  return (await admin.read(path)).items.map(item => item.number);
}

/** INV-0001 is open and due today, 2 partial and late, 3 paid by Café Olé, and 4 void. */
async function startWithEachStatus() {
  const company = await startCompany();
  const cafe = await addCustomer(company, { name: 'Café Olé' });
  await addInvoice(company, { dueDate: '2027-01-07' });
  const late = await addInvoice(company, { dueDate: '2027-01-06' });
  await payInvoice(company, late, { amount: '100', reference: 'TA74K2M9QD' });
  await payInvoice(
    company,
    await addInvoice(company, { customerId: cafe.id, dueDate: '2027-01-01' }),
  );
  await voidInvoice(
    company,
    await addInvoice(company, { dueDate: '2027-01-01' }),
  );
  return company;
}

test.each([
  ['/invoices', ['INV-0004', 'INV-0003', 'INV-0002', 'INV-0001']],
  ['/invoices?status=unpaid', ['INV-0002', 'INV-0001']],
  ['/invoices?status=pastDue', ['INV-0002']],
  ['/invoices?status=paid', ['INV-0003']],
  ['/invoices?status=void', ['INV-0004']],
  ['/invoices?q=inv 2', ['INV-0002']],
  ['/invoices?q=2', ['INV-0002']],
  ['/invoices?q=cafe ole', ['INV-0003']],
  ['/invoices?q=%25', []],
  ['/payments?q=rct-0002', ['RCT-0002']],
  ['/payments?q=ta74k2m9qd', ['RCT-0001']],
  ['/payments?q=CAFE', ['RCT-0002']],
])('%s lists %j', async (path, numbers) => {
  expect(await numbersAt(await startWithEachStatus(), path)).toEqual(numbers);
});

test('receivables count what is owed on open and partial invoices', async () => {
  const { admin } = await startWithEachStatus();

  expect(await admin.read('/receivables')).toEqual({
    total: '400.00',
    invoiceCount: 2,
  });
});

test("a deleted customer's debt stays in receivables and in the unpaid list", async () => {
  const company = await startCompany();
  const { customerId } = await addInvoice(company);

  await company.admin.delete(`/customers/${customerId}`);

  expect((await company.admin.read('/receivables')).total).toBe('250.00');
  expect(await numbersAt(company, '/invoices?status=unpaid')).toEqual([
    'INV-0001',
  ]);
});

test('invoices past due are paged from the oldest due date', async () => {
  const company = await startCompany();
  await addInvoice(company, { dueDate: '2026-11-01' });
  await addInvoice(company, { dueDate: '2026-12-01' });
  const path = '/invoices?status=pastDue&limit=1';

  const { items, nextCursor } = await company.admin.read(path);

  expect(items).toMatchObject([{ number: 'INV-0001' }]);
  expect(await numbersAt(company, `${path}&cursor=${nextCursor}`)).toEqual([
    'INV-0002',
  ]);
});

test('lists can be narrowed to one customer, vehicle or invoice', async () => {
  const company = await startCompany();
  const invoice = await addInvoice(company);
  const vehicle = await addDueVehicle(company);
  await payInvoice(company, invoice);
  await payRenewal(company, vehicle);

  const lists = await Promise.all(
    [
      `/invoices?customerId=${vehicle.customerId}`,
      `/payments?customerId=${vehicle.customerId}`,
      `/payments?vehicleId=${vehicle.id}`,
      `/payments?invoiceId=${invoice.id}`,
    ].map(path => numbersAt(company, path)),
  );

  expect(lists).toEqual([[], ['RCT-0002'], ['RCT-0002'], ['RCT-0001']]);
});
