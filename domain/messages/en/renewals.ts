export const renewalRefusals = {};

export const renewalWords = {
  followUpOutcome: {
    promised: 'Promised',
    refused: 'Refused',
    unreachable: 'Unreachable',
    other: 'Other',
  },
};
