import { screen } from '@testing-library/react-native';
import { fill, onTop, startCompany, tap } from '../../support/app';
import { addDueVehicle, payRenewal } from '../../support/billing';
import { openRenewal } from '../../support/renewalPages';

async function enterExpiry(phone, day) {
  await tap(/Change expiry/);
  await tap('New expiry');
  await phone.pickDate(`${day}T12:00:00Z`);
  await fill('Reason', 'Entered wrongly');
}

/** Leaves 1 February 2027 in the sheet, unsaved. */
async function enterExpiryWhileYearIsPaid() {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);
  const phone = await openRenewal(company, vehicle);
  await enterExpiry(phone, '2027-02-01');
  await payRenewal(company, vehicle);
  return phone;
}

test('Change expiry moves the date', async () => {
  const company = await startCompany();
  const phone = await openRenewal(company, await addDueVehicle(company));
  await enterExpiry(phone, '2028-02-29');

  await tap('Change expiry');

  expect(await screen.findByLabelText('Expires: 29 Feb 2028')).toBeVisible();
});

test('Change expiry does not erase a year that was paid meanwhile', async () => {
  await enterExpiryWhileYearIsPaid();

  await tap('Change expiry');

  expect(await screen.findByText(/just changed to 17 Jan 2028/)).toBeVisible();
});

test('a paid year is safe even when the page refreshes under the sheet', async () => {
  const phone = await enterExpiryWhileYearIsPaid();
  await phone.setOnline(false);
  await phone.setOnline(true);
  await onTop().findByText('17 Jan 2028');

  await tap('Change expiry');

  expect(await screen.findByText(/just changed to 17 Jan 2028/)).toBeVisible();
});

test('someone who was told of the newer date can still change it', async () => {
  await enterExpiryWhileYearIsPaid();
  await tap('Change expiry');
  await onTop().findByText('17 Jan 2028');

  await tap('Change expiry');

  expect(await screen.findByLabelText('Expires: 1 Feb 2027')).toBeVisible();
});
