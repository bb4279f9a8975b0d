import { screen } from '@testing-library/react-native';
import { fakePhone } from '../../fakes/fakePhone';
import { tap } from '../../support/app';
import { fitTracker } from '../../support/records';
import { ICCID, IMEI, OTHER_IMEI } from '../../support/stock';
import { paste, startBatch } from './openStock';

const SHOP_BARCODE = '4006381333931';

test('boxes scanned one after another are received together, with their serials', async () => {
  const { company, phone } = await startBatch();

  await phone.show(`IMEI:${IMEI};SN:AB12`);
  await phone.show(OTHER_IMEI);
  await tap('Receive 2 devices');

  expect(await screen.findByText('2 devices received')).toBeVisible();
  expect((await company.admin.read('/devices')).items).toMatchObject([
    { imei: OTHER_IMEI, model: 'Concox GT06N' },
    { imei: IMEI, serial: 'AB12' },
  ]);
});

test('a code holding two IMEIs adds both', async () => {
  const { phone } = await startBatch();

  await phone.show(`${IMEI},${OTHER_IMEI}`);

  expect(await screen.findByText('2 new')).toBeVisible();
});

test('a box held in view counts once, whichever of its barcodes show', async () => {
  const { phone } = await startBatch();

  await phone.show(IMEI);
  await phone.show(IMEI);
  await phone.show(SHOP_BARCODE, IMEI);

  expect(await screen.findByText('1 new')).toBeVisible();
  expect(phone.haptics).toEqual(['accepted']);
});

test('scanning a unit that the batch has says so', async () => {
  const { phone } = await startBatch();
  await paste(IMEI);

  await phone.show(IMEI);

  expect(await screen.findByText('Already in this batch')).toBeVisible();
});

test('a SIM scanned into a batch of devices is refused, and the camera stays on', async () => {
  const { phone } = await startBatch();

  await phone.show(ICCID);

  expect(
    await screen.findByText("Code doesn't match this field"),
  ).toBeVisible();
  expect(phone.camera.isActive).toBe(true);
});

test('a known unit is felt as a refusal, and its line says where it is', async () => {
  const { company, phone } = await startBatch();
  const { device, vehicle } = await fitTracker(company);

  await phone.show(device.imei);

  expect(
    await screen.findByText(`This device is fitted to ${vehicle.plate}`),
  ).toBeVisible();
  expect(phone.haptics.at(-1)).toBe('refused');
});

test('a code read offline is not checked yet, until the signal returns', async () => {
  const { phone } = await startBatch();
  await phone.setOnline(false);
  await phone.show(IMEI);
  await screen.findByText('Not checked yet');

  await phone.setOnline(true);

  expect(await screen.findByText('New')).toBeVisible();
});

test('with the camera denied, a typed IMEI is still received', async () => {
  const phone = Object.assign(fakePhone(), { cameraAccess: 'denied' });
  await startBatch({ phone });
  await screen.findByText('Open settings');

  await paste(IMEI);
  await tap('Receive 1 device');

  expect(await screen.findByText('1 device received')).toBeVisible();
});
