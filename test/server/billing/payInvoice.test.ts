import {
  addInvoice,
  payInvoice,
  paymentFor,
  voidInvoice,
} from '../../support/billing';
import { addCustomer } from '../../support/records';
import { startCompany } from '../../support/server';

/** An open invoice of 250. */
async function startWithInvoice(options?) {
  const company = await startCompany(options);
  const invoice = await addInvoice(company, { total: '250' });
  return {
    company,
    invoice,
    pay: (payment?, headers?) =>
      company.admin.post('/payments', paymentFor(invoice, payment), headers),
    reread: () => company.admin.read(`/invoices/${invoice.id}`),
  };
}

test('an invoice goes from open to partial to paid as payments arrive', async () => {
  const { pay, reread } = await startWithInvoice();

  await pay({ amount: '100' });
  expect(await reread()).toMatchObject({
    status: 'partial',
    balance: '150.00',
  });

  await pay({ amount: '150' });
  expect(await reread()).toMatchObject({ status: 'paid', balance: '0.00' });
});

test('a payment gets a receipt number and keeps what was entered', async () => {
  const { company, invoice, pay } = await startWithInvoice();
  const entered = {
    method: 'mobile',
    reference: 'TA74K2M9QD',
    paidAt: '2027-01-05T08:15:00.000Z',
  };

  const reply = await pay(entered);

  expect(reply.status).toBe(201);
  expect(reply.body).toMatchObject({
    ...entered,
    number: 'RCT-0001',
    customerId: invoice.customerId,
    recordedBy: company.admin.id,
  });
});

test('a payment on an invoice alone earns no commission', async () => {
  const { company, invoice } = await startWithInvoice();

  await payInvoice(company, invoice);

  expect((await company.everyRow()).commissions).toEqual([]);
});

test('more than the balance is refused with the balance, and changes nothing', async () => {
  const { company, pay } = await startWithInvoice();
  await pay({ amount: '100' });
  const before = await company.everyRow();

  const reply = await pay({ amount: '150.01' });

  expect(reply.status).toBe(409);
  expect(reply.body.fields.amount).toContain('150.00 still owed on INV-0001');
  expect(await company.everyRow()).toEqual(before);
});

test('a paid invoice takes no more', async () => {
  const { pay } = await startWithInvoice();
  await pay();

  expect((await pay({ amount: '1' })).body.code).toBe('invoicePaid');
});

test('a void invoice cannot be paid', async () => {
  const { company, invoice, pay } = await startWithInvoice();
  await voidInvoice(company, invoice);

  expect((await pay()).body.message).toBe('INV-0001 is void');
});

test("one customer cannot pay another's invoice", async () => {
  const { company, pay } = await startWithInvoice();
  const other = await addCustomer(company, { name: 'Coast Cargo' });

  const reply = await pay({ customerId: other.id });

  expect(reply.body.message).toBe(
    'INV-0001 belongs to another customer, Rift Valley Dairies',
  );
});

test('a deleted customer can still pay', async () => {
  const { company, invoice, pay } = await startWithInvoice();
  const deletion = await company.admin.delete(
    `/customers/${invoice.customerId}`,
  );

  expect([deletion.status, (await pay()).status]).toEqual([200, 201]);
});

test.each([
  ['of zero', { amount: '0' }],
  ['below zero', { amount: '-5' }],
  ['with a fraction of a cent', { amount: '1.005' }],
  ['sent as a float', { amount: 100.1 }],
  ['by an unknown method', { method: 'barter' }],
  ['dated tomorrow', { paidAt: '2027-01-08' }],
  ['dated 30 February', { paidAt: '2026-02-30' }],
  ['for nothing', { invoiceId: null }],
])('a payment %s is refused at the field', async (_what, payment) => {
  const { pay } = await startWithInvoice();

  const reply = await pay(payment);

  expect(reply.status).toBe(422);
  expect(Object.keys(reply.body.fields)).toEqual(Object.keys(payment));
});

test("an earlier day is stored as its midday on the company's clock", async () => {
  const { pay } = await startWithInvoice();

  const reply = await pay({ paidAt: '2027-01-04' });

  expect(reply.body.paidAt).toBe('2027-01-04T09:00:00.000Z');
});

test("the company's today means now, though it is still yesterday in UTC", async () => {
  const { pay } = await startWithInvoice({ now: '2027-01-07T21:30:00Z' });

  const reply = await pay({ paidAt: '2027-01-08' });

  expect(reply.body.paidAt).toMatch(/^2027-01-07T21:3/);
});

test('payments racing for one invoice never overpay it', async () => {
  const { pay, reread } = await startWithInvoice();

  const replies = await Promise.all(
    Array.from({ length: 5 }, () => pay({ amount: '100' })),
  );

  expect(replies.map(reply => reply.status).sort()).toEqual([
    201, 201, 409, 409, 409,
  ]);
  expect(await reread()).toMatchObject({ paid: '200.00', balance: '50.00' });
});

test('of a payment and a void that race, only one goes through', async () => {
  const { company, invoice, pay } = await startWithInvoice();

  const replies = await Promise.all([
    pay(),
    company.admin.post(`/invoices/${invoice.id}/void`, { reason: 'Mistake' }),
  ]);

  expect(replies.filter(reply => reply.status === 409)).toHaveLength(1);
});

test('the same payment sent twice at once is recorded once', async () => {
  const { pay, reread } = await startWithInvoice();
  const send = () =>
    pay({ amount: '100' }, { 'Idempotency-Key': 'double-tap' });

  const [first, second] = await Promise.all([send(), send()]);

  expect(second.body).toEqual(first.body);
  expect((await reread()).paid).toBe('100.00');
});
