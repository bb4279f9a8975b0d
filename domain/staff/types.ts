import type { Company } from '../company';
import type { Day, Instant } from '../days';
import type { Money } from '../money';
import type { Permission } from '../permissions';

export interface Role {
  id: string;
  name: string;
  permissions: Permission[];
}

export interface Staff {
  id: string;
  /** The same as `id`: one server holds both the accounts and the data. */
  authUserId: string;
  name: string;
  email: string;
  roleId: string;
  active: boolean;
  installCommission: Money;
  renewalCommissionPct: string;
  /** True while they hold only a one-time password. */
  mustChangePassword: boolean;
}

export interface RoleSummary extends Role {
  /** Everyone who holds it, active or not. */
  staffCount: number;
}

export interface StaffMember extends Staff {
  roleName: string;
  permissions: Permission[];
}

export interface StaffDetail extends StaffMember {
  scheduledJobCount: number;
}

export interface StaffWithPassword extends StaffDetail {
  /** It is never stored, so a replayed reply comes without it. */
  oneTimePassword?: string;
}

export interface Me {
  staff: Staff;
  role: Role;
  company: Company;
  today: Day;
  /** The server's clock, so that the app never trusts the phone's. */
  now: Instant;
}

export interface SignedIn extends Me {
  token: string;
  expiresAt: Instant;
}
