import { screen } from '@testing-library/react-native';
import { fill, startCompany, tap } from '../../support/app';
import { addDueVehicle } from '../../support/billing';
import {
  chooseFromMenu,
  openCustomer,
  openVehicle,
} from '../../support/customerPages';
import { addClerk } from '../../support/customers';
import { addCustomer, addVehicle } from '../../support/records';

test('a vehicle added with a fee and an expiry opens as active', async () => {
  const company = await startCompany();
  await addCustomer(company);
  const phone = await openCustomer(company);

  await tap('Add vehicle');
  await fill('Number plate', 'kda 733b');
  await fill('Yearly renewal fee', '6 000,5');
  await tap('Current expiry (optional)');
  await phone.pickDate('2027-06-01T12:00:00Z');
  await tap('Save vehicle');

  expect(
    await screen.findByLabelText('Yearly fee: Ksh 6,000.50'),
  ).toBeVisible();
  expect(screen.getByLabelText('Expires: 1 Jun 2027')).toBeVisible();
  expect(screen.getByText('Active')).toBeVisible();
});

test('a plate that is taken names its owner, and the form keeps what was typed', async () => {
  const company = await startCompany();
  await addVehicle(company, { plate: 'KDA 733B' });
  await openCustomer(company);

  await tap(/^Add vehicle/);
  await fill('Number plate', 'kda733b');
  await tap('Save vehicle');

  await screen.findAllByText(
    'KDA 733B is already registered to Rift Valley Dairies',
  );
  expect(screen.getByDisplayValue('kda733b')).toBeVisible();
});

test('clearing the fee takes it away', async () => {
  const company = await startCompany();
  await openVehicle(company, await addDueVehicle(company));

  await chooseFromMenu('Edit vehicle');
  await fill('Yearly renewal fee', '');
  await tap('Save vehicle');

  expect(await screen.findByLabelText('Yearly fee: Not set')).toBeVisible();
});

test('someone who does not work renewals edits a vehicle without its fee', async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);
  await openVehicle(company, vehicle, await addClerk(company));

  await chooseFromMenu('Edit vehicle');
  await fill('Model', 'Probox');
  expect(screen.queryByLabelText('Yearly renewal fee')).toBeNull();
  await tap('Save vehicle');

  expect(await screen.findByText('Toyota Probox')).toBeVisible();
});

test('saving a stale form keeps a fee that was changed meanwhile', async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);
  await openVehicle(company, vehicle);
  await chooseFromMenu('Edit vehicle');
  await fill('Model', 'Probox');
  await company.admin.put(`/vehicles/${vehicle.id}`, {
    ...vehicle,
    renewalFee: '120',
  });

  await tap('Save vehicle');

  await screen.findByText('Toyota Probox');
  expect(screen.getByLabelText('Yearly fee: Ksh 120.00')).toBeVisible();
});
