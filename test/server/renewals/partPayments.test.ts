import {
  addDueVehicle,
  payRenewal,
  reversePayment,
} from '../../support/billing';
import { addStaffWith } from '../../support/home';
import { expiryChangeFor } from '../../support/renewals';
import { startCompany } from '../../support/server';

async function partAmounts({ admin }, vehicle) {
  const { partPayments } = await admin.read(`/renewals/${vehicle.id}`);
  return partPayments.map(payment => payment.amount);
}

test('a renewal lists its part payments, newest first', async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);

  await payRenewal(company, vehicle, { amount: '30' });
  await payRenewal(company, vehicle, { amount: '70' });

  expect(await partAmounts(company, vehicle)).toEqual(['70.00', '30.00']);
});

test('a reversed part payment no longer counts', async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);
  const payment = await payRenewal(company, vehicle, { amount: '30' });

  await reversePayment(company, payment);

  expect(await partAmounts(company, vehicle)).toEqual([]);
});

test('a payment that buys a year starts the count again', async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);
  await payRenewal(company, vehicle, { amount: '30' });

  await payRenewal(company, vehicle);
  await payRenewal(company, vehicle, { amount: '20' });

  expect(await partAmounts(company, vehicle)).toEqual(['20.00']);
});

test('changing the expiry starts the count again', async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);
  await payRenewal(company, vehicle, { amount: '30' });

  await company.admin.save(
    `/renewals/${vehicle.id}/change-expiry`,
    expiryChangeFor(vehicle),
  );

  expect(await partAmounts(company, vehicle)).toEqual([]);
});

test('reversing a paid year brings back the part payments before it', async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);
  await payRenewal(company, vehicle, { amount: '30' });
  const paidYear = await payRenewal(company, vehicle);

  await reversePayment(company, paidYear);

  expect(await partAmounts(company, vehicle)).toEqual(['30.00']);
});

test('part payments are left out for someone who may not see billing', async () => {
  const company = await startCompany();
  const caller = await addStaffWith(company, ['renewals.work']);
  const vehicle = await addDueVehicle(company);
  await payRenewal(company, vehicle, { amount: '30' });

  expect(await caller.read(`/renewals/${vehicle.id}`)).not.toHaveProperty(
    'partPayments',
  );
});
