import { screen } from '@testing-library/react-native';
import { fill, startCompany, tap } from '../../support/app';
import { addDevice, addSim } from '../../support/records';
import { ICCID, IMEI, markAs } from '../../support/stock';
import { openStock } from './openStock';

test('the Faulty filter shows only faulty units', async () => {
  const company = await startCompany();
  await addDevice(company, { model: 'Working' });
  await markAs(
    company,
    await addDevice(company, { model: 'Broken' }),
    'faulty',
  );
  await openStock(company);

  await tap('Faulty');

  expect(await screen.findByText('Broken')).toBeVisible();
  expect(screen.queryByText('Working')).toBeNull();
});

test('searching the devices for a SIM leads to the SIM', async () => {
  const company = await startCompany();
  await addSim(company, { iccid: ICCID });
  await openStock(company);

  await fill('Serial, IMEI, ICCID or phone', '012341');
  await tap('Show');

  expect(await screen.findByText('8992 3000 0000 0012 341')).toBeVisible();
});

test.each([
  ['an IMEI', IMEI, 'Serial G6-20417'],
  ['a serial', 'G6-20417', 'Serial G6-20417'],
  ['an ICCID', ICCID, 'Phone 0711 222 333'],
])('scanning %s opens its unit', async (_, code, shown) => {
  const company = await startCompany();
  await addDevice(company, { imei: IMEI, serial: 'G6-20417' });
  await addSim(company, { iccid: ICCID, msisdn: '0711 222 333' });
  const phone = await openStock(company);

  await tap('Scan a device or SIM');
  await phone.show(code);

  expect(await screen.findByText(shown)).toBeVisible();
});

test('going back from a scanned unit returns to the list, not to the camera', async () => {
  const company = await startCompany();
  await addDevice(company, { imei: IMEI });
  const phone = await openStock(company);
  await tap('Scan a device or SIM');
  await phone.show(IMEI);
  await screen.findByText('Movements');

  await tap('Back');

  expect(await screen.findByText('1 device on the shelf')).toBeVisible();
});

test('an unknown unit is received as a model in use, and then opened', async () => {
  const company = await startCompany();
  await addDevice(company, { model: 'Concox GT06N' });
  const phone = await openStock(company);
  await tap('Scan a device or SIM');
  await phone.show(`IMEI:${IMEI};SN:AB12`);

  await tap('Receive it');
  await tap('Concox GT06N');
  await tap('Receive');

  expect(await screen.findByText('Serial AB12')).toBeVisible();
  expect(screen.getByText('Concox GT06N')).toBeVisible();
});

test('a code that names no unit says what it seems to be', async () => {
  const phone = await openStock(await startCompany());

  await tap('Scan a device or SIM');
  await phone.show('https://tracker.example/manual');

  expect(await screen.findByText('That is a web address.')).toBeVisible();
});
