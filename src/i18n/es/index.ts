import type { Translation } from '@installbay/domain/messages/translation';
import type { en } from '../en';
import { access } from './access';
import { billing } from './billing';
import { commissions } from './commissions';
import { common } from './common';
import { customers } from './customers';
import { explore } from './explore';
import { home } from './home';
import { jobs } from './jobs';
import { lock } from './lock';
import { renewals } from './renewals';
import { reports } from './reports';
import { scanning } from './scanning';
import { settings } from './settings';
import { staff } from './staff';
import { stock } from './stock';
import { vehicles } from './vehicles';

/** Latin American Spanish, model-translated from the English. */
export const es: Translation<typeof en> = {
  access,
  billing,
  commissions,
  common,
  customers,
  explore,
  home,
  jobs,
  lock,
  renewals,
  reports,
  scanning,
  settings,
  staff,
  stock,
  vehicles,
};
