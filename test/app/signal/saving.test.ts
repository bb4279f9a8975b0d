import { act, fireEvent, screen } from '@testing-library/react-native';
import { fill, restartApp, tap } from '../../support/app';
import { holdReply, tapAndGoOn } from '../../support/holdReply';
import {
  breakServer,
  editJobAsOffice,
  NO_CONNECTION,
  storedKeys,
  technicianAtHome,
} from '../../support/onPhone';
import { addVehicle } from '../../support/records';

async function editingNotes() {
  const app = await technicianAtHome();
  await tap(/Next job/);
  await fill('Notes', 'Behind the glove box');
  return app;
}

async function openNewJob() {
  await tap('Jobs');
  await tap('New job');
}

async function bookedWithoutReply() {
  const app = await technicianAtHome();
  await addVehicle(app.company, { plate: 'KDA 733B' });
  await openNewJob();
  await tap('Vehicle');
  await tap(/KDA 733B/);
  await app.company.setFault('loseReply');
  await tap('Book job');
  await screen.findByText(NO_CONNECTION);
  await app.company.setFault('none');
  return app;
}

test('a save is blocked offline, and one tap sends it when the signal returns', async () => {
  const { phone, technician, job } = await editingNotes();
  await phone.setOnline(false);
  await tap('Save');
  await screen.findByText(NO_CONNECTION);

  await phone.setOnline(true);
  await tap('Retry');

  await screen.findByText(`${job.number} saved`);
  expect(await technician.read(`/jobs/${job.id}`)).toMatchObject({
    notes: 'Behind the glove box',
  });
});

test.each([
  ['a time-out', 'timeOut', NO_CONNECTION],
  ['a Wi-Fi sign-in page', 'signInPage', NO_CONNECTION],
  ['a 503', 'refuse', /The server had a problem/],
])(
  'a save that meets %s says so and keeps the form',
  async (_name, fault, message) => {
    const { company } = await editingNotes();
    await breakServer(company, fault);

    await tap('Save');

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByDisplayValue('Behind the glove box')).toBeVisible();
  },
);

test('Retry after a lost reply completes an install once', async () => {
  const { company, technician } = await technicianAtHome();
  await tap(/Next job/);
  await tap('Complete install');
  await company.setFault('loseReply');
  await tap('Complete install');
  await screen.findByText(NO_CONNECTION);
  await company.setFault('none');

  await tap('Retry');

  expect(await screen.findByText('Install complete')).toBeVisible();
  expect((await technician.read('/home')).work.monthCommission).toBe('500.00');
});

test('saving again after a lost reply and a restart gives the first booking', async () => {
  const { company, phone } = await bookedWithoutReply();

  await restartApp(company, phone);
  await openNewJob();
  await tap('Book job');

  expect(await screen.findByText('JOB-0002 booked')).toBeVisible();
});

test('a form that is changed after a lost reply is told that it was already saved', async () => {
  await bookedWithoutReply();

  await fill('Notes', 'One more thing');
  await tap('Book job');

  expect(await screen.findByText(/This was already saved/)).toBeVisible();
});

test('a double tap sends one request', async () => {
  const { company, job } = await editingNotes();
  const save = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(save);
    fireEvent.press(save);
  });

  await screen.findByText(`${job.number} saved`);
  const requests = await company.takeRequests();
  expect(requests.filter(line => line.startsWith('PUT'))).toHaveLength(1);
});

test.each([
  ['went through', 'none', 'Your last change was saved'],
  ['failed', 'refuse', /may not have been saved/],
])(
  'a slow save that was left behind says that it %s, and leaves the screen opened since alone',
  async (_name, fault, message) => {
    const { company } = await technicianAtHome();
    await tap(/Next job/);
    await tap('Complete install');
    await company.setFault(fault);
    const completion = holdReply('/complete');
    await tapAndGoOn('Complete install');
    await tap('Not yet');
    await tap('Back');
    await openNewJob();

    await completion.letThrough();

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByText('Book job')).toBeVisible();
  },
);

test('a fresher record fills the fields that nobody touched, and no others', async () => {
  const { company, phone, job } = await editingNotes();
  const changes = {
    notes: 'Use gate 4',
    scheduledAt: '2027-01-08T07:30:00.000Z',
  };
  await editJobAsOffice(company, job, changes);

  await phone.putAway(1);

  expect(await screen.findByText(/^Tomorrow, 10:30/)).toBeVisible();
  expect(screen.getByDisplayValue('Behind the glove box')).toBeVisible();
});

test('typing and then deleting leaves no draft to hide a later change', async () => {
  const { phone } = await editingNotes();

  await fill('Notes', '');

  expect(storedKeys(phone, '/drafts/')).toEqual([]);
});
