import { biometrics } from '@/platform/adapters/biometrics';

const mockNative = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };

jest.mock('react-native-biometrics', () => {
  require('react-native').NativeModules.ReactNativeBiometrics = {
    isSensorAvailable: options => mockNative.isSensorAvailable(options),
    simplePrompt: options => mockNative.simplePrompt(options),
  };
  return jest.requireActual('react-native-biometrics');
});

const TEXTS = { title: 'Unlock Installbay', cancel: 'Not now' };

const iosError = code => ({
  code: 'biometric_error',
  message: `Error Domain=com.apple.LocalAuthentication Code=${code} "Erreur"`,
});
const androidError = code => ({ code: String(code), message: 'Erreur' });

test('the prompt shows our words and falls back on the device PIN', async () => {
  mockNative.simplePrompt.mockResolvedValue({ success: true });

  await biometrics.prompt(TEXTS);

  expect(mockNative.simplePrompt.mock.lastCall[0]).toMatchObject({
    promptMessage: 'Unlock Installbay',
    cancelButtonText: 'Not now',
    allowDeviceCredentials: true,
  });
});

test.each([
  ['a known finger', 'success', { success: true }],
  ['Cancel', 'cancelled', { success: false, error: 'User cancellation' }],
])('%s gives %s', async (_cause, result, answer) => {
  mockNative.simplePrompt.mockResolvedValue(answer);

  expect(await biometrics.prompt(TEXTS)).toBe(result);
});

test.each([
  ['a lock-out on Android', 'lockedOut', androidError(7)],
  ['a lasting lock-out on Android', 'lockedOut', androidError(9)],
  ['a prompt that Android took away', 'cancelled', androidError(5)],
  ['a prompt left to time out on Android', 'cancelled', androidError(3)],
  ['a finger that Android cannot process', 'failed', androidError(2)],
  ['a lock-out on iOS', 'lockedOut', iosError(-8)],
  ['a prompt that iOS took away', 'cancelled', iosError(-4)],
  ['a wrong face on iOS', 'failed', iosError(-1)],
])('%s gives %s, in any language', async (_cause, result, error) => {
  mockNative.simplePrompt.mockRejectedValue(error);

  expect(await biometrics.prompt(TEXTS)).toBe(result);
});

test('a phone with a fingerprint is enrolled', async () => {
  mockNative.isSensorAvailable.mockResolvedValue({ available: true });

  expect(await biometrics.isEnrolled()).toBe(true);
});

test('a phone with only a PIN is not enrolled', async () => {
  mockNative.isSensorAvailable.mockImplementation(async options =>
    options.allowDeviceCredentials
      ? { available: true }
      : { available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' },
  );

  expect(await biometrics.isEnrolled()).toBe(false);
});

test('an iPhone is still enrolled during a lock-out', async () => {
  mockNative.isSensorAvailable.mockResolvedValue({
    available: false,
    error: iosError(-8).message,
  });

  expect(await biometrics.isEnrolled()).toBe(true);
});

test('a sensor that cannot be asked counts as not enrolled', async () => {
  mockNative.isSensorAvailable.mockRejectedValue(
    new Error('Error detecting biometrics availability'),
  );

  expect(await biometrics.isEnrolled()).toBe(false);
});
