import fc from 'fast-check';
import { invoiceFor, paymentFor } from '../../support/billing';
import { addCustomer } from '../../support/records';
import { startCompany } from '../../support/server';

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(
      'raise',
      'pay',
      'pay',
      'settle',
      'edit',
      'void',
      'reverse',
    ),
    which: fc.nat(),
    cents: fc.integer({ min: 1, max: 50_000 }),
    taxPct: fc.constantFrom('0', '7.5', '19'),
  }),
  { minLength: 30, maxLength: 40 },
);

// The test counts in whole cents, so that it shares no arithmetic with the server.
const centsOf = amount => Number(amount.replace('.', ''));
const sum = numbers => numbers.reduce((total, number) => total + number, 0);

async function readRecords(admin) {
  return {
    invoices: (await admin.read('/invoices?limit=100')).items,
    payments: (await admin.read('/payments?limit=100')).items,
  };
}

/** Many steps are refused, such as paying too much. That is part of what is tried. */
async function take(admin, customers, { kind, which, cents, taxPct }) {
  const { invoices, payments } = await readRecords(admin);
  const pick = records => records[which % records.length];
  const invoice = pick(invoices);
  const amount = (cents / 100).toFixed(2);
  const body = { reason: 'A mistake' };
  if (kind === 'raise' || !invoice) {
    return admin.post(
      '/invoices',
      invoiceFor(pick(customers).id, { total: amount, taxPct }),
    );
  }
  if (kind === 'edit') {
    return admin.put(
      `/invoices/${invoice.id}`,
      invoiceFor(pick(customers).id, { total: amount, taxPct }),
    );
  }
  if (kind === 'void') {
    return admin.post(`/invoices/${invoice.id}/void`, body);
  }
  if (kind === 'reverse' && payments.length > 0) {
    return admin.post(`/payments/${pick(payments).id}/reverse`, body);
  }
  return admin.post(
    '/payments',
    paymentFor(invoice, kind === 'settle' ? {} : { amount }),
  );
}

function owedOn(invoice, payments) {
  const standing = payments.filter(
    payment => payment.invoiceId === invoice.id && !payment.reversedAt,
  );
  const charged = invoice.status === 'void' ? 0 : centsOf(invoice.total);
  return charged - sum(standing.map(payment => centsOf(payment.amount)));
}

async function expectBooksToAgree(admin, customers) {
  const { invoices, payments } = await readRecords(admin);
  const owedOnAll = some => sum(some.map(invoice => owedOn(invoice, payments)));
  for (const invoice of invoices) {
    expect(centsOf(invoice.balance)).toBe(owedOn(invoice, payments));
  }
  for (const { id } of customers) {
    const { balance } = await admin.read(`/customers/${id}`);
    expect(centsOf(balance)).toBe(
      owedOnAll(invoices.filter(invoice => invoice.customerId === id)),
    );
  }
  const { receivables } = await admin.read('/home');
  const unpaid = await admin.read('/invoices?status=unpaid&limit=100');
  expect(centsOf(receivables.total)).toBe(owedOnAll(invoices));
  expect(unpaid.items).toHaveLength(receivables.invoiceCount);
}

test("every balance, and Home's receivables, equal the sum of their records after any run of billing", async () => {
  await fc.assert(
    fc.asyncProperty(steps, async run => {
      const company = await startCompany();
      const customers = [
        await addCustomer(company),
        await addCustomer(company),
      ];
      for (const step of run) {
        const reply = await take(company.admin, customers, step);
        expect(reply.status).toBeLessThan(500);
      }
      await expectBooksToAgree(company.admin, customers);
    }),
    { seed: 20270107, numRuns: 6, endOnFailure: true },
  );
});
