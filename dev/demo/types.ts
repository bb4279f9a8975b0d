import type { Company } from '@installbay/domain/company';
import type { Money } from '@installbay/domain/money';
import type { StartingRole } from '@installbay/domain/permissions';
import type { Login } from '../logins';

export interface DemoCompany {
  settings: Omit<Company, 'apiBase'>;
  /** The first is the admin. */
  staff: [DemoLogin, ...DemoLogin[]];
  /** Left out for a company that starts empty. */
  business?: Business;
}

export interface DemoLogin extends Login {
  role: StartingRole;
}

/** The names from which a year of business is made up. */
export interface Business {
  fleetOwners: string[];
  privateOwners: string[];
  addresses: string[];
  /** Six digits follow it. */
  phonePrefix: string;
  /** `#` becomes a digit and `?` a letter. */
  platePattern: string;
  vehicleKinds: [make: string, model: string][];
  deviceModels: [string, ...string[]];
  operators: [string, ...string[]];
  iccidPrefix: string;
  renewalFee: Money;
  jobNotes: string[];
  cancelReason: string;
}
