import type { Translation } from '../translation';
import type * as en from '../en/renewals';

export const renewalRefusals: Translation<typeof en.renewalRefusals> = {
  followUpNeedsNote: 'Indica qué pasó',
  nextDateInPast: 'Elige hoy o una fecha posterior',
  expiryUnchanged: 'Ese es el vencimiento actual. Elige otra fecha.',
  expiryChangedMeanwhile:
    'El vencimiento acaba de cambiar al {{expiry, day}}. Revísalo antes de cambiarlo de nuevo.',
};

export const renewalWords: Translation<typeof en.renewalWords> = {
  followUpOutcome: {
    promised: 'Promesa',
    refused: 'Rechazo',
    unreachable: 'No contesta',
    other: 'Otro',
  },
};
