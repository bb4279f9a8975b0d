import type { PaymentMethod } from '@installbay/domain/billing/types';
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

interface DemoLogin extends Login {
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
  billing: Billing;
}

export interface Product {
  /** `{plate}` becomes the vehicle's plate. */
  description: string;
  unitPrice: Money;
}

export interface Billing {
  taxPct: string;
  /** On the invoice of every new tracker, at times with one of the extras. */
  sale: Product[];
  extras: Product[];
  /** Priced so that with tax it comes to the renewal fee. */
  renewal: Product;
  /** Filled as `platePattern` is. */
  referencePatterns: Record<PaymentMethod, string>;
  voidReason: string;
  reverseReason: string;
  followUpNotes: Record<'promised' | 'refused' | 'unreachable', string[]>;
}
