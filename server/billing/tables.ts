import type {
  InvoiceLine,
  InvoiceStatus,
  PaymentMethod,
} from '@installbay/domain/billing/types';
import type { Day, Instant } from '@installbay/domain/days';
import type { Money } from '@installbay/domain/money';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface BillingTables {
  invoices: {
    id: Generated<string>;
    number: string;
    customerId: string;
    lines: JSONColumnType<InvoiceLine[]>;
    taxPct: string;
    total: Money;
    paid: Generated<Money>;
    dueDate: Day;
    createdAt: Instant;
    createdBy: string;
    voidedAt: Instant | null;
    voidedBy: string | null;
    voidReason: string | null;
    status: GeneratedAlways<InvoiceStatus>;
    /** Zero once paid or void. */
    balance: GeneratedAlways<Money>;
  };
  payments: {
    id: Generated<string>;
    number: string;
    customerId: string;
    invoiceId: string | null;
    vehicleId: string | null;
    amount: Money;
    method: PaymentMethod;
    paidAt: Instant;
    reference: string;
    recordedBy: string;
    createdAt: Instant;
    /** Both expiries are set only on a payment that bought a year. */
    expiryBefore: Day | null;
    expiryAfter: Day | null;
    reversedAt: Instant | null;
    reversedBy: string | null;
    reverseReason: string | null;
  };
}
