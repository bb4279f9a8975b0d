import { launchChromium, PreviewPhone } from '../../dev/browser/PreviewPhone';
import { addressOf } from '../../dev/databases';
import {
  FITTED_IMEI,
  SAMPLE_ICCID,
  SAMPLE_IMEI,
} from '../../dev/demo/sampleUnits';
import { connect } from '../../server/database/connect';
import { devDatabase, startDev } from '../support/devProcess';

jest.setTimeout(300_000);

let dev;
let browser;
let db;

beforeAll(async () => {
  dev = await startDev();
  browser = await launchChromium();
  db = connect(addressOf(devDatabase('savanna')));
});

afterAll(async () => {
  await db?.destroy();
  await browser?.close();
  await dev?.stop();
});

async function signInAsTechnician() {
  const phone = await PreviewPhone.open(browser, dev.previewUrl);
  await phone.signIn('savanna', 'technician@savanna.test');
  return phone;
}

async function statusOf(identifier: string) {
  const unit = await db
    .selectFrom('units')
    .select('status')
    .where('identifier', '=', identifier)
    .executeTakeFirstOrThrow();
  return unit.status;
}

test('the demo technician finishes a booked install from Home in five taps', async () => {
  const phone = await signInAsTechnician();

  await phone.tap(/Next job/);
  await phone.tap('Scan the device');
  await phone.tap('Scan the SIM');
  await phone.tap('Complete install');
  await phone.see('Complete this install?');
  await phone.tap('Complete install');

  await phone.see('Install complete');
  expect([await statusOf(SAMPLE_IMEI), await statusOf(SAMPLE_ICCID)]).toEqual([
    'installed',
    'installed',
  ]);
  expect(phone.complaints).toEqual([]);
});

test('the demo technician finishes a removal with a faulty device', async () => {
  const phone = await signInAsTechnician();

  await phone.tap(/^Removal · /);
  await phone.tap('Device: Faulty');
  await phone.tap('Complete removal');
  await phone.see('Complete this removal?');
  await phone.tap('Complete removal');

  await phone.see('Removal complete');
  expect(await statusOf(FITTED_IMEI)).toBe('faulty');
});
