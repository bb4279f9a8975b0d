import {
  addDevice,
  addSim,
  bookInstall,
  bookRemoval,
  fitTracker,
} from '../../support/records';
import { startCompany } from '../../support/server';
import { markAs, pathOf } from '../../support/stock';

async function looseUnit(company, kind, status) {
  const unit = await (kind === 'device' ? addDevice : addSim)(company);
  return status === 'in_stock' ? unit : markAs(company, unit, status);
}

function tryToMark({ admin }, unit, status, note = 'Stock count') {
  return admin.post(`${pathOf(unit)}/status`, { status, note });
}

const CHANGES_OF_BOTH_KINDS = [
  ['in_stock', 'faulty'],
  ['in_stock', 'returned'],
  ['in_stock', 'lost'],
  ['faulty', 'in_stock'],
  ['faulty', 'returned'],
  ['returned', 'in_stock'],
  ['lost', 'in_stock'],
];

test.each([
  ...CHANGES_OF_BOTH_KINDS.map(change => ['device', ...change]),
  ...CHANGES_OF_BOTH_KINDS.map(change => ['sim', ...change]),
  ['sim', 'in_stock', 'suspended'],
  ['sim', 'suspended', 'in_stock'],
  ['sim', 'suspended', 'returned'],
])('a %s goes from %s to %s, with a movement', async (kind, from, to) => {
  const company = await startCompany();
  const unit = await looseUnit(company, kind, from);

  const reply = await tryToMark(company, unit, to, 'Bench test');

  const movements = await company.admin.read(`${pathOf(unit)}/movements`);
  expect(reply.body.status).toBe(to);
  expect(movements.items[0]).toMatchObject({
    fromStatus: from,
    toStatus: to,
    note: 'Bench test',
    staffName: 'Alice Admin',
  });
});

test.each([
  ['device', 'in_stock', 'suspended', 'Only a SIM can be suspended'],
  ['device', 'in_stock', 'installed', 'Only an install can fit this device'],
  ['device', 'in_stock', 'in_stock', 'This device is already in stock'],
  ['device', 'faulty', 'lost', 'This device is marked faulty'],
  ['device', 'lost', 'returned', 'This device is marked lost'],
  ['sim', 'returned', 'faulty', 'This SIM was returned to the operator'],
  ['sim', 'suspended', 'faulty', 'This SIM is suspended'],
  ['sim', 'suspended', 'installed', 'Only an install can fit this SIM'],
])('a %s cannot go from %s to %s', async (kind, from, to, message) => {
  const company = await startCompany();
  const unit = await looseUnit(company, kind, from);
  const before = await company.everyRow();

  const reply = await tryToMark(company, unit, to);

  expect(reply).toMatchObject({ status: 409, body: { message } });
  expect(await company.everyRow()).toEqual(before);
});

test('a fitted device leaves its vehicle only by a removal', async () => {
  const company = await startCompany();
  const { device, vehicle } = await fitTracker(company);

  const reply = await tryToMark(company, device, 'faulty');

  expect(reply.body.message).toBe(
    `This device is fitted to ${vehicle.plate}. Only a removal can take it out.`,
  );
});

test('a fitted SIM keeps its vehicle when it is suspended', async () => {
  const company = await startCompany();
  const { sim, vehicle } = await fitTracker(company);

  expect(await markAs(company, sim, 'suspended')).toMatchObject({
    status: 'suspended',
    vehicleId: vehicle.id,
  });
});

test('a suspended SIM that is fitted goes back to installed', async () => {
  const company = await startCompany();
  const { sim, vehicle } = await fitTracker(company);
  await markAs(company, sim, 'suspended');

  expect(await markAs(company, sim, 'installed')).toMatchObject({
    status: 'installed',
    vehicleId: vehicle.id,
  });
});

test('a suspended SIM that is fitted cannot go back to stock', async () => {
  const company = await startCompany();
  const { sim } = await fitTracker(company);
  await markAs(company, sim, 'suspended');

  const reply = await tryToMark(company, sim, 'in_stock');

  expect(reply.body.code).toBe('unitNeedsRemoval');
});

test('an install loses a unit that leaves the shelf', async () => {
  const company = await startCompany();
  const device = await addDevice(company);
  const { job } = await bookInstall(company, {
    booking: { deviceId: device.id },
  });

  await markAs(company, device, 'faulty');

  expect((await company.admin.read(`/jobs/${job.id}`)).deviceId).toBeNull();
});

test('a booked removal keeps a SIM that is suspended meanwhile', async () => {
  const company = await startCompany();
  const { job, sim } = await bookRemoval(company);

  await markAs(company, sim, 'suspended');

  expect((await company.admin.read(`/jobs/${job.id}`)).simId).toBe(sim.id);
});

test('a change needs a note', async () => {
  const company = await startCompany();

  const reply = await tryToMark(company, await addDevice(company), 'lost', ' ');

  expect(reply.body.fields).toEqual({ note: 'This is needed' });
});

test('of an install and a write-off at the same moment, one wins', async () => {
  const company = await startCompany();
  const { job, technician, device, units } = await bookInstall(company);

  const replies = await Promise.all([
    technician.post(`/jobs/${job.id}/complete`, units),
    tryToMark(company, device, 'lost'),
  ]);

  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
});
