import { attempt, BOTH_GOOD, changeStatus, refusal } from '../../support/jobs';
import {
  addDevice,
  addVehicle,
  bookInstall,
  bookRemoval,
  fitTracker,
} from '../../support/records';
import { startCompany } from '../../support/server';

function complete(company, { technician, job }, body) {
  return attempt(company, technician, `/jobs/${job.id}/complete`, body);
}

test('an install with no device is refused', async () => {
  const company = await startCompany();
  const install = await bookInstall(company);

  expect(
    await complete(company, install, { simId: install.sim.id }),
  ).toMatchObject(refusal(422, 'Scan or type the device'));
});

test('an install with no SIM is refused', async () => {
  const company = await startCompany();
  const install = await bookInstall(company);

  expect(
    await complete(company, install, { deviceId: install.device.id }),
  ).toMatchObject(refusal(422, 'Scan or type the SIM'));
});

test('a SIM cannot be fitted as the device', async () => {
  const company = await startCompany();
  const install = await bookInstall(company);

  expect(
    await complete(company, install, {
      ...install.units,
      deviceId: install.sim.id,
    }),
  ).toMatchObject(refusal(409, 'Clear it and scan again'));
});

test('a device in another vehicle is refused, naming the vehicle and who fitted it', async () => {
  const company = await startCompany();
  const { device } = await fitTracker(company, {
    vehicle: await addVehicle(company, { plate: 'KDA 733B' }),
    technician: await company.addStaff('technician', { name: 'Joy Akinyi' }),
  });
  const install = await bookInstall(company, { device });

  expect(await complete(company, install, install.units)).toMatchObject(
    refusal(409, 'This device is fitted to KDA 733B, by Joy Akinyi'),
  );
});

test.each([
  ['device', 'faulty', 'This device is marked faulty'],
  ['device', 'returned', 'This device was returned'],
  ['device', 'lost', 'This device is marked lost'],
  ['sim', 'faulty', 'This SIM is marked faulty'],
  ['sim', 'suspended', 'This SIM is suspended'],
])('a %s that is %s cannot be fitted', async (kind, status, message) => {
  const company = await startCompany();
  const install = await bookInstall(company);
  await changeStatus(company, install[kind], status);

  expect(await complete(company, install, install.units)).toMatchObject(
    refusal(409, message),
  );
});

test('a completed job cannot be completed again, and says who did it', async () => {
  const company = await startCompany();
  const install = await fitTracker(company);

  expect(await complete(company, install, install.units)).toMatchObject(
    refusal(409, 'JOB-0001 was already completed by Tom Technician'),
  );
});

test('a cancelled job cannot be completed', async () => {
  const company = await startCompany();
  const install = await bookInstall(company);
  await company.admin.save(`/jobs/${install.job.id}/cancel`, {
    reason: 'Sold',
  });

  expect(await complete(company, install, install.units)).toMatchObject(
    refusal(409, 'JOB-0001 was cancelled by Alice Admin'),
  );
});

test('a job whose technician has been deactivated cannot be completed', async () => {
  const company = await startCompany();
  const { job, technician, units } = await bookInstall(company);
  await company.db
    .updateTable('staff')
    .set({ active: false })
    .where('id', '=', technician.id)
    .execute();

  expect(
    await complete(company, { job, technician: company.admin }, units),
  ).toMatchObject(refusal(409, 'Tom Technician is no longer active'));
});

test('another technician’s job cannot be found, let alone completed', async () => {
  const company = await startCompany();
  const { job, units } = await bookInstall(company);
  const technician = await company.addStaff('technician');

  expect(await complete(company, { job, technician }, units)).toMatchObject(
    refusal(404, 'does not exist'),
  );
});

test('a technician cannot complete a job in someone else’s name', async () => {
  const company = await startCompany();
  const install = await bookInstall(company);

  expect(
    await complete(company, install, {
      ...install.units,
      technicianId: company.admin.id,
    }),
  ).toMatchObject(refusal(403, 'Not allowed'));
});

test('an install is refused if the vehicle has gained a tracker since it was booked', async () => {
  const company = await startCompany();
  const install = await bookInstall(company);
  const other = await addDevice(company);
  await company.db
    .updateTable('units')
    .set({ status: 'installed', vehicleId: install.vehicle.id })
    .where('id', '=', other.id)
    .execute();

  expect(await complete(company, install, install.units)).toMatchObject(
    refusal(409, 'already has a tracker'),
  );
});

test('a removal is refused if the vehicle has lost its tracker since it was booked', async () => {
  const company = await startCompany();
  const removal = await bookRemoval(company);
  await company.db
    .updateTable('units')
    .set({ status: 'lost', vehicleId: null })
    .execute();

  expect(await complete(company, removal, BOTH_GOOD)).toMatchObject(
    refusal(409, 'has no tracker to remove'),
  );
});

test('a removal that does not say how each part came out is refused', async () => {
  const company = await startCompany();
  const removal = await bookRemoval(company);

  expect(
    await complete(company, removal, { deviceOutcome: 'good' }),
  ).toMatchObject(refusal(422, 'simOutcome: This is needed'));
});

test('notes past the limit are refused, naming the field and the limit', async () => {
  const company = await startCompany();
  const install = await bookInstall(company);

  expect(
    await complete(company, install, {
      ...install.units,
      notes: 'x'.repeat(2001),
    }),
  ).toMatchObject(refusal(422, 'notes: Use at most 2,000 characters'));
});
