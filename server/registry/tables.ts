import type { Company } from '@installbay/domain/company';
import type { Instant } from '@installbay/domain/days';
import type { QuoteInput } from '@installbay/domain/quotes/schemas';
import type { Generated, Kysely } from 'kysely';
import type { ThrottleTables } from '../throttle/tables';

export interface RegistryTables extends ThrottleTables {
  companies: Company;
  quoteRequests: QuoteInput & {
    id: Generated<string>;
    createdAt: Instant;
    requestHash: string;
  };
}

export type RegistryDatabase = Kysely<RegistryTables>;
