import { screen } from '@testing-library/react-native';
import { fill, startCompany, tap } from '../../support/app';
import { addDevice, bookInstall, fitTracker } from '../../support/records';
import { IMEI, OTHER_IMEI } from '../../support/stock';
import { openStock } from './openStock';

async function openDevice(company, role = 'storekeeper') {
  await openStock(company, role);
  await tap(/35 693803 564380 9/);
}

async function companyWithDevice() {
  const company = await startCompany();
  return { company, device: await addDevice(company, { imei: IMEI }) };
}

test('marking a device faulty adds the note to its movements', async () => {
  const { company } = await companyWithDevice();
  await openDevice(company);

  await tap('Mark faulty');
  await fill('Note', 'No GPS fix');
  await tap('Mark faulty');

  expect(await screen.findByText('Back to stock')).toBeVisible();
  expect(await screen.findByText('No GPS fix')).toBeVisible();
});

test('before a held device leaves the shelf, the sheet names the job that loses it', async () => {
  const { company, device } = await companyWithDevice();
  const { job } = await bookInstall(company, {
    booking: { deviceId: device.id },
  });
  await openDevice(company);

  await tap('Mark returned');

  expect(
    screen.getByText(`${job.number} will lose it, and will need another`),
  ).toBeVisible();
});

test('a movement opens its job', async () => {
  const { company, device } = await companyWithDevice();
  const { job, vehicle } = await fitTracker(company, { device });
  await openDevice(company, 'admin');

  await tap(new RegExp(`Fitted to ${vehicle.plate}`));

  expect(await screen.findByText(job.customerName)).toBeVisible();
});

test('correcting the IMEI of a fitted device shows the old one in its movements', async () => {
  const { company, device } = await companyWithDevice();
  await fitTracker(company, { device });
  await openDevice(company);

  await tap('Edit');
  await fill('IMEI', OTHER_IMEI);
  await fill('Reason', 'Mistyped');
  await tap('Save');

  expect(
    await screen.findByText('Corrected from 35 693803 564380 9'),
  ).toBeVisible();
});

test('deleting a device returns to a list without it', async () => {
  const { company } = await companyWithDevice();
  await openDevice(company);

  await tap('More actions');
  await tap(/Delete/);
  await tap('Delete');

  expect(await screen.findByText('No devices yet')).toBeVisible();
});

test('a technician sees a unit but no way to change it', async () => {
  const { company } = await companyWithDevice();

  await openDevice(company, 'technician');

  expect(await screen.findByText('Movements')).toBeVisible();
  expect(
    screen.queryByRole('button', { name: /Edit|Mark|More actions/ }),
  ).toBeNull();
});

test('a device that a job names can be marked returned, but not deleted', async () => {
  const { company, device } = await companyWithDevice();
  await bookInstall(company, { device, booking: { deviceId: device.id } });
  await openDevice(company);
  await screen.findByRole('button', { name: 'Mark returned' });

  await tap('More actions');

  await screen.findByText('Mark lost');
  expect(screen.queryByText('Delete')).toBeNull();
});
