import type { Day, Instant } from '../days';
import type { Money } from '../money';

export interface Commission {
  id: string;
  staffId: string;
  sourceType: 'job' | 'payment';
  sourceId: string;
  /** Negative when it was taken back. */
  amount: Money;
  takenBack: boolean;
  createdAt: Instant;
  plate: string;
  jobNumber: string | null;
}

/** The counts leave out what has been taken back since, in whichever month. */
export interface CommissionMonth {
  /** Its first day. */
  month: Day;
  total: Money;
  installs: number;
  renewals: number;
}
