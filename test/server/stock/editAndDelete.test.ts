import {
  addDevice,
  addSim,
  bookInstall,
  fitTracker,
} from '../../support/records';
import { startCompany } from '../../support/server';
import { IMEI, markAs, pathOf } from '../../support/stock';

function edit({ admin }, unit, changes) {
  return admin.put(pathOf(unit), { ...unit, ...changes });
}

test('a phone number that is added later finds its SIM', async () => {
  const company = await startCompany();
  const sim = await addSim(company);

  await edit(company, sim, { msisdn: '+254 711 222 333' });

  expect((await company.admin.read('/sims?q=711222')).items).toMatchObject([
    { id: sim.id },
  ]);
});

test('an edit never changes the status', async () => {
  const company = await startCompany();
  const { device } = await fitTracker(company);

  const reply = await edit(company, device, { model: 'GT06N', status: 'lost' });

  expect(reply.body).toMatchObject({ model: 'GT06N', status: 'installed' });
});

test('the IMEI of a device with no history changes freely', async () => {
  const company = await startCompany();

  const reply = await edit(company, await addDevice(company), { imei: IMEI });

  expect(reply.body).toMatchObject({ imei: IMEI, hasHistory: false });
});

test('the IMEI of a device with a history does not change without a note', async () => {
  const company = await startCompany();
  const { device } = await fitTracker(company);

  const reply = await edit(company, device, { imei: IMEI });

  expect(reply).toMatchObject({
    status: 422,
    body: { code: 'correctionNeedsNote' },
  });
});

test('a corrected IMEI leaves the old one in the movements', async () => {
  const company = await startCompany();
  const { device } = await fitTracker(company);

  await edit(company, device, { imei: IMEI, note: 'Mistyped' });

  const movements = await company.admin.read(`${pathOf(device)}/movements`);
  expect(movements.items[0]).toMatchObject({
    previousIdentifier: device.imei,
    toStatus: 'installed',
    note: 'Mistyped',
  });
});

test('a device cannot take the IMEI of another', async () => {
  const company = await startCompany();
  await addDevice(company, { imei: IMEI });

  const reply = await edit(company, await addDevice(company), { imei: IMEI });

  expect(reply.body.fields).toEqual({
    imei: 'Another device already has this IMEI',
  });
});

test('a unit with no history can be deleted', async () => {
  const company = await startCompany();
  const device = await addDevice(company);

  await company.admin.delete(pathOf(device));

  expect((await company.admin.get(pathOf(device))).status).toBe(404);
});

test('a unit that has moved cannot be deleted, even when it is back in stock', async () => {
  const company = await startCompany();
  const device = await markAs(company, await addDevice(company), 'lost');
  await markAs(company, device, 'in_stock');

  const reply = await company.admin.delete(pathOf(device));

  expect(reply).toMatchObject({
    status: 409,
    body: { code: 'unitHasHistory' },
  });
});

test('a unit that a job names cannot be deleted', async () => {
  const company = await startCompany();
  const sim = await addSim(company);
  await bookInstall(company, { booking: { simId: sim.id } });

  const reply = await company.admin.delete(pathOf(sim));

  expect(reply.body.code).toBe('unitHasHistory');
});

test.each([
  ['edit', 'PUT', ''],
  ['delete', 'DELETE', ''],
  ['write off', 'POST', '/status'],
])('a technician may not %s a unit', async (_, method, step) => {
  const company = await startCompany();
  const technician = await company.addStaff('technician');
  const device = await addDevice(company);

  const reply = await technician.request(method, pathOf(device) + step, {});

  expect(reply.status).toBe(403);
});
