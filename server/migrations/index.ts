import { company } from './001-company';
import { staff } from './002-staff';
import { customers } from './003-customers';
import { stock } from './004-stock';
import { jobs } from './005-jobs';
import { billing } from './006-billing';
import { renewals } from './007-renewals';
import { totals } from './008-totals';

/** A released script never changes: add another. */
export const companyMigrations = {
  '001-company': company,
  '002-staff': staff,
  '003-customers': customers,
  '004-stock': stock,
  '005-jobs': jobs,
  '006-billing': billing,
  '007-renewals': renewals,
  '008-totals': totals,
};
