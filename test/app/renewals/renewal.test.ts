import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fill, startCompany, tap } from '../../support/app';
import { addDueVehicle, payRenewal } from '../../support/billing';
import { addStaffWith } from '../../support/home';
import { addCustomer } from '../../support/records';
import { openRenewal } from '../../support/renewalPages';

test('a saved follow-up shows in the log and on the vehicle’s row', async () => {
  const company = await startCompany();
  await openRenewal(company, await addDueVehicle(company));

  await tap('Add follow-up');
  await tap('Promised');
  await fill('Note', 'Pays on Sunday');
  await tap('Next date: In 3 days');
  await tap('Save follow-up');

  expect(await screen.findByText(/Pays on Sunday/)).toBeVisible();
  await tap('Back');
  expect(
    await screen.findByText('Promised · Call again on 10 Jan'),
  ).toBeVisible();
});

test('a follow-up asks for its outcome', async () => {
  const company = await startCompany();
  await openRenewal(company, await addDueVehicle(company));
  await tap('Add follow-up');

  await tap('Save follow-up');

  expect(await screen.findByText('This is needed')).toBeVisible();
});

test('the call button dials the customer', async () => {
  const company = await startCompany();
  const { id: customerId } = await addCustomer(company, {
    name: 'Coast Cargo',
    phone: '+254 700 000 118',
  });
  await openRenewal(company, await addDueVehicle(company, { customerId }));
  const openAddress = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await tap('Call Coast Cargo');

  expect(openAddress).toHaveBeenCalledWith('tel:+254700000118');
});

test('a part payment shows what is left of the fee', async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);
  await payRenewal(company, vehicle, { amount: '40' });

  await openRenewal(company, vehicle);

  expect(screen.getByText('Ksh 60.00 left')).toBeVisible();
});

test('once instalments cover the fee, two taps give the year', async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);
  await payRenewal(company, vehicle, { amount: '40' });
  await payRenewal(company, vehicle, { amount: '60' });
  await openRenewal(company, vehicle);

  await tap('Renew to 17 Jan 2028');
  await tap('Change expiry');

  expect(await screen.findByLabelText('Expires: 17 Jan 2028')).toBeVisible();
  expect(screen.queryByText('Part payments')).toBeNull();
});

test('someone who may not record payments is not offered to', async () => {
  const company = await startCompany();
  const caller = await addStaffWith(company, ['renewals.work']);

  await openRenewal(company, await addDueVehicle(company), caller);

  expect(screen.getByText('Add follow-up')).toBeVisible();
  expect(screen.queryByText('Record payment')).toBeNull();
});
