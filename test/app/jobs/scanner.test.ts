import { screen } from '@testing-library/react-native';
import { fakePhone } from '../../fakes/fakePhone';
import { fill, startCompany, tap } from '../../support/app';
import { ICCID, openInstall, scanDevice } from './openJob';

async function openScannerWith(cameraAccess) {
  const phone = Object.assign(fakePhone(), { cameraAccess });
  const install = await openInstall(await startCompany(), {}, { phone });
  await tap('Scan the device');
  return install;
}

test('a wrong code leaves the camera open for the right one', async () => {
  const { phone, device } = await openInstall(await startCompany());
  await scanDevice(phone, ICCID);

  await phone.show(device.imei);

  expect(await screen.findByText('Teltonika FMB920')).toBeVisible();
  expect(phone.haptics).toEqual(['refused', 'accepted']);
});

test('a code held in view counts once', async () => {
  const { phone } = await openInstall(await startCompany());

  await scanDevice(phone, ICCID);
  await phone.show(ICCID);
  await phone.show(ICCID);

  expect(phone.haptics).toEqual(['refused']);
});

test('the torch can be turned on', async () => {
  const { phone } = await openScannerWith('granted');

  await tap('Turn the torch on');

  expect(phone.camera.isTorchOn).toBe(true);
});

test('the camera stops while the app is in the background', async () => {
  const { phone } = await openScannerWith('granted');
  await screen.findByLabelText('Turn the torch on');

  await phone.setAppState('background');

  expect(phone.camera.isActive).toBe(false);
});

test('a code can be typed in place of a scan', async () => {
  const { device } = await openScannerWith('granted');

  await tap('Type it instead');
  await fill('Type or paste the code', device.imei);
  await tap('Use');

  expect(await screen.findByText('Teltonika FMB920')).toBeVisible();
});

test.each(['denied', 'unavailable'])(
  'with the camera %s, typing still works',
  async access => {
    const { device } = await openScannerWith(access);

    await fill('Type or paste the code', device.imei);
    await tap('Use');

    expect(await screen.findByText('Teltonika FMB920')).toBeVisible();
  },
);

test('with the camera denied, a link opens the system settings', async () => {
  const { phone } = await openScannerWith('denied');

  await tap('Open settings');

  expect(phone.settingsOpened).toBe(1);
});

test('the camera starts on coming back from allowing it in the settings', async () => {
  const { phone } = await openScannerWith('denied');
  await tap('Open settings');

  phone.cameraAccess = 'granted';
  await phone.setAppState('active');

  expect(await screen.findByLabelText('Turn the torch on')).toBeVisible();
});

test('when the server hangs, the scanner keeps the code and closes before the time-out', async () => {
  const company = await startCompany();
  const config = { requestTimeoutMilliseconds: 600_000 };
  const { phone, device } = await openInstall(company, {}, { config });
  await tap('Scan the device');
  await company.setFault('timeOut');

  await phone.show(device.imei);

  expect(await screen.findByText('Not checked yet')).toBeVisible();
});
