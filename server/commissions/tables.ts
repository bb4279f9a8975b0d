import type { Instant } from '@installbay/domain/days';
import type { Money } from '@installbay/domain/money';
import type { Generated } from 'kysely';

export interface CommissionTables {
  commissions: {
    id: Generated<string>;
    staffId: string;
    sourceType: 'job' | 'payment';
    sourceId: string;
    amount: Money;
    /** Marks the negative row that an undo or a reversal adds. */
    takenBack: boolean;
    createdAt: Instant;
  };
}
