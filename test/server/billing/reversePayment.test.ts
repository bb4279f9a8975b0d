import {
  addDueVehicle,
  addInvoice,
  payInvoice,
  payRenewal,
  renewalPaymentFor,
  reversePayment,
} from '../../support/billing';
import { startCompany } from '../../support/server';

function tryToReverse({ admin }, payment) {
  return admin.post(`/payments/${payment.id}/reverse`, { reason: 'Mistake' });
}

async function startWithRenewal() {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company, { plate: 'KCU 660P' });
  const office = await company.addStaff('office', {
    renewalCommissionPct: '5',
  });
  const payment = await office.save('/payments', renewalPaymentFor(vehicle));
  const expiry = async () =>
    (await company.admin.read(`/vehicles/${vehicle.id}`)).renewalExpiry;
  return { company, vehicle, office, payment, expiry };
}

test('a reversed payment stays on record, and its invoice is owed again', async () => {
  const company = await startCompany();
  const invoice = await addInvoice(company);

  const reversed = await reversePayment(
    company,
    await payInvoice(company, invoice),
  );

  expect(reversed).toMatchObject({
    amount: '250.00',
    reversedByName: 'Alice Admin',
    reverseReason: 'The cheque bounced',
  });
  expect(await company.admin.read(`/invoices/${invoice.id}`)).toMatchObject({
    status: 'open',
    balance: '250.00',
  });
});

test('a reversal takes back the year that the payment bought', async () => {
  const { company, payment, expiry } = await startWithRenewal();

  await reversePayment(company, payment);

  expect(await expiry()).toBe('2027-01-17');
});

test('a reversal takes the commission back from whoever earned it', async () => {
  const { company, payment, office } = await startWithRenewal();

  await reversePayment(company, payment);

  expect((await company.everyRow()).commissions).toContainEqual(
    expect.objectContaining({ staffId: office.id, amount: '-5.00' }),
  );
});

test('reversing a part payment leaves the expiry alone', async () => {
  const { company, vehicle, expiry } = await startWithRenewal();
  const part = await payRenewal(company, vehicle, { amount: '40' });

  await reversePayment(company, part);

  expect(await expiry()).toBe('2028-01-17');
});

test('of two reversals that race, only one takes the money back', async () => {
  const company = await startCompany();
  const invoice = await addInvoice(company);
  await payInvoice(company, invoice, { amount: '100' });
  const payment = await payInvoice(company, invoice, { amount: '100' });

  const replies = await Promise.all([
    tryToReverse(company, payment),
    tryToReverse(company, payment),
  ]);

  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  expect((await company.admin.read(`/invoices/${invoice.id}`)).paid).toBe(
    '100.00',
  );
});

test('a reversal after a later renewal is refused, and names that payment', async () => {
  const { company, vehicle, payment } = await startWithRenewal();
  await payRenewal(company, vehicle);
  const before = await company.everyRow();

  const reply = await tryToReverse(company, payment);

  expect(reply.status).toBe(409);
  expect(reply.body.message).toBe(
    'Payment RCT-0002 of 7 Jan 2027 has since renewed KCU 660P to 17 Jan 2029. Reverse that one first.',
  );
  expect(await company.everyRow()).toEqual(before);
});

test('a reversal after a change by hand is refused, and names that change', async () => {
  const { company, vehicle, payment, office } = await startWithRenewal();
  await office.save(`/renewals/${vehicle.id}/change-expiry`, {
    expiryBefore: '2028-01-17',
    expiryAfter: '2028-03-01',
    reason: 'Goodwill',
  });

  const reply = await tryToReverse(company, payment);

  expect(reply.body.message).toBe(
    'Olive Office changed the expiry of KCU 660P to 1 Mar 2028 on 7 Jan 2027. Change it back first.',
  );
});

test('two renewals can be reversed, the later one first', async () => {
  const { company, vehicle, payment, expiry } = await startWithRenewal();

  await reversePayment(company, await payRenewal(company, vehicle));
  await reversePayment(company, payment);

  expect(await expiry()).toBe('2027-01-17');
});
