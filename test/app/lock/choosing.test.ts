import { screen } from '@testing-library/react-native';
import { restartApp, signInAs, tap } from '../../support/app';
import {
  expireSignIn,
  justSignedIn,
  LOCKED,
  technicianAtHome,
  withLockOn,
} from '../../support/onPhone';

const OFFER = 'Lock Installbay with your fingerprint?';
const SWITCH = 'Fingerprint lock';

async function openSettings() {
  await tap('More');
  await tap(/^Settings/);
}

test('a phone with no fingerprint is not offered the lock', async () => {
  await justSignedIn({ hasFingerprint: false });

  expect(screen.queryByText(OFFER)).toBeNull();
});

test('declining the offer leaves the app unlocked', async () => {
  const { phone } = await justSignedIn();

  await tap('Not now');
  await phone.putAway(90);

  expect(screen.getByText(/Next job/)).toBeVisible();
});

test('someone who declined is not asked again when their sign-in expires', async () => {
  const { company, phone, technician } = await justSignedIn();
  await tap('Not now');
  await expireSignIn(company, phone);

  await restartApp(company, phone);
  await signInAs(technician);

  await screen.findByText(/Next job/);
  expect(screen.queryByText(OFFER)).toBeNull();
});

test('the lock stays off until a fingerprint has worked once', async () => {
  const { phone } = await justSignedIn();

  await tap('Turn on the lock');
  await phone.touchSensor('cancelled');
  await phone.putAway(90);

  expect(screen.queryByText(LOCKED)).toBeNull();
});

test('with nothing enrolled, the switch is disabled and says why', async () => {
  await technicianAtHome();

  await openSettings();

  expect(
    await screen.findByText(/no fingerprint or face set up/),
  ).toBeVisible();
  expect(screen.getByRole('switch', { name: SWITCH })).toBeDisabled();
});

test('the switch works on coming back from adding a fingerprint', async () => {
  const { phone } = await technicianAtHome();
  await openSettings();

  phone.hasFingerprint = true;
  await phone.putAway(120);
  await tap(SWITCH);
  await phone.touchSensor('success');

  expect(screen.getByRole('switch', { name: SWITCH })).toBeChecked();
});

test('once it is turned off in Settings, the app no longer locks', async () => {
  const { phone } = await withLockOn();
  await openSettings();

  await tap(SWITCH);
  await phone.touchSensor('success');
  await phone.putAway(90);

  expect(screen.getByRole('switch', { name: SWITCH })).not.toBeChecked();
});

test('the next person on the phone makes their own choice', async () => {
  const { company, phone } = await withLockOn();
  await expireSignIn(company, phone);
  await phone.putAway(1);

  await signInAs(company.admin);

  expect(await screen.findByText(OFFER)).toBeVisible();
});
