import {
  addDevice,
  addSim,
  bookInstall,
  fitTracker,
} from '../../support/records';
import { startCompany } from '../../support/server';
import { ICCID, IMEI, markAs, pathOf } from '../../support/stock';

test.each(['643809', '35 693803', 'g6-204', IMEI])(
  'searching for %s finds the device',
  async search => {
    const company = await startCompany();
    await addDevice(company);
    await addDevice(company, { imei: IMEI, serial: 'G6-20417' });

    const { items } = await company.admin.read(`/devices?q=${search}`);

    expect(items).toMatchObject([{ imei: IMEI }]);
  },
);

test('a status filter leaves out the other statuses, but not from the shelf count', async () => {
  const company = await startCompany();
  await addDevice(company);
  const faulty = await markAs(company, await addDevice(company), 'faulty');

  expect(await company.admin.read('/devices?status=faulty')).toMatchObject({
    items: [{ id: faulty.id }],
    inStockCount: 1,
  });
});

test('a search among devices says when it is a SIM that matches', async () => {
  const company = await startCompany();
  await addSim(company, { iccid: ICCID });

  expect(await company.admin.read('/devices?q=012341')).toMatchObject({
    items: [],
    foundAmong: 'sim',
  });
});

test('a unit names the job that holds it and its technician', async () => {
  const company = await startCompany();
  const device = await addDevice(company);
  const { job } = await bookInstall(company, {
    booking: { deviceId: device.id },
  });

  const { hold } = await company.admin.read(pathOf(device));

  expect(hold).toMatchObject({
    number: job.number,
    technicianName: 'Tom Technician',
  });
});

test('movements come in pages, the latest first', async () => {
  const company = await startCompany();
  const { device, job, vehicle, technician } = await fitTracker(company);
  const path = `${pathOf(device)}/movements?limit=1`;

  const first = await company.admin.read(path);
  const second = await company.admin.read(`${path}&cursor=${first.nextCursor}`);

  expect(first.items).toMatchObject([
    { plate: vehicle.plate, job: { id: job.id, technicianId: technician.id } },
  ]);
  expect(second).toMatchObject({
    items: [{ cause: 'receipt' }],
    nextCursor: null,
  });
});

test('a SIM is not found among devices', async () => {
  const company = await startCompany();
  const sim = await addSim(company);

  expect((await company.admin.get(`/devices/${sim.id}`)).status).toBe(404);
});

test('a storekeeper, who may not open vehicles, still sees the plate of a fitted unit', async () => {
  const company = await startCompany();
  const { device, vehicle } = await fitTracker(company);
  const storekeeper = await company.addStaff('storekeeper');

  expect((await storekeeper.read(pathOf(device))).plate).toBe(vehicle.plate);
});
