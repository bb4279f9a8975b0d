import type { Translation } from '../translation';
import type * as en from '../en/renewals';

export const renewalRefusals: Translation<typeof en.renewalRefusals> = {
  followUpNeedsNote: 'Indiquez ce qui s’est passé',
  nextDateInPast: 'Choisissez aujourd’hui ou une date ultérieure',
  expiryUnchanged: 'C’est l’échéance actuelle. Choisissez une autre date.',
  expiryChangedMeanwhile:
    'L’échéance vient de passer au {{expiry, day}}. Vérifiez-la avant de la modifier à nouveau.',
};

export const renewalWords: Translation<typeof en.renewalWords> = {
  followUpOutcome: {
    promised: 'Promesse',
    refused: 'Refus',
    unreachable: 'Injoignable',
    other: 'Autre',
  },
};
