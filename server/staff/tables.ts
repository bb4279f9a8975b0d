import type { Money } from '@installbay/domain/money';
import type { Permission } from '@installbay/domain/permissions';
import type { Generated } from 'kysely';

export interface StaffTables {
  roles: {
    id: Generated<string>;
    name: string;
    nameKey: string;
    permissions: Permission[];
  };
  staff: {
    id: Generated<string>;
    name: string;
    nameKey: string;
    email: string;
    roleId: string;
    active: Generated<boolean>;
    installCommission: Generated<Money>;
    renewalCommissionPct: Generated<string>;
    passwordHash: string;
    mustChangePassword: boolean;
  };
}
