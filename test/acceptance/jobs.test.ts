import { screen } from '@testing-library/react-native';
import { fill, launchApp, launchAs, startCompany, tap } from '../support/app';
import { addDevice, addSim, bookInstall } from '../support/records';

test('1. Unknown company code: the app says so and stays on the same screen', async () => {
  await launchApp(await startCompany());

  await fill('Company code', 'NOBODY');
  await tap('Continue');

  expect(await screen.findByText('Unknown company')).toBeVisible();
  expect(screen.getByLabelText('Company code')).toBeVisible();
});

test('2. Scan a device into a job: the field fills and shows the model', async () => {
  const company = await startCompany();
  await addDevice(company, { imei: '356938035643809', model: 'Concox GT06N' });
  const { technician } = await bookInstall(company);
  const phone = await launchAs(company, technician);
  await tap(/Next job/);

  await tap('Scan the device');
  await phone.show('356938035643809');

  expect(await screen.findByText('Concox GT06N')).toBeVisible();
  expect(screen.getByText('35 693803 564380 9')).toBeVisible();
});

test('3. Scan into the wrong field: an ICCID does not match the device field', async () => {
  const company = await startCompany();
  const { technician } = await bookInstall(company);
  const phone = await launchAs(company, technician);
  await tap(/Next job/);

  await tap('Scan the device');
  await phone.show('89254021000000123456');

  expect(
    await screen.findByText("Code doesn't match this field"),
  ).toBeVisible();
});

test('4. Complete an install: the units are installed, the vehicle is active and the technician is credited', async () => {
  const company = await startCompany();
  const booking = {
    deviceId: (await addDevice(company)).id,
    simId: (await addSim(company)).id,
  };
  const { technician, job } = await bookInstall(company, { booking });
  await launchAs(company, technician);
  await tap(/Next job/);

  await tap('Complete install');
  await screen.findByText('Complete this install?');
  await tap('Complete install');

  expect(await screen.findByText('Install complete')).toBeVisible();
  expect(await technician.read(`/jobs/${job.id}`)).toMatchObject({
    device: { status: 'installed' },
    sim: { status: 'installed' },
    vehicleStatus: 'active',
    commission: '500.00',
  });
});
