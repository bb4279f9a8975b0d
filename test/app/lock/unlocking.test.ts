import { screen } from '@testing-library/react-native';
import { fill, restartApp, signInAs, tap } from '../../support/app';
import { LOCKED, withLockOn } from '../../support/onPhone';

const TOO_MANY = /Too many failed tries/;

/** The first prompt opens by itself, and each later one from the button. */
async function answerPrompts(phone, result, count) {
  await phone.touchSensor(result);
  for (let answered = 1; answered < count; answered += 1) {
    await tap('Unlock');
    await phone.touchSensor(result);
  }
}

async function lockedApp() {
  const app = await withLockOn();
  await app.phone.putAway(90);
  return app;
}

test('the fifth failure returns to Sign in and removes the token', async () => {
  const { phone } = await lockedApp();

  await answerPrompts(phone, 'failed', 5);

  expect(await screen.findByText(TOO_MANY)).toBeVisible();
  expect(phone.token).toBeNull();
});

test('the system’s own lock-out counts as the fifth failure', async () => {
  const { phone } = await lockedApp();

  await phone.touchSensor('lockedOut');

  expect(await screen.findByText(TOO_MANY)).toBeVisible();
});

test('a cancelled prompt is no failure', async () => {
  const { phone } = await lockedApp();

  await answerPrompts(phone, 'cancelled', 6);

  expect(screen.getByText(LOCKED)).toBeVisible();
  expect(screen.queryByText(/left before/)).toBeNull();
});

test('a cancelled prompt does not open again by itself', async () => {
  const { phone } = await lockedApp();

  await phone.setAppState('inactive');
  await phone.touchSensor('cancelled');
  await phone.setAppState('active');

  expect(phone.answerPrompt).toBeNull();
});

test('a restart does not give the tries back', async () => {
  const { company, phone } = await lockedApp();
  await answerPrompts(phone, 'failed', 4);

  await restartApp(company, phone);

  expect(screen.getByText(/^1 try left/)).toBeVisible();
});

test('unlocking gives the tries back', async () => {
  const { phone } = await lockedApp();
  await answerPrompts(phone, 'failed', 4);
  await tap('Unlock');
  await phone.touchSensor('success');

  await phone.putAway(90);
  await phone.touchSensor('failed');

  expect(screen.getByText(/^4 tries left/)).toBeVisible();
});

test('a long time on the phone’s PIN screen does not lock the app again', async () => {
  const { phone } = await lockedApp();

  await phone.putAway(90, () => phone.touchSensor('success'));

  expect(screen.getByText(/Next job/)).toBeVisible();
});

test('the password after a lock-out returns to the form as it was', async () => {
  const { phone, technician } = await withLockOn();
  await tap(/Next job/);
  await fill('Notes', 'Behind the glove box');
  await phone.putAway(90);
  await phone.touchSensor('lockedOut');

  await signInAs(technician);

  expect(await screen.findByDisplayValue('Behind the glove box')).toBeVisible();
});

test('the password is offered in place of a fingerprint, and the lock stays on', async () => {
  const { phone, technician } = await lockedApp();
  await phone.touchSensor('cancelled');

  await tap('Sign in with password');
  await signInAs(technician);
  await screen.findByText(/Next job/);
  await phone.putAway(90);

  expect(screen.getByText(LOCKED)).toBeVisible();
});

test('with no signal, the sign-in cannot be given up for a password', async () => {
  const { phone } = await lockedApp();

  await phone.setOnline(false);

  expect(
    screen.getByRole('button', { name: 'Sign in with password' }),
  ).toBeDisabled();
});
