import { screen } from '@testing-library/react-native';
import { fill, startCompany, tap } from '../../support/app';
import {
  addDevice,
  addSim,
  addVehicle,
  bookInstall,
  fitTracker,
} from '../../support/records';
import { GROUPED_IMEI, ICCID, IMEI, openInstall, scanDevice } from './openJob';

async function companyWithDevice(device = {}) {
  const company = await startCompany();
  return {
    company,
    device: await addDevice(company, {
      imei: IMEI,
      model: 'Concox GT06N',
      ...device,
    }),
  };
}

test('a scanned serial number finds its device', async () => {
  const { company } = await companyWithDevice({ serial: 'G6-20417' });
  const { phone } = await openInstall(company);

  await scanDevice(phone, 'G6-20417');

  expect(await screen.findByText(GROUPED_IMEI)).toBeVisible();
});

test('a pasted IMEI fills the field with no further tap', async () => {
  const { company } = await companyWithDevice();
  await openInstall(company);

  await fill('Device', '35-693803-564380-9');

  expect(await screen.findByLabelText('Clear Device')).toBeVisible();
});

test('typing a few digits offers the units in stock that hold them', async () => {
  const { company } = await companyWithDevice();
  await openInstall(company);

  await fill('Device', '643809');
  await tap(/Concox GT06N/);

  expect(await screen.findByLabelText('Clear Device')).toBeVisible();
});

test('a code with a device and a SIM fills this field and offers the other', async () => {
  const { company } = await companyWithDevice();
  await addSim(company, { iccid: ICCID, operator: 'Airtel' });
  const { phone } = await openInstall(company);

  await scanDevice(phone, `IMEI:${IMEI};ICCID:${ICCID}`);
  await tap('Use 8992 3000 0000 0012 341');

  expect(await screen.findByText('Airtel')).toBeVisible();
});

test('a code with two IMEIs asks which', async () => {
  const { company } = await companyWithDevice();
  const { phone } = await openInstall(company);

  await scanDevice(phone, `356938035643817 ${IMEI}`);
  await tap(GROUPED_IMEI);

  expect(await screen.findByText('Concox GT06N')).toBeVisible();
});

test('an IMEI with a wrong check digit is accepted with a warning', async () => {
  const { company } = await companyWithDevice({ imei: '356938035643801' });
  const { phone } = await openInstall(company);

  await scanDevice(phone, '356938035643801');

  expect(await screen.findByText('Concox GT06N')).toBeVisible();
  expect(screen.getByText('Check digit looks wrong')).toBeVisible();
});

test.each([
  ['4006381333931', /shop barcode/],
  ['https://example.com/manual', /web address/],
  [`${IMEI}12`, /too many or too few digits/],
  ['3.56938E+14', /spreadsheet has rounded/],
])(
  'scanning %s as a device says what it seems to be',
  async (code, explanation) => {
    const { phone } = await openInstall(await startCompany());

    await scanDevice(phone, code);

    expect(await screen.findByText(explanation)).toBeVisible();
  },
);

test('a device that is in another vehicle says which', async () => {
  const { company, device } = await companyWithDevice();
  await fitTracker(company, {
    device,
    vehicle: await addVehicle(company, { plate: 'KDA 733B' }),
  });
  const { phone } = await openInstall(company);

  await scanDevice(phone, IMEI);

  expect(
    await screen.findByText('This device is fitted to KDA 733B'),
  ).toBeVisible();
});

test('a device held for another job is taken, with a warning that names the job', async () => {
  const { company, device } = await companyWithDevice();
  await bookInstall(company, { booking: { deviceId: device.id } });
  const { phone } = await openInstall(company);

  await scanDevice(phone, IMEI);

  expect(
    await screen.findByText('This device is held for JOB-0001'),
  ).toBeVisible();
  expect(screen.getByLabelText('Clear Device')).toBeVisible();
});

test('an unknown device can be received, which returns to the job with the field filled', async () => {
  const { phone } = await openInstall(await startCompany());
  await scanDevice(phone, IMEI);
  await screen.findByText('Not in stock – receive it?');

  await tap('Receive it');
  await tap(/Teltonika FMB920/);
  await tap('Receive');

  expect(await screen.findByLabelText('Clear Device')).toBeVisible();
  expect(screen.getByText(GROUPED_IMEI)).toBeVisible();
});

test('someone who may not receive stock is told whom to ask', async () => {
  const company = await startCompany();
  await company.admin.put(`/roles/${company.roleIds.technician}`, {
    name: 'Technician',
    permissions: ['jobs.work'],
  });
  const { phone } = await openInstall(company);

  await scanDevice(phone, IMEI);

  expect(
    await screen.findByText(/Ask your storekeeper or the office/),
  ).toBeVisible();
});

test('a code scanned with no signal is kept, and checked when the signal returns', async () => {
  const { company } = await companyWithDevice();
  const { phone } = await openInstall(company);
  await tap('Scan the device');
  await phone.setOnline(false);
  await phone.show(IMEI);
  await screen.findByText('Not checked yet');

  await phone.setOnline(true);

  expect(await screen.findByText('Concox GT06N')).toBeVisible();
});
