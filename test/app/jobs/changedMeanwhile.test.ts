import { screen } from '@testing-library/react-native';
import {
  fill,
  launchAs,
  restartApp,
  startCompany,
  tap,
} from '../../support/app';
import { changeStatus } from '../../support/jobs';
import {
  editJobAsOffice,
  storedKeys,
  technicianAtHome,
} from '../../support/onPhone';
import { addDevice, addSim, bookInstall } from '../../support/records';
import { openInstall, scanDevice } from './openJob';

/** The office has a job open, and does not know that it has been given to Joy. */
async function reassignedWhileOpen() {
  const company = await startCompany();
  const booking = {
    deviceId: (await addDevice(company)).id,
    simId: (await addSim(company)).id,
  };
  const { job } = await bookInstall(company, { booking });
  const joy = await company.addStaff('technician', { name: 'Joy Akinyi' });
  await launchAs(company, await company.addStaff('office'));
  await tap(/^Jobs$/);
  await tap(/Rift Valley Dairies/);
  await screen.findByText('Complete install');
  await editJobAsOffice(company, job, { technicianId: joy.id });
  return { company, job, joy };
}

async function deviceInDraft() {
  const company = await startCompany();
  const booking = { simId: (await addSim(company)).id };
  const install = await openInstall(company, { booking });
  await scanDevice(install.phone, install.device.imei);
  await screen.findByLabelText('Clear Device');
  return { company, ...install };
}

test('saving a note does not undo someone else’s reassignment', async () => {
  const { company, job, joy } = await reassignedWhileOpen();

  await fill('Notes', 'Use gate 4');
  await tap('Save');

  await screen.findByText('JOB-0001 saved');
  expect(await company.admin.read(`/jobs/${job.id}`)).toMatchObject({
    technicianId: joy.id,
    notes: 'Use gate 4',
  });
});

test('completing from a form that is out of date credits the technician who has the job now', async () => {
  const { joy } = await reassignedWhileOpen();

  await tap('Complete install');
  await tap('Complete install');

  await screen.findByText('Install complete');
  expect((await joy.read('/commissions')).items).toHaveLength(1);
});

test('completing keeps a note that the office has added meanwhile', async () => {
  const { company, job } = await deviceInDraft();
  await editJobAsOffice(company, job, { notes: 'Use gate 4' });

  await tap('Complete install');
  await tap('Complete install');

  await screen.findByText('Install complete');
  expect((await company.admin.read(`/jobs/${job.id}`)).notes).toBe(
    'Use gate 4',
  );
});

test('whoever completes a job second is told who was first', async () => {
  const { company, job } = await technicianAtHome();
  await tap(/Next job/);
  await tap('Complete install');
  await company.admin.save(`/jobs/${job.id}/complete`, {});

  await tap('Complete install');

  await screen.findByText('Print job slip');
  expect(
    screen.getByText('JOB-0001 was already completed by Alice Admin'),
  ).toBeVisible();
});

test('the draft of a job that the office has cancelled is dropped', async () => {
  const { company, phone, job } = await deviceInDraft();
  await company.admin.save(`/jobs/${job.id}/cancel`, { reason: 'Sold' });

  await phone.putAway(1);

  await screen.findByText('JOB-0001 was cancelled by Alice Admin');
  expect(storedKeys(phone, '/drafts/')).toEqual([]);
});

test('an old draft says that its device has been marked faulty since', async () => {
  const { company, phone, device } = await deviceInDraft();
  await changeStatus(company, device, 'faulty');

  await restartApp(company, phone);
  await tap(/Next job/);

  expect(await screen.findByText('This device is marked faulty')).toBeVisible();
});

test('a device that an old draft shows as faulty is stopped before the confirm sheet', async () => {
  const { company, phone, device } = await deviceInDraft();
  await changeStatus(company, device, 'faulty');
  await restartApp(company, phone);
  await tap(/Next job/);
  await screen.findByText('This device is marked faulty');

  await tap('Complete install');

  expect(screen.getByText(/Pick a unit that is in stock/)).toBeVisible();
});

test('an old draft offers to receive its device again if it has been deleted', async () => {
  const { company, phone, device } = await deviceInDraft();
  await company.admin.delete(`/devices/${device.id}`);

  await restartApp(company, phone);
  await tap(/Next job/);

  expect(await screen.findByText('Not in stock – receive it?')).toBeVisible();
});

test('completing with a device that was just deleted goes back to its field', async () => {
  const { company, device } = await deviceInDraft();
  await company.admin.delete(`/devices/${device.id}`);

  await tap('Complete install');
  await tap('Complete install');

  await screen.findByText(/This device is no longer on record/);
  expect(screen.queryByText('Complete this install?')).toBeNull();
});
