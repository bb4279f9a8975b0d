import type { Company } from '@installbay/domain/company';

export interface CompanyTables {
  company: Company;
  counters: { prefix: string; value: number };
}
