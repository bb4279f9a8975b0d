import {
  addInvoice,
  invoiceFor,
  payInvoice,
  reversePayment,
  voidInvoice,
} from '../../support/billing';
import { addCustomer } from '../../support/records';
import { startCompany } from '../../support/server';

function edit(person, invoice, changes) {
  return person.put(
    `/invoices/${invoice.id}`,
    invoiceFor(invoice.customerId, changes),
  );
}

function tryToVoid(person, invoice, reason = 'Raised twice') {
  return person.post(`/invoices/${invoice.id}/void`, { reason });
}

/** An invoice of 250, of which 100 is paid. */
async function startWithPartPayment() {
  const company = await startCompany();
  const invoice = await addInvoice(company, { total: '250' });
  const payment = await payInvoice(company, invoice, { amount: '100' });
  return { company, invoice, payment };
}

test('the office can edit an unpaid invoice, which keeps its number', async () => {
  const company = await startCompany();
  const invoice = await addInvoice(company);
  const { id: customerId } = await addCustomer(company);

  const reply = await edit(await company.addStaff('office'), invoice, {
    total: '300',
    customerId,
  });

  expect(reply.body).toMatchObject({
    number: invoice.number,
    customerId,
    balance: '300.00',
  });
});

test('the office cannot edit an invoice that has a payment', async () => {
  const { company, invoice } = await startWithPartPayment();

  const reply = await edit(await company.addStaff('office'), invoice, {
    total: '300',
  });

  expect(reply).toMatchObject({
    status: 409,
    body: { code: 'onlyAdminEditsPaid' },
  });
});

test('an invoice that an admin edits down to what was paid becomes paid', async () => {
  const { company, invoice } = await startWithPartPayment();

  const reply = await edit(company.admin, invoice, { total: '100' });

  expect(reply.body).toMatchObject({ status: 'paid', balance: '0.00' });
});

test('an invoice cannot be edited to less than what was paid', async () => {
  const { company, invoice } = await startWithPartPayment();

  const reply = await edit(company.admin, invoice, { total: '99.99' });

  expect(reply.status).toBe(422);
  expect(reply.body.message).toContain('100.00 already paid');
});

test('an invoice that has a payment cannot move to another customer', async () => {
  const { company, invoice } = await startWithPartPayment();
  const other = await addCustomer(company);

  const reply = await edit(company.admin, invoice, { customerId: other.id });

  expect(reply.body.code).toBe('invoiceKeepsCustomer');
});

test('a void invoice cannot be edited', async () => {
  const company = await startCompany();
  const invoice = await voidInvoice(company, await addInvoice(company));

  const reply = await edit(company.admin, invoice, { total: '300' });

  expect(reply.body.message).toBe('INV-0001 is void');
});

test('voiding clears the balance and records who did it and why', async () => {
  const company = await startCompany();

  const reply = await tryToVoid(company.admin, await addInvoice(company));

  expect(reply.body).toMatchObject({
    status: 'void',
    total: '250.00',
    balance: '0.00',
    voidedByName: 'Alice Admin',
    voidReason: 'Raised twice',
  });
});

test('voiding needs a reason', async () => {
  const company = await startCompany();

  const reply = await tryToVoid(company.admin, await addInvoice(company), ' ');

  expect(reply.body.fields).toEqual({ reason: 'This is needed' });
});

test('an invoice is voided only once', async () => {
  const company = await startCompany();
  const invoice = await voidInvoice(company, await addInvoice(company));

  expect((await tryToVoid(company.admin, invoice)).status).toBe(409);
});

test('an invoice cannot be voided while a payment stands on it', async () => {
  const { company, invoice } = await startWithPartPayment();

  const reply = await tryToVoid(company.admin, invoice);

  expect(reply).toMatchObject({
    status: 409,
    body: { code: 'invoiceHasPayments' },
  });
});

test('an invoice can be voided once its payment is reversed', async () => {
  const { company, invoice, payment } = await startWithPartPayment();
  await reversePayment(company, payment);

  expect((await tryToVoid(company.admin, invoice)).body.status).toBe('void');
});
