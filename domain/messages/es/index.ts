import type { Translation } from '../translation';
import type { en } from '../en';
import { billingRefusals, billingWords } from './billing';
import { commonRefusals } from './common';
import { customerRefusals, customerWords } from './customers';
import { jobRefusals, jobWords } from './jobs';
import { renewalRefusals, renewalWords } from './renewals';
import { reportRefusals, reportWords } from './reports';
import { staffRefusals, staffWords } from './staff';
import { stockRefusals, stockWords } from './stock';

/** Latin American Spanish, model-translated from the English. */
export const es: Translation<typeof en> = {
  refusals: {
    ...commonRefusals,
    ...billingRefusals,
    ...customerRefusals,
    ...jobRefusals,
    ...renewalRefusals,
    ...reportRefusals,
    ...staffRefusals,
    ...stockRefusals,
  },
  ...billingWords,
  ...customerWords,
  ...jobWords,
  ...renewalWords,
  ...reportWords,
  ...staffWords,
  ...stockWords,
};
