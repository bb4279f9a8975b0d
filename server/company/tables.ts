import type { Company } from '@installbay/domain/company';
import type { Money } from '@installbay/domain/money';
import type { GeneratedAlways } from 'kysely';

/** `in_stock` and `faulty` are keyed by product, and `expiring` by day. The rest have no key. */
export type TotalName =
  'in_stock' | 'faulty' | 'expiring' | 'unpaid' | 'customers';

export interface CompanyTables {
  company: Company;
  counters: { prefix: string; value: number };
  /** Written only by the database's own triggers. */
  totals: {
    name: GeneratedAlways<TotalName>;
    key: GeneratedAlways<string>;
    count: GeneratedAlways<number>;
    amount: GeneratedAlways<Money>;
  };
}
