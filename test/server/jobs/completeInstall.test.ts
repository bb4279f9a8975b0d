import { addVehicle, bookInstall } from '../../support/records';
import { startCompany } from '../../support/server';

test('completing an install marks the device and the SIM installed', async () => {
  const { job, technician, units } = await bookInstall(await startCompany());

  const completed = await technician.save(`/jobs/${job.id}/complete`, units);

  expect(completed).toMatchObject({
    status: 'completed',
    device: { status: 'installed' },
    sim: { status: 'installed' },
  });
});

test('completing an install links the units to the vehicle and makes it active', async () => {
  const { job, technician, vehicle, units } = await bookInstall(
    await startCompany(),
  );

  await technician.save(`/jobs/${job.id}/complete`, units);

  expect(await technician.read(`/vehicles/${vehicle.id}`)).toMatchObject({
    status: 'active',
    ...units,
  });
});

test('a fitted SIM names the device that it is in', async () => {
  const { job, technician, device, sim, units } = await bookInstall(
    await startCompany(),
  );

  await technician.save(`/jobs/${job.id}/complete`, units);

  expect(await technician.read(`/sims/${sim.id}`)).toMatchObject({
    deviceId: device.id,
  });
});

test('a first install sets the expiry to 12 months after the company’s day of completion', async () => {
  const company = await startCompany({ now: '2027-01-07T21:30:00Z' });
  const { job, technician, units } = await bookInstall(company);

  const completed = await technician.save(`/jobs/${job.id}/complete`, units);

  expect(completed.renewalExpiry).toBe('2028-01-08');
});

test('an install keeps an existing expiry, so a replacement gives no free year', async () => {
  const company = await startCompany();
  const vehicle = await addVehicle(company, { renewalExpiry: '2027-02-01' });
  const { job, technician, units } = await bookInstall(company, { vehicle });

  const completed = await technician.save(`/jobs/${job.id}/complete`, units);

  expect(completed.renewalExpiry).toBe('2027-02-01');
});

test('the commission goes to the job’s technician, whoever completes it', async () => {
  const company = await startCompany();
  const { job, technician, units } = await bookInstall(company);

  await company.admin.save(`/jobs/${job.id}/complete`, units);

  expect((await company.everyRow()).commissions).toMatchObject([
    {
      staffId: technician.id,
      sourceType: 'job',
      sourceId: job.id,
      amount: '500.00',
    },
  ]);
});

test('the commission is the rate at completion, not at booking', async () => {
  const company = await startCompany();
  const { job, technician, units } = await bookInstall(company);
  await company.db
    .updateTable('staff')
    .set({ installCommission: '650' })
    .where('id', '=', technician.id)
    .execute();

  const completed = await technician.save(`/jobs/${job.id}/complete`, units);

  expect(completed.commission).toBe('650.00');
});

test('a rate of zero still writes the commission row', async () => {
  const company = await startCompany();
  const technician = await company.addStaff('technician', {
    installCommission: '0',
  });
  const { job, units } = await bookInstall(company, { technician });

  await technician.save(`/jobs/${job.id}/complete`, units);

  expect((await company.everyRow()).commissions).toMatchObject([
    { amount: '0.00' },
  ]);
});

test('notes typed on the form are saved by completing it', async () => {
  const { job, technician, units } = await bookInstall(await startCompany());

  const completed = await technician.save(`/jobs/${job.id}/complete`, {
    ...units,
    notes: 'Behind the glove box',
  });

  expect(completed.notes).toBe('Behind the glove box');
});
