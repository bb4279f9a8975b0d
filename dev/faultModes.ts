export const FAULT_MODES = {
  none: 'Answer normally',
  delay: 'Answer after 3 seconds',
  timeOut: 'Never answer',
  refuse: 'Refuse with 503',
  loseReply: 'Do the work, then lose the reply',
  signInPage: 'Answer with a Wi-Fi sign-in page',
} as const;

export type FaultMode = keyof typeof FAULT_MODES;
