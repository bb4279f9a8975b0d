import { screen } from '@testing-library/react-native';
import { launchAs, startCompany, tap } from '../../support/app';
import { addCustomer, bookRemoval } from '../../support/records';
import { GROUPED_IMEI, IMEI, scanDevice } from './openJob';

async function openRemoval() {
  const company = await startCompany();
  const removal = await bookRemoval(company);
  const phone = await launchAs(company, removal.technician);
  await tap(/Next job/);
  return { ...removal, company, phone };
}

async function completeRemoval() {
  await tap('Complete removal');
  await tap('Complete removal');
  await screen.findByText('Removal complete');
}

test('a device marked faulty comes out faulty, while the SIM goes back into stock', async () => {
  const { job, technician } = await openRemoval();

  await tap('Device: Faulty');
  await completeRemoval();

  expect(await technician.read(`/jobs/${job.id}`)).toMatchObject({
    device: { status: 'faulty' },
    sim: { status: 'in_stock' },
  });
});

test('scanning the recorded device confirms it', async () => {
  const { phone, device } = await openRemoval();

  await scanDevice(phone, device.imei);

  expect(await screen.findByText('Scan matches')).toBeVisible();
});

test('going on with another device marks the recorded one not recovered, and notes the scanned one', async () => {
  const { phone, job, technician } = await openRemoval();

  await scanDevice(phone, IMEI);
  await tap('Go on with this one');
  await completeRemoval();

  expect(await technician.read(`/jobs/${job.id}`)).toMatchObject({
    device: { status: 'lost' },
    notes: expect.stringContaining(GROUPED_IMEI),
  });
});

test('the recorded device is recovered after all once it is scanned', async () => {
  const { phone, device } = await openRemoval();
  await scanDevice(phone, IMEI);
  await tap('Go on with this one');

  await scanDevice(phone, device.imei);

  expect(
    await screen.findByRole('radio', { name: 'Device: Good' }),
  ).toBeChecked();
});

test('a part marked faulty is still marked after saving and reopening the job', async () => {
  await openRemoval();
  await tap('Device: Faulty');

  await tap('Save');
  await tap(/Next job/);

  expect(
    await screen.findByRole('radio', { name: 'Device: Faulty' }),
  ).toBeChecked();
});

test('Fit a replacement books an install for the same vehicle', async () => {
  const { vehicle, technician } = await openRemoval();
  await completeRemoval();

  await tap('Fit a replacement');
  await tap('Book job');

  await screen.findByText('JOB-0003 booked');
  expect((await technician.read('/jobs?status=scheduled')).items).toMatchObject(
    [{ type: 'install', vehicleId: vehicle.id }],
  );
});

test('a replacement for a deleted customer says whom to ask, before it is booked', async () => {
  const { company, vehicle } = await openRemoval();
  await completeRemoval();
  await company.admin.delete(`/customers/${vehicle.customerId}`);

  await tap('Fit a replacement');

  await screen.findByText(/Rift Valley Dairies has been deleted/);
  expect(screen.getByText('Ask the office to sort this out.')).toBeVisible();
});

test('a replacement in a vehicle that has been sold can be booked for the buyer', async () => {
  const { company, vehicle } = await openRemoval();
  await completeRemoval();
  const buyer = await addCustomer(company, { name: 'Coast Cargo' });
  await company.admin.save(`/vehicles/${vehicle.id}/move`, {
    customerId: buyer.id,
  });
  await tap('Fit a replacement');

  await tap('Book it for Coast Cargo');
  await tap('Book job');

  expect(await screen.findByText('JOB-0003 booked')).toBeVisible();
});
