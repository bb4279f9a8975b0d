import { screen } from '@testing-library/react-native';
import { fill, tap } from '../support/app';
import { LOCKED, withLockOn } from '../support/onPhone';

test('8. Biometric lock: it appears after 90 seconds away, and a fingerprint opens the app where it was left', async () => {
  const { phone } = await withLockOn();
  await tap(/Next job/);
  await fill('Notes', 'Behind the glove box');

  await phone.putAway(90);
  expect(screen.getByText(LOCKED)).toBeVisible();
  expect(screen.queryByDisplayValue('Behind the glove box')).toBeNull();

  await phone.touchSensor('success');
  expect(screen.queryByText(LOCKED)).toBeNull();
  expect(screen.getByDisplayValue('Behind the glove box')).toBeVisible();
});
