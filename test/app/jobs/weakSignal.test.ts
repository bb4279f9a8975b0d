import { screen } from '@testing-library/react-native';
import { fill, startCompany, tap } from '../../support/app';
import { holdReply } from '../../support/holdReply';
import {
  NO_CONNECTION,
  storedKeys,
  technicianAtHome,
} from '../../support/onPhone';
import { addDevice } from '../../support/records';
import { IMEI, openInstall, scanDevice } from './openJob';

async function completedWithoutReply() {
  const { company, phone } = await technicianAtHome();
  await tap(/Next job/);
  await fill('Notes', 'Behind the glove box');
  await tap('Complete install');
  await company.setFault('loseReply');
  await tap('Complete install');
  await screen.findByText(NO_CONNECTION);
  await company.setFault('none');
  return phone;
}

test('a completion whose reply was lost shows as complete once the job refreshes', async () => {
  const phone = await completedWithoutReply();

  await phone.putAway(1);

  expect(await screen.findByText('Install complete')).toBeVisible();
});

test('a completion whose reply was lost leaves no draft once the job refreshes', async () => {
  const phone = await completedWithoutReply();

  await phone.putAway(1);

  await screen.findByText('Print job slip');
  expect(storedKeys(phone, '/drafts/')).toEqual([]);
});

test('completing takes along a note whose Save was blocked offline', async () => {
  const { phone, technician, job } = await technicianAtHome();
  await tap(/Next job/);
  await fill('Notes', 'Behind the glove box');
  await phone.setOnline(false);
  await tap('Save');
  await screen.findByText(NO_CONNECTION);
  await phone.setOnline(true);

  await tap('Complete install');
  await tap('Complete install');

  await screen.findByText('Install complete');
  expect((await technician.read(`/jobs/${job.id}`)).notes).toBe(
    'Behind the glove box',
  );
});

test('a late answer for an earlier scan does not replace the device scanned since', async () => {
  const company = await startCompany();
  await addDevice(company, { imei: IMEI, model: 'Concox GT06N' });
  const { phone, device } = await openInstall(company);
  const slowLookUp = holdReply('/units');
  await scanDevice(phone, device.imei);
  await slowLookUp.held;
  await tap('Close');
  await scanDevice(phone, IMEI);
  await screen.findByText('Concox GT06N');

  await slowLookUp.letThrough();

  expect(screen.getByText('Concox GT06N')).toBeVisible();
});

test('a code scanned offline that proves unknown no longer blames the connection', async () => {
  const { phone } = await openInstall(await startCompany());
  await tap('Scan the device');
  await phone.setOnline(false);
  await phone.show(IMEI);
  await screen.findByText('Not checked yet');
  await phone.setOnline(true);
  await screen.findByText('Not in stock – receive it?');

  await tap('Complete install');

  expect(
    screen.getByText('Pick a unit that is in stock, or clear this field'),
  ).toBeVisible();
});
