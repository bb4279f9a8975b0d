import { attempt, changeStatus, refusal } from '../../support/jobs';
import {
  addCustomer,
  addDevice,
  addVehicle,
  bookingFor,
  bookInstall,
  fitTracker,
} from '../../support/records';
import { startCompany } from '../../support/server';

function book(company, booking) {
  return attempt(company, company.admin, '/jobs', booking);
}

test('jobs are numbered in the order of booking', async () => {
  const company = await startCompany();

  const first = await bookInstall(company);
  const second = await bookInstall(company);

  expect([first.job.number, second.job.number]).toEqual([
    'JOB-0001',
    'JOB-0002',
  ]);
});

test('a technician can book a job for themselves', async () => {
  const company = await startCompany();
  const technician = await company.addStaff('technician');

  const reply = await technician.post(
    '/jobs',
    bookingFor(await addVehicle(company), technician),
  );

  expect(reply).toMatchObject({
    status: 201,
    body: { status: 'scheduled', deviceId: null, simId: null },
  });
});

test('a technician cannot book a job for someone else', async () => {
  const company = await startCompany();
  const technician = await company.addStaff('technician');
  const booking = bookingFor(await addVehicle(company), company.admin);

  expect(await attempt(company, technician, '/jobs', booking)).toMatchObject(
    refusal(403, 'Not allowed'),
  );
});

test('a job cannot be given to someone who does not work on jobs', async () => {
  const company = await startCompany();
  const booking = bookingFor(
    await addVehicle(company),
    await company.addStaff('storekeeper'),
  );

  expect(await book(company, booking)).toMatchObject(
    refusal(409, 'Sam Storekeeper cannot be given jobs'),
  );
});

test('a vehicle has one scheduled job at most', async () => {
  const company = await startCompany();
  const { vehicle, technician } = await bookInstall(company);

  expect(await book(company, bookingFor(vehicle, technician))).toMatchObject(
    refusal(409, 'already has JOB-0001 scheduled'),
  );
});

test('an install cannot be booked on a vehicle that has a tracker', async () => {
  const company = await startCompany();
  const { vehicle, technician } = await fitTracker(company);

  expect(await book(company, bookingFor(vehicle, technician))).toMatchObject(
    refusal(409, 'already has a tracker'),
  );
});

test('a removal cannot be booked on a vehicle that has none', async () => {
  const company = await startCompany();
  const booking = bookingFor(await addVehicle(company), company.admin, {
    type: 'removal',
  });

  expect(await book(company, booking)).toMatchObject(
    refusal(409, 'has no tracker to remove'),
  );
});

test('a job cannot pair a vehicle with a customer who does not own it', async () => {
  const company = await startCompany();
  const booking = bookingFor(await addVehicle(company), company.admin, {
    customerId: (await addCustomer(company)).id,
  });

  expect(await book(company, booking)).toMatchObject(
    refusal(409, 'belongs to another customer'),
  );
});

test('an install cannot be booked for a deleted customer', async () => {
  const company = await startCompany();
  const vehicle = await addVehicle(company);
  await company.admin.delete(`/customers/${vehicle.customerId}`);

  expect(await book(company, bookingFor(vehicle, company.admin))).toMatchObject(
    refusal(409, 'has been deleted'),
  );
});

test('a removal can be booked for a deleted customer', async () => {
  const company = await startCompany();
  const { vehicle, technician } = await fitTracker(company);
  await company.admin.delete(`/customers/${vehicle.customerId}`);

  expect(
    await book(company, bookingFor(vehicle, technician, { type: 'removal' })),
  ).toMatchObject({ type: 'removal' });
});

test('a second booking of a held unit is refused, naming the first job', async () => {
  const company = await startCompany();
  const held = { deviceId: (await addDevice(company)).id };
  await bookInstall(company, { booking: held });

  expect(
    await book(
      company,
      bookingFor(await addVehicle(company), company.admin, held),
    ),
  ).toMatchObject(refusal(409, 'This device is held for JOB-0001'));
});

test('a faulty unit cannot be booked', async () => {
  const company = await startCompany();
  const device = await changeStatus(
    company,
    await addDevice(company),
    'faulty',
  );
  const booking = bookingFor(await addVehicle(company), company.admin, {
    deviceId: device.id,
  });

  expect(await book(company, booking)).toMatchObject(
    refusal(409, 'This device is marked faulty'),
  );
});

test('cancelling a job releases its holds', async () => {
  const company = await startCompany();
  const device = await addDevice(company);
  const { job } = await bookInstall(company, {
    booking: { deviceId: device.id },
  });

  await company.admin.save(`/jobs/${job.id}/cancel`, {
    reason: 'The vehicle was sold',
  });

  expect((await company.admin.read(`/devices/${device.id}`)).heldBy).toBeNull();
});

test('cancelling needs a reason', async () => {
  const company = await startCompany();
  const { job } = await bookInstall(company);

  expect(
    await attempt(company, company.admin, `/jobs/${job.id}/cancel`, {
      reason: '  ',
    }),
  ).toMatchObject(refusal(422, 'reason: This is needed'));
});

test('the unit in the technician’s hand wins, and the other job loses its hold', async () => {
  const company = await startCompany();
  const device = await addDevice(company);
  const other = await bookInstall(company, {
    booking: { deviceId: device.id },
  });

  await fitTracker(company, { device });

  expect(await company.admin.read(`/jobs/${other.job.id}`)).toMatchObject({
    status: 'scheduled',
    deviceId: null,
  });
});
