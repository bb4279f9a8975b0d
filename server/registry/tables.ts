import type { Company } from '@installbay/domain/company';
import type { Kysely } from 'kysely';

export interface RegistryTables {
  companies: Company;
}

export type RegistryDatabase = Kysely<RegistryTables>;
