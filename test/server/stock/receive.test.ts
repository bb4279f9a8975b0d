import { addDevice, fitTracker } from '../../support/records';
import { startCompany } from '../../support/server';
import {
  batchOf,
  ICCID,
  IMEI,
  manyImeis,
  markAs,
  pathOf,
} from '../../support/stock';

test('a received unit is in stock, with its receipt as the only movement', async () => {
  const company = await startCompany();
  const technician = await company.addStaff('technician');

  const sim = await technician.save('/sims', {
    iccid: `${ICCID}F`,
    operator: 'Airtel',
  });

  expect(sim).toMatchObject({ iccid: ICCID, status: 'in_stock', msisdn: null });
  expect(
    (await technician.read(`${pathOf(sim)}/movements`)).items,
  ).toMatchObject([{ cause: 'receipt', staffName: 'Tom Technician' }]);
});

test.each([
  ['35-693803-564380-9', IMEI],
  ['012345678901237', '012345678901237'],
  ['356938035643801', '356938035643801'],
])('%s is received as %s', async (typed, imei) => {
  const device = await addDevice(await startCompany(), { imei: typed });

  expect(device.imei).toBe(imei);
});

test.each([
  ['3.56938E+14', 'roundedNumber'],
  [`${IMEI}1`, 'notAnImei'],
  [ICCID, 'notAnImei'],
])('%s is refused as an IMEI', async (imei, code) => {
  const { admin } = await startCompany();

  const reply = await admin.post('/devices', { imei, model: 'FMB920' });

  expect(reply).toMatchObject({ status: 422, body: { code } });
});

test('an IMEI is refused as an ICCID', async () => {
  const { admin } = await startCompany();

  const reply = await admin.post('/sims', { iccid: IMEI, operator: 'Airtel' });

  expect(reply.body.fields).toEqual({ iccid: 'An ICCID has 19 or 20 digits' });
});

test('a known identifier is not received twice, and the refusal says where it is', async () => {
  const company = await startCompany();
  const { device, vehicle } = await fitTracker(company);
  const before = await company.everyRow();

  const reply = await company.admin.post('/devices', {
    imei: device.imei,
    model: 'Another',
  });

  expect(reply.body.fields.imei).toBe(
    `This device is fitted to ${vehicle.plate}`,
  );
  expect(await company.everyRow()).toEqual(before);
});

test('fmb920 joins the model FMB920', async () => {
  const company = await startCompany();
  await addDevice(company, { model: 'FMB920' });

  expect((await addDevice(company, { model: ' fmb920' })).model).toBe('FMB920');
});

test('1,000 IMEIs are received in one request', async () => {
  const { admin } = await startCompany();

  const receipt = await admin.save('/devices/batch', batchOf(manyImeis(1000)));

  expect(receipt).toEqual({ receivedCount: 1000, skipped: [] });
  expect((await admin.read('/devices')).inStockCount).toBe(1000);
});

test('1,001 IMEIs are refused, naming the limit', async () => {
  const { admin } = await startCompany();

  const reply = await admin.post('/devices/batch', batchOf(manyImeis(1001)));

  expect(reply.status).toBe(422);
  expect(reply.body.fields.units).toMatch('1,000 units at most');
});

test('a batch leaves a known unit as it is and receives the rest', async () => {
  const company = await startCompany();
  const known = await markAs(company, await addDevice(company), 'returned');

  const receipt = await company.admin.save(
    '/devices/batch',
    batchOf([known.imei, IMEI]),
  );

  expect(receipt).toMatchObject({
    receivedCount: 1,
    skipped: [{ id: known.id, status: 'returned' }],
  });
});

test('an identifier that a batch repeats is received once', async () => {
  const { admin } = await startCompany();

  const receipt = await admin.save('/devices/batch', batchOf([IMEI, IMEI]));

  expect(receipt).toEqual({ receivedCount: 1, skipped: [] });
});

test('two people receiving one delivery at the same moment add each unit once', async () => {
  const { admin } = await startCompany();
  const imeis = manyImeis(200);

  const receipts = await Promise.all([
    admin.save('/devices/batch', batchOf(imeis, 'FMB920')),
    admin.save('/devices/batch', batchOf([...imeis].reverse(), 'FMB 920')),
  ]);

  expect(receipts.map(receipt => receipt.receivedCount).sort()).toEqual([
    0, 200,
  ]);
});

test('checking 1,000 identifiers gives only the known units', async () => {
  const company = await startCompany();
  const device = await addDevice(company);

  const { known } = await company.admin.save('/units/check', {
    identifiers: [...manyImeis(999), device.imei],
  });

  expect(known).toEqual([device]);
});

test.each([
  ['/devices', ['imei', 'model']],
  ['/sims', ['iccid', 'operator']],
])('%s needs only %j', async (path, needed) => {
  const { admin } = await startCompany();

  const { body } = await admin.post(path, {});

  expect(Object.keys(body.fields)).toEqual(needed);
});
