import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  fill,
  launchAs,
  onTop,
  restartApp,
  startCompany,
  tap,
} from '../../support/app';
import {
  addCustomer,
  addDevice,
  addSim,
  addVehicle,
  bookInstall,
  fitTracker,
} from '../../support/records';
import { openInstall, scanDevice } from './openJob';

async function openAsOffice(company, button: string | RegExp) {
  const phone = await launchAs(company, await company.addStaff('office'));
  await tap(/^Jobs$/);
  await tap(button);
  return phone;
}

async function heldUnits(company) {
  return {
    deviceId: (await addDevice(company)).id,
    simId: (await addSim(company)).id,
  };
}

test('the office books an install by picking a plate and a technician', async () => {
  const company = await startCompany();
  const vehicle = await addVehicle(company, { plate: 'KDG 482M' });
  const technician = await company.addStaff('technician');
  await openAsOffice(company, 'New job');

  await tap('Vehicle');
  await tap(/KDG 482M/);
  await tap('Technician');
  await tap(/Tom Technician/);
  await tap('Book job');

  await screen.findByText('JOB-0001 booked');
  expect((await technician.read('/jobs')).items).toMatchObject([
    { vehicleId: vehicle.id, customerId: vehicle.customerId },
  ]);
});

test('booking with nothing chosen marks each missing field', async () => {
  await openAsOffice(await startCompany(), 'New job');

  await tap('Book job');

  expect(await screen.findAllByText('This is needed')).toHaveLength(3);
});

test('picking a vehicle that has a tracker offers to book the removal', async () => {
  const company = await startCompany();
  await fitTracker(company, {
    vehicle: await addVehicle(company, { plate: 'KDA 733B' }),
  });
  await openAsOffice(company, 'New job');
  await tap('Vehicle');
  await tap(/KDA 733B/);

  await tap('Book the removal');

  expect(screen.getByRole('radio', { name: 'Removal' })).toBeChecked();
});

test('the technician picker shows each one’s load that day', async () => {
  const company = await startCompany();
  await bookInstall(company);
  await openAsOffice(company, 'New job');

  await tap('Technician');

  expect(await screen.findByText('Today: 1 job')).toBeVisible();
});

test('the office can move a job to another time and technician', async () => {
  const company = await startCompany();
  const { job } = await bookInstall(company);
  const joy = await company.addStaff('technician', { name: 'Joy Akinyi' });
  const phone = await openAsOffice(company, /Rift Valley Dairies/);

  await tap('Date');
  await phone.pickDate('2027-01-09T11:00:00Z');
  await tap('Technician');
  await tap(/Joy Akinyi/);
  await tap('Save');

  await screen.findByText('JOB-0001 saved');
  expect(await joy.read(`/jobs/${job.id}`)).toMatchObject({
    scheduledAt: '2027-01-09T11:00:00.000Z',
  });
});

test('the office records a tracker as already fitted, with its real expiry', async () => {
  const company = await startCompany();
  const { job } = await bookInstall(company, {
    booking: await heldUnits(company),
  });
  const phone = await openAsOffice(company, /Rift Valley Dairies/);

  await tap('Already fitted');
  await tap('Renewal date');
  await phone.pickDate('2027-03-15T12:00:00Z');
  await tap('Complete install');
  await tap('Complete install');

  await screen.findByText('Install complete');
  expect(await company.admin.read(`/jobs/${job.id}`)).toMatchObject({
    alreadyFitted: true,
    renewalExpiry: '2027-03-15',
  });
});

test('a cancelled job shows its reason', async () => {
  await openInstall(await startCompany());

  await tap('More actions');
  await tap(/Cancel job/);
  await fill('Reason', 'The vehicle is away');
  await tap('Cancel job');

  await screen.findByText(/Cancelled by Tom Technician/);
  expect(screen.getByText('The vehicle is away')).toBeVisible();
});

test('completing with no units asks for them at their fields', async () => {
  await openInstall(await startCompany());

  await tap('Complete install');

  expect(
    screen.getByText('Scan or type the device to complete this install'),
  ).toBeVisible();
});

test('the confirm sheet says that another job will lose its hold', async () => {
  const company = await startCompany();
  const device = await addDevice(company);
  await bookInstall(company, { booking: { deviceId: device.id } });
  const { phone } = await openInstall(company, {
    booking: { simId: (await addSim(company)).id },
  });
  await scanDevice(phone, device.imei);

  await tap('Complete install');

  expect(
    onTop().getByText('Completing this install takes it from that job.'),
  ).toBeVisible();
});

test('a job’s draft survives a restart', async () => {
  const company = await startCompany();
  const { phone, device } = await openInstall(company);
  await scanDevice(phone, device.imei);
  await fill('Notes', 'Behind the glove box');

  await restartApp(company, phone);
  await tap(/Next job/);

  expect(await screen.findByDisplayValue('Behind the glove box')).toBeVisible();
  expect(screen.getByText('Teltonika FMB920')).toBeVisible();
});

test('leaving a job with typed work asks first', async () => {
  await openInstall(await startCompany());
  await fill('Notes', 'Behind the glove box');

  await tap('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('the call button dials the customer', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const company = await startCompany();
  const customer = await addCustomer(company, {
    name: 'Coast Cargo',
    phone: '+254 700-000 118',
  });
  await openInstall(company, {
    vehicle: await addVehicle(company, { customerId: customer.id }),
  });

  await tap('Call Coast Cargo');

  expect(openURL).toHaveBeenCalledWith('tel:+254700000118');
});
