import { screen } from '@testing-library/react-native';
import { onTop, startCompany, tap } from '../../support/app';
import { addDueVehicle, payRenewal } from '../../support/billing';
import { chooseFromMenu, openVehicle } from '../../support/customerPages';
import {
  addCustomer,
  addVehicle,
  bookInstall,
  fitTracker,
} from '../../support/records';
import { addVehicleExpiringIn } from '../../support/renewals';

test('a vehicle shows its device and its SIM', async () => {
  const company = await startCompany();
  const { vehicle } = await fitTracker(company);

  await openVehicle(company, vehicle);

  expect(screen.getByText('Teltonika FMB920')).toBeVisible();
  expect(screen.getByText('Safaricom')).toBeVisible();
});

test("a vehicle's history shows its jobs and its renewals", async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company, { plate: 'KDA 733B' });
  await fitTracker(company, { vehicle });
  await payRenewal(company, vehicle);

  await openVehicle(company, vehicle);

  expect(await screen.findByText('Renewed to 17 Jan 2028')).toBeVisible();
  expect(screen.getByText('Tracker fitted to KDA 733B')).toBeVisible();
});

test('an overdue vehicle says how late its renewal is', async () => {
  const company = await startCompany();

  await openVehicle(company, await addVehicleExpiringIn(company, -3));

  expect(screen.getByText('3 days late')).toBeVisible();
});

test('a technician sees the expiry, but neither the fee nor the renewal', async () => {
  const company = await startCompany();
  const technician = await company.addStaff('technician');

  await openVehicle(company, await addDueVehicle(company), technician);

  expect(screen.getByLabelText('Expires: 17 Jan 2027')).toBeVisible();
  expect(screen.queryByText(/Yearly fee|Renewal/)).toBeNull();
});

test.each([
  ['Book install', 'Install', addVehicle],
  [
    'Book removal',
    'Removal',
    async company => (await fitTracker(company)).vehicle,
  ],
])(
  '%s opens the job form for this vehicle',
  async (button, type, makeVehicle) => {
    const company = await startCompany();
    const vehicle = await makeVehicle(company);
    await openVehicle(company, vehicle);

    await tap(button);

    expect(await screen.findByRole('radio', { name: type })).toBeChecked();
    expect(screen.getByLabelText('Vehicle')).toHaveTextContent(vehicle.plate);
  },
);

test('a booked vehicle opens its scheduled job', async () => {
  const company = await startCompany();
  const { vehicle, technician } = await bookInstall(company);
  await openVehicle(company, vehicle, technician);

  await tap('Open JOB-0001');

  expect(await screen.findByText('Complete install')).toBeVisible();
});

test("another technician's booking can be neither opened nor doubled", async () => {
  const company = await startCompany();
  const { vehicle } = await bookInstall(company);

  await openVehicle(company, vehicle, await company.addStaff('technician'));

  expect(
    screen.getByText('JOB-0001 is scheduled for this vehicle'),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: /JOB-0001|Book/ })).toBeNull();
});

test('a sold vehicle is moved to its buyer', async () => {
  const company = await startCompany();
  await addCustomer(company, { name: 'Amani' });
  await openVehicle(company, await addVehicle(company, { plate: 'KDA 733B' }));

  await chooseFromMenu('Move to another customer');
  await tap('Customer');
  await tap(/Amani/);
  await tap('Move vehicle');

  expect(
    await screen.findByText('KDA 733B moved from Rift Valley Dairies to Amani'),
  ).toBeVisible();
  expect(await screen.findByLabelText('Call Amani')).toBeVisible();
});

test('a scheduled job is named before any buyer is chosen', async () => {
  const company = await startCompany();
  const { vehicle } = await bookInstall(company);
  await openVehicle(company, vehicle);

  await chooseFromMenu('Move to another customer');

  expect(onTop().getByText(/has JOB-0001 scheduled/)).toBeVisible();
  expect(onTop().queryByText('Move vehicle')).toBeNull();
});

test('an active vehicle with no recorded tracker is marked removed', async () => {
  const company = await startCompany();
  await openVehicle(company, await addDueVehicle(company));

  await chooseFromMenu('Mark removed');
  await tap('Mark removed');

  expect(await screen.findByText('Removed')).toBeVisible();
});

test('a vehicle with no history is deleted', async () => {
  const company = await startCompany();
  await openVehicle(company, await addVehicle(company));

  await chooseFromMenu('Delete vehicle');
  await tap('Delete vehicle');

  expect(await screen.findByText('No vehicles yet')).toBeVisible();
});

test('a fitted vehicle offers neither Delete nor Mark removed', async () => {
  const company = await startCompany();
  const { vehicle } = await fitTracker(company);
  await openVehicle(company, vehicle);

  await tap('More actions');

  expect(onTop().getByText('Edit vehicle')).toBeVisible();
  expect(onTop().queryByText(/Delete|Mark removed/)).toBeNull();
});
