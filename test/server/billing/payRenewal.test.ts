import {
  addDueVehicle,
  addInvoice,
  payRenewal,
  renewalPaymentFor,
} from '../../support/billing';
import { startCompany } from '../../support/server';

async function expiryOf(company, vehicle) {
  return (await company.admin.read(`/vehicles/${vehicle.id}`)).renewalExpiry;
}

test.each([
  [
    'the fee adds a year to an expiry that is still to come',
    '2027-01-17',
    '100',
    '2028-01-17',
  ],
  [
    'the fee adds a year from today to an expiry that has passed',
    '2026-11-01',
    '100',
    '2028-01-07',
  ],
  [
    'three times the fee still adds one year',
    '2027-01-17',
    '300',
    '2028-01-17',
  ],
  [
    'a year after 29 February is 28 February',
    '2028-02-29',
    '100',
    '2029-02-28',
  ],
])('%s', async (_rule, expiryBefore, amount, expiryAfter) => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company, { renewalExpiry: expiryBefore });

  const payment = await payRenewal(company, vehicle, { amount });

  expect(payment).toMatchObject({ expiryBefore, expiryAfter });
  expect(await expiryOf(company, vehicle)).toBe(expiryAfter);
});

test("an overdue renewal paid just after the company's midnight counts from the new day", async () => {
  const company = await startCompany({ now: '2028-02-29T21:05:00Z' });

  const payment = await payRenewal(company, await addDueVehicle(company));

  expect(payment.expiryAfter).toBe('2029-03-01');
});

test('amounts under the fee are recorded, and never extend the expiry', async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);

  await payRenewal(company, vehicle, { amount: '99.99' });
  const second = await payRenewal(company, vehicle, { amount: '50' });

  expect(second).toMatchObject({
    amount: '50.00',
    expiryBefore: null,
    expiryAfter: null,
  });
  expect(await expiryOf(company, vehicle)).toBe(vehicle.renewalExpiry);
});

test('two fees paid at the same moment buy a year each', async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);

  await Promise.all([
    payRenewal(company, vehicle),
    payRenewal(company, vehicle),
  ]);

  expect(await expiryOf(company, vehicle)).toBe('2029-01-17');
});

test.each([
  ['100', '2.50'],
  ['40.20', '1.01'],
])(
  'at 2.5%%, a renewal payment of %s credits %s to whoever records it',
  async (amount, commission) => {
    const company = await startCompany();
    const office = await company.addStaff('office', {
      renewalCommissionPct: '2.5',
    });
    const vehicle = await addDueVehicle(company);

    const { id } = await office.save(
      '/payments',
      renewalPaymentFor(vehicle, { amount }),
    );

    expect((await company.everyRow()).commissions).toMatchObject([
      {
        staffId: office.id,
        sourceType: 'payment',
        sourceId: id,
        amount: commission,
      },
    ]);
  },
);

test('one payment settles both a renewal and the invoice that it names', async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);
  const invoice = await addInvoice(company, {
    customerId: vehicle.customerId,
    total: '100',
  });

  const payment = await payRenewal(company, vehicle, { invoiceId: invoice.id });

  expect(payment).toMatchObject({
    expiryAfter: '2028-01-17',
    invoiceBalance: '0.00',
  });
  expect((await company.admin.read('/payments')).items).toHaveLength(1);
});

test("a renewal cannot name another customer's invoice", async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);
  const invoice = await addInvoice(company);

  const reply = await company.admin.post(
    '/payments',
    renewalPaymentFor(vehicle, { invoiceId: invoice.id, customerId: null }),
  );

  expect(reply.body.code).toBe('paymentForOtherCustomer');
});

test.each([
  ['is not active', { renewalExpiry: null }],
  ['has no renewal fee', { renewalFee: '0' }],
])('a vehicle that %s takes no renewal payment', async (reason, given) => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company, given);

  const reply = await company.admin.post(
    '/payments',
    renewalPaymentFor(vehicle, { amount: '100' }),
  );

  expect(reply.status).toBe(409);
  expect(reply.body.message).toContain(`${vehicle.plate} ${reason}`);
});
