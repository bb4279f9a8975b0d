import { addInvoice, invoiceFor } from '../../support/billing';
import { addCustomer } from '../../support/records';
import { startCompany } from '../../support/server';

const LINE = { description: 'GPS tracker', qty: 3, unitPrice: '46.22' };

test('a new invoice is open, numbered and totalled by the server', async () => {
  const company = await startCompany();
  const customer = await addCustomer(company);

  const reply = await company.admin.post('/invoices', {
    ...invoiceFor(customer.id, { lines: [LINE], taxPct: '19' }),
    total: '1.00',
  });

  expect(reply.status).toBe(201);
  expect(reply.body).toMatchObject({
    number: 'INV-0001',
    status: 'open',
    lines: [LINE],
    total: '165.01',
    balance: '165.01',
  });
});

test('invoices raised together have no gap or repeat in their numbers, though some are refused', async () => {
  const company = await startCompany();
  const totals = ['10', '0', '10', '10', '0', '10', '10', '10'];
  const customers = await Promise.all(totals.map(() => addCustomer(company)));

  const replies = await Promise.all(
    totals.map((total, index) =>
      company.admin.post(
        '/invoices',
        invoiceFor(customers[index].id, { total }),
      ),
    ),
  );

  expect(replies.flatMap(({ body }) => body.number ?? []).sort()).toEqual(
    [1, 2, 3, 4, 5, 6].map(number => `INV-000${number}`),
  );
});

test.each([
  ['no lines', { lines: [] }, 'lines', 'This is needed'],
  ['201 lines', { lines: Array(201).fill(LINE) }, 'lines', 'at most 200'],
  ['a total of zero', { total: '0' }, 'lines', 'more than zero'],
  [
    'a total that tax takes past the limit',
    { total: '999999999999', taxPct: '16' },
    'lines',
    'must be under',
  ],
  [
    'half a unit',
    { lines: [{ ...LINE, qty: 1.5 }] },
    'lines.0.qty',
    'whole number',
  ],
  ['a negative price', { total: '-5' }, 'lines.0.unitPrice', 'Enter a number'],
  [
    'a blank description',
    { lines: [{ ...LINE, description: ' ' }] },
    'lines.0.description',
    'needed',
  ],
  ['tax of 101%', { taxPct: '101' }, 'taxPct', 'from 0 to 100'],
  [
    'an impossible due date',
    { dueDate: '2027-02-29' },
    'dueDate',
    'does not exist',
  ],
])(
  'an invoice with %s is refused at the field',
  async (_what, invoice, field, words) => {
    const company = await startCompany();
    const customer = await addCustomer(company);

    const reply = await company.admin.post(
      '/invoices',
      invoiceFor(customer.id, invoice),
    );

    expect(reply.status).toBe(422);
    expect(reply.body.fields[field]).toContain(words);
  },
);

test('a deleted customer cannot be invoiced', async () => {
  const company = await startCompany();
  const { customerId } = await addInvoice(company);
  await company.admin.delete(`/customers/${customerId}`);

  const reply = await company.admin.post('/invoices', invoiceFor(customerId));

  expect(reply).toMatchObject({
    status: 409,
    body: { code: 'customerDeleted' },
  });
});
