import type { Instant } from '../days';
import type { Money } from '../money';
import type { Page } from '../paging';

export interface Customer {
  id: string;
  name: string;
  phone: string;
  email: string | null;
  address: string | null;
  createdAt: Instant;
  deletedAt: Instant | null;
}

export interface CustomerSummary extends Customer {
  vehicleCount: number;
  /** What is left on their open and partial invoices. Needs `billing.view`. */
  balance?: Money;
}

export interface CustomerPage extends Page<CustomerSummary> {
  count: number;
}

export interface CustomerDetail extends CustomerSummary {
  /** Vehicles with a tracker in them, whether or not the unit is on record. */
  activeCount: number;
  /** The first few of those. */
  activePlates: string[];
  /** With `overdueCount`, it needs `renewals.work`. */
  dueCount?: number;
  overdueCount?: number;
  /** Needs `jobs.assign`. */
  scheduledJobCount?: number;
  /** A customer with a history is kept when deleted, and can be restored. */
  hasHistory: boolean;
}
