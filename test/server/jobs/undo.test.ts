import { attempt, BOTH_GOOD, changeStatus, refusal } from '../../support/jobs';
import {
  addCustomer,
  addVehicle,
  bookInstall,
  bookRemoval,
  fitTracker,
} from '../../support/records';
import { startCompany } from '../../support/server';

function undo(company, job, person = company.admin) {
  return attempt(company, person, `/jobs/${job.id}/undo`, {
    reason: 'Wrong vehicle',
  });
}

async function removeTracker(company, outcomes = BOTH_GOOD) {
  const removal = await bookRemoval(company);
  await removal.technician.save(`/jobs/${removal.job.id}/complete`, outcomes);
  return removal;
}

test('undoing an install puts the units and the vehicle back, and cancels the job', async () => {
  const company = await startCompany();
  const { job } = await fitTracker(company);

  expect(await undo(company, job)).toMatchObject({
    status: 'cancelled',
    device: { status: 'in_stock', vehicleId: null },
    sim: { status: 'in_stock', vehicleId: null },
    vehicleStatus: 'pending',
    renewalExpiry: null,
  });
});

test('undoing adds the opposite movement and leaves the first as it was', async () => {
  const company = await startCompany();
  const { job, device } = await fitTracker(company);

  await undo(company, job);

  const movements = await company.db
    .selectFrom('movements')
    .selectAll()
    .where('unitId', '=', device.id)
    .orderBy('position')
    .execute();
  expect(movements).toMatchObject([
    { toStatus: 'in_stock' },
    { fromStatus: 'in_stock', toStatus: 'installed' },
    { fromStatus: 'installed', toStatus: 'in_stock', note: 'Wrong vehicle' },
  ]);
});

test('undoing takes the commission back with a negative row dated today', async () => {
  const company = await startCompany();
  const { job, technician } = await fitTracker(company);
  await company.setTime('2027-02-02T09:00:00Z');

  await undo(company, job);

  expect((await technician.read('/commissions')).items).toMatchObject([
    { amount: '-500.00', createdAt: expect.stringContaining('2027-02-02') },
    { amount: '500.00', createdAt: expect.stringContaining('2027-01-07') },
  ]);
});

test('undoing keeps an expiry that the vehicle had before the job', async () => {
  const company = await startCompany();
  const vehicle = await addVehicle(company, { renewalExpiry: '2027-05-01' });
  const { job } = await fitTracker(company, { vehicle });

  expect(await undo(company, job)).toMatchObject({
    vehicleStatus: 'active',
    renewalExpiry: '2027-05-01',
  });
});

test('undoing keeps an expiry that has changed since the job set it', async () => {
  const company = await startCompany();
  const { job } = await fitTracker(company);
  await company.db
    .updateTable('vehicles')
    .set({ renewalExpiry: '2029-01-07' })
    .execute();

  expect(await undo(company, job)).toMatchObject({
    renewalExpiry: '2029-01-07',
  });
});

test('undoing a removal puts the units back in the vehicle', async () => {
  const company = await startCompany();
  const { job, vehicle } = await removeTracker(company, {
    deviceOutcome: 'faulty',
    simOutcome: 'lost',
  });

  const fitted = { status: 'installed', vehicleId: vehicle.id };
  expect(await undo(company, job)).toMatchObject({
    device: fitted,
    sim: fitted,
    vehicleStatus: 'active',
  });
});

test('undoing a removal takes its device back from a job that had booked it', async () => {
  const company = await startCompany();
  const { job, device } = await removeTracker(company);
  const other = await bookInstall(company, {
    booking: { deviceId: device.id },
  });

  await undo(company, job);

  expect(
    (await company.admin.read(`/jobs/${other.job.id}`)).deviceId,
  ).toBeNull();
});

test('a later job that was cancelled does not stop an undo', async () => {
  const company = await startCompany();
  const { job, install } = await bookRemoval(company);
  await company.admin.save(`/jobs/${job.id}/cancel`, {
    reason: 'Booked by mistake',
  });

  expect(await undo(company, install)).toMatchObject({ status: 'cancelled' });
});

test('undo is refused while the vehicle has a later job', async () => {
  const company = await startCompany();
  const { install } = await bookRemoval(company);

  expect(await undo(company, install)).toMatchObject(
    refusal(409, 'has a later job, JOB-0002'),
  );
});

test('undo is refused once a removed device is in another vehicle', async () => {
  const company = await startCompany();
  const { job, device } = await removeTracker(company);
  await fitTracker(company, {
    device,
    vehicle: await addVehicle(company, { plate: 'KDA 733B' }),
  });

  expect(await undo(company, job)).toMatchObject(
    refusal(409, 'This device is fitted to KDA 733B'),
  );
});

test('undo is refused once the fitted SIM has been suspended', async () => {
  const company = await startCompany();
  const { job, sim } = await fitTracker(company);
  await changeStatus(company, sim, 'suspended');

  expect(await undo(company, job)).toMatchObject(
    refusal(409, 'This SIM is suspended'),
  );
});

test('undo is refused once the vehicle has been sold', async () => {
  const company = await startCompany();
  const { job } = await fitTracker(company);
  const buyer = await addCustomer(company);
  await company.db
    .updateTable('vehicles')
    .set({ customerId: buyer.id })
    .execute();

  expect(await undo(company, job)).toMatchObject(
    refusal(409, 'belongs to another customer'),
  );
});

test('a job cannot be undone twice', async () => {
  const company = await startCompany();
  const { job } = await fitTracker(company);
  await undo(company, job);

  expect(await undo(company, job)).toMatchObject(
    refusal(409, 'nothing to undo'),
  );
});

test('only an admin can undo', async () => {
  const company = await startCompany();
  const { job } = await fitTracker(company);

  expect(
    await undo(company, job, await company.addStaff('office')),
  ).toMatchObject(refusal(403, 'Not allowed'));
});
