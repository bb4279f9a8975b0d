export const lock = {
  title: 'Installbay is locked',
  hint: 'Use your fingerprint, your face or the phone’s PIN.',
  unlock: 'Unlock',
  prompt: 'Unlock Installbay',
  notRecognised: 'That was not recognised',
  triesLeft_one: '{{count}} try left before you need your password.',
  triesLeft_other: '{{count}} tries left before you need your password.',
  usePassword: 'Sign in with password',
  passwordNeedsSignal: 'Signing in with your password needs a connection.',
  tooManyTries: 'Too many failed tries. Sign in with your password.',

  setting: 'Fingerprint lock',
  settingHint: 'Locks the app at launch and after a minute away',
  notEnrolled:
    'This phone has no fingerprint or face set up. Add one in the phone’s settings to use the lock.',
  confirmPrompt: 'Confirm that it is you',
  turnedOn: 'The lock is on',
  turnedOff: 'The lock is off',

  offerTitle: 'Lock Installbay with your fingerprint?',
  offerMessage:
    'It keeps your company’s data private when you put the phone down. You can change this in Settings.',
  turnOn: 'Turn on the lock',
  notNow: 'Not now',
};
