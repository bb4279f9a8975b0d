import { screen } from '@testing-library/react-native';
import { restartApp, tap } from '../../support/app';
import {
  BANNER,
  breakServer,
  editJobAsOffice,
  NO_CONNECTION,
  storedKeys,
  technicianAtHome,
  untilGone,
} from '../../support/onPhone';

test('a cold start with no signal opens on saved data, with its time', async () => {
  const { company, phone } = await technicianAtHome();
  await phone.setOnline(false);
  await company.setFault('timeOut');

  await restartApp(company, phone);

  expect(screen.getByText(/Next job/)).toBeVisible();
  expect(await screen.findByText(/^From 0?9:0\d/)).toBeVisible();
});

test('saved data shows at once, and gets the banner while the server is slow', async () => {
  const { company } = await technicianAtHome({
    requestTimeoutMilliseconds: 60_000,
  });
  await company.setFault('timeOut');

  await tap(/Next job/);

  expect(screen.getByText('Complete install')).toBeVisible();
  expect(await screen.findByText(BANNER)).toBeVisible();
});

test('a delayed reply replaces the saved data', async () => {
  const { company, job } = await technicianAtHome();
  await editJobAsOffice(company, job, { notes: 'Use gate 4' });
  await company.setFault('delay');

  await tap(/Next job/);

  expect(await screen.findByDisplayValue('Use gate 4')).toBeVisible();
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('the screen refreshes when the phone comes back online', async () => {
  const { company, phone, job } = await technicianAtHome();
  await phone.setOnline(false);
  await tap(/Next job/);
  await screen.findByText(BANNER);
  await editJobAsOffice(company, job, { notes: 'Use gate 4' });

  await phone.setOnline(true);

  expect(await screen.findByDisplayValue('Use gate 4')).toBeVisible();
  await untilGone(BANNER);
});

test('the screen refreshes when a weak signal returns, though the phone never went offline', async () => {
  const { company, job } = await technicianAtHome();
  await editJobAsOffice(company, job, { notes: 'Use gate 4' });
  await company.setFault('loseReply');
  await tap(/Next job/);
  await screen.findByText(BANNER);

  await company.setFault('none');

  expect(await screen.findByDisplayValue('Use gate 4')).toBeVisible();
  await untilGone(BANNER);
});

describe.each([
  ['a time-out', 'timeOut', NO_CONNECTION],
  ['a Wi-Fi sign-in page', 'signInPage', NO_CONNECTION],
  ['a 503', 'refuse', /The server had a problem/],
])('after %s', (_name, fault, message) => {
  test('what was on screen stays up under the banner', async () => {
    const { company, phone } = await technicianAtHome();
    await breakServer(company, fault);

    await phone.putAway(1);

    expect(await screen.findByText(BANNER)).toBeVisible();
    expect(screen.getByText(/Next job/)).toBeVisible();
  });

  test('a list that was never saved says why it is missing', async () => {
    const { company } = await technicianAtHome();
    await breakServer(company, fault);

    await tap('Jobs');
    await tap('Completed');

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });
});

test('a refusal replaces saved data, on screen and on disk', async () => {
  const { company, phone, job } = await technicianAtHome();
  await editJobAsOffice(company, job, { technicianId: company.admin.id });

  await tap(/Next job/);

  expect(await screen.findByText(/no longer available to you/)).toBeVisible();
  expect(storedKeys(phone, job.id)).toEqual([]);
});
