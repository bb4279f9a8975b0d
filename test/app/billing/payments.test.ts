import { screen } from '@testing-library/react-native';
import { fill, startCompany, tap } from '../../support/app';
import {
  addDueVehicle,
  payRenewal,
  renewalPaymentFor,
  reversePayment,
} from '../../support/billing';
import { openLatestPayment } from './openBilling';

test('a receipt can be printed again, and leaves the commission out', async () => {
  const company = await startCompany();
  const office = await company.addStaff('office', {
    renewalCommissionPct: '7.77',
  });
  await office.save(
    '/payments',
    renewalPaymentFor(await addDueVehicle(company)),
  );
  const phone = await openLatestPayment(company, office);
  await screen.findByText('Ksh 7.77');

  await tap('Print receipt');

  const [{ html }] = phone.printed;
  expect(html).toMatch(/RCT-0001.*100\.00.*17 Jan 2028/s);
  expect(html).not.toContain('7.77');
});

test('the receipt of a reversed payment says so, and promises no year', async () => {
  const company = await startCompany();
  await reversePayment(
    company,
    await payRenewal(company, await addDueVehicle(company)),
  );
  const phone = await openLatestPayment(company);

  await tap('Print receipt');

  const [{ html }] = phone.printed;
  expect(html).toContain('Reversed');
  expect(html).not.toContain('17 Jan 2028');
});

test('an admin sees what will go back, then reverses a payment with a reason', async () => {
  const company = await startCompany();
  await payRenewal(company, await addDueVehicle(company));
  await openLatestPayment(company);
  await tap('More actions');
  await tap(/^Reverse payment/);
  expect(screen.getByText('The expiry goes back to 17 Jan 2027')).toBeVisible();

  await fill('Reason', 'Wrong vehicle');
  await tap('Reverse payment');

  expect(await screen.findByText(/Reversed by Alice Admin/)).toBeVisible();
  expect(screen.getByText('Wrong vehicle')).toBeVisible();
});

test('the office is not offered a reversal', async () => {
  const company = await startCompany();
  await payRenewal(company, await addDueVehicle(company));

  await openLatestPayment(company, await company.addStaff('office'));

  await screen.findByText('Print receipt');
  expect(screen.queryByLabelText('More actions')).toBeNull();
});
