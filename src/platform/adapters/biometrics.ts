import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics, UnlockResult } from '../types';

// With the PIN allowed, a phone that has only a PIN would count as enrolled.
const sensor = new ReactNativeBiometrics();
const sensorOrPin = new ReactNativeBiometrics({ allowDeviceCredentials: true });

/** Any other error is a failed try. A prompt that the system ended is nobody's fault. */
const RESULT_OF_ERROR: Record<string, UnlockResult> = {
  // Android's BiometricPrompt. Our patch to the library passes its code on.
  '3': 'cancelled', // ERROR_TIMEOUT
  '5': 'cancelled', // ERROR_CANCELED
  '7': 'lockedOut', // ERROR_LOCKOUT
  '9': 'lockedOut', // ERROR_LOCKOUT_PERMANENT
  // iOS's LAError.
  '-4': 'cancelled', // systemCancel
  '-8': 'lockedOut', // biometryLockout
  '-9': 'cancelled', // appCancel
  '-1004': 'cancelled', // notInteractive
};

interface SystemError {
  code?: string;
  message?: string;
}

function resultOf({ code = '', message = '' }: SystemError): UnlockResult {
  // On iOS the code comes only inside the error's description.
  const iosCode = message.match(/Code=(-\d+)/)?.[1];
  return RESULT_OF_ERROR[iosCode ?? code] ?? 'failed';
}

export const biometrics: Biometrics = {
  isEnrolled: () =>
    sensor.isSensorAvailable().then(
      // iOS calls an enrolled sensor unavailable while it is locked out.
      ({ available, error }) =>
        available || resultOf({ message: error }) === 'lockedOut',
      () => false,
    ),
  prompt: ({ title, cancel }) =>
    sensorOrPin
      .simplePrompt({ promptMessage: title, cancelButtonText: cancel })
      .then(({ success }) => (success ? 'success' : 'cancelled'), resultOf),
};
