import type { Instant } from '@installbay/domain/days';
import type { Generated } from 'kysely';

export interface CustomerTables {
  customers: {
    id: Generated<string>;
    name: string;
    nameKey: string;
    phone: string;
    phoneDigits: string;
    email: string | null;
    address: string | null;
    createdAt: Instant;
    deletedAt: Instant | null;
  };
}
