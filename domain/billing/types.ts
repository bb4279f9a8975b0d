import type { Day, Instant } from '../days';
import type { Money } from '../money';

export const INVOICE_STATUSES = ['open', 'partial', 'paid', 'void'] as const;

export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const PAYMENT_METHODS = ['cash', 'bank', 'card', 'mobile'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export interface InvoiceLine {
  description: string;
  qty: number;
  unitPrice: Money;
}

export interface Invoice {
  id: string;
  number: string;
  customerId: string;
  customerName: string;
  lines: InvoiceLine[];
  taxPct: string;
  total: Money;
  paid: Money;
  /** Zero once paid or void. */
  balance: Money;
  dueDate: Day;
  status: InvoiceStatus;
  createdAt: Instant;
}

export interface InvoiceDetail extends Invoice {
  customerPhone: string;
  customerEmail: string | null;
  customerAddress: string | null;
  createdByName: string | null;
  voidedAt: Instant | null;
  voidedByName: string | null;
  voidReason: string | null;
}

export interface Payment {
  id: string;
  /** Of its receipt, such as `RCT-0042`. */
  number: string;
  customerId: string;
  customerName: string;
  invoiceId: string | null;
  invoiceNumber: string | null;
  /** Set on a renewal payment. */
  vehicleId: string | null;
  plate: string | null;
  amount: Money;
  method: PaymentMethod;
  paidAt: Instant;
  reference: string;
  recordedBy: string;
  recordedByName: string | null;
  /** Both expiries are set only on a payment that bought a year. */
  expiryBefore: Day | null;
  expiryAfter: Day | null;
  reversedAt: Instant | null;
}

export interface PaymentDetail extends Payment {
  /** What is owed on its invoice now. */
  invoiceBalance: Money | null;
  reversedByName: string | null;
  reverseReason: string | null;
  /** Only on a renewal payment, for whoever earned it or may see everyone's. */
  commission?: Money;
}

export interface Receivables {
  total: Money;
  invoiceCount: number;
}
