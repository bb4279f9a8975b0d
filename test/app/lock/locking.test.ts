import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fill, onTop, restartApp, tap } from '../../support/app';
import { LOCKED, withLockOn } from '../../support/onPhone';

async function typeReasonInSheet() {
  await tap(/Next job/);
  await tap('More actions');
  await tap(/Cancel job/);
  await fill('Reason', 'Customer is away');
}

test('the app is locked at launch', async () => {
  const { company, phone } = await withLockOn();

  await restartApp(company, phone);

  expect(screen.getByText(LOCKED)).toBeVisible();
  expect(screen.queryByText(/Next job/)).toBeNull();
});

test.each([
  ['50 seconds away do not lock the app', 50, false],
  ['60 seconds away lock the app', 60, true],
  ['setting the clock back while away locks the app', -3600, true],
])('%s', async (_name, seconds, isLocked) => {
  const { phone } = await withLockOn();

  await phone.putAway(seconds);

  expect(screen.queryByText(LOCKED) !== null).toBe(isLocked);
});

test('the app switcher shows none of the content', async () => {
  const { phone } = await withLockOn();

  await phone.setAppState('inactive');
  expect(screen.queryByText(/Next job/)).toBeNull();

  await phone.setAppState('active');
  expect(screen.getByText(/Next job/)).toBeVisible();
});

test('the lock covers an open sheet and gives it back as it was', async () => {
  const { phone } = await withLockOn();
  await typeReasonInSheet();

  await phone.putAway(90);
  // A sheet is its own window on a phone, but here it lies inside the hidden screen.
  expect(
    onTop().getByText(LOCKED, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Customer is away')).toBeNull();

  await phone.touchSensor('success');
  expect(onTop().getByDisplayValue('Customer is away')).toBeVisible();
});

test('the camera stops until the app is unlocked', async () => {
  const { phone } = await withLockOn();
  await tap(/Next job/);
  await tap('Scan the device');

  await phone.putAway(90);
  expect(phone.camera.isActive).toBe(false);

  await phone.touchSensor('success');
  expect(phone.camera.isActive).toBe(true);
});

test('the system date picker closes until the app is unlocked', async () => {
  const { phone } = await withLockOn();
  await tap(/Next job/);
  await tap('Date');

  await phone.putAway(90);
  expect(phone.isDatePickerOpen).toBe(false);

  await phone.touchSensor('success');
  expect(phone.isDatePickerOpen).toBe(true);
});

describe('on Android', () => {
  let system;
  beforeEach(() => {
    system = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => system.restore());

  test('Back leaves the app, and not the screen under the lock', async () => {
    const { phone } = await withLockOn();
    await tap(/Next job/);
    await phone.putAway(90);

    await phone.pressBack();
    await phone.touchSensor('success');

    expect(phone.hasLeftApp).toBe(true);
    expect(await screen.findByText('Complete install')).toBeVisible();
  });

  test('Back does not close a sheet under the lock', async () => {
    const { phone } = await withLockOn();
    await typeReasonInSheet();
    await phone.putAway(90);

    await phone.pressBack();
    await phone.touchSensor('success');

    expect(screen.getByDisplayValue('Customer is away')).toBeVisible();
  });
});
