export const renewalRefusals = {
  followUpNeedsNote: 'Say what happened',
  nextDateInPast: 'Choose today or a later date',
  expiryUnchanged: 'This is the present expiry. Choose another date.',
  expiryChangedMeanwhile:
    'The expiry has just changed to {{expiry, day}}. Check it before changing it again.',
};

export const renewalWords = {
  followUpOutcome: {
    promised: 'Promised',
    refused: 'Refused',
    unreachable: 'Unreachable',
    other: 'Other',
  },
};
