import {
  addDevice,
  bookingFor,
  bookInstall,
  fitTracker,
} from '../../support/records';
import { startCompany } from '../../support/server';

test('editing a job keeps its own hold', async () => {
  const company = await startCompany();
  const held = { deviceId: (await addDevice(company)).id };
  const { job, vehicle } = await bookInstall(company, { booking: held });

  const { body } = await company.admin.put(
    `/jobs/${job.id}`,
    bookingFor(vehicle, company.admin, held),
  );

  expect(body).toMatchObject({ ...held, technicianId: company.admin.id });
});

test('a completed job cannot be edited', async () => {
  const company = await startCompany();
  const { job, vehicle, technician } = await fitTracker(company);

  const reply = await company.admin.put(
    `/jobs/${job.id}`,
    bookingFor(vehicle, technician),
  );

  expect(reply).toMatchObject({ status: 409, body: { code: 'jobCompleted' } });
});

test('an edit leaves alone what it does not name', async () => {
  const company = await startCompany();
  const booking = {
    deviceId: (await addDevice(company)).id,
    notes: 'Use gate 4',
  };
  const { job } = await bookInstall(company, { booking });
  const scheduledAt = '2027-01-09T08:00:00.000Z';

  const { body } = await company.admin.put(`/jobs/${job.id}`, { scheduledAt });

  expect(body).toMatchObject({ ...booking, scheduledAt });
});

test('an edit that clears the device releases it', async () => {
  const company = await startCompany();
  const device = await addDevice(company);
  const { job } = await bookInstall(company, {
    booking: { deviceId: device.id },
  });

  await company.admin.put(`/jobs/${job.id}`, { deviceId: null });

  expect((await company.admin.read(`/devices/${device.id}`)).heldBy).toBeNull();
});
