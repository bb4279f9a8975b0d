import type { PaymentMethod } from '../billing/types';
import type { Day, Instant } from '../days';
import type { JobStatus, JobType } from '../jobs/types';
import type { Money } from '../money';
import type { FollowUpOutcome } from '../renewals/types';

/** Whose history it is. */
export interface TimelineSubject {
  kind: 'customer' | 'vehicle';
  id: string;
}

export interface JobEvent {
  kind: 'job';
  number: string;
  type: JobType;
  status: JobStatus | 'undone';
  alreadyFitted: boolean;
  technicianId: string;
}

export interface InvoiceEvent {
  kind: 'invoice';
  total: Money;
  isVoid: boolean;
}

export interface PaymentEvent {
  kind: 'payment';
  amount: Money;
  method: PaymentMethod;
  /** Set if the payment bought a year. */
  expiryAfter: Day | null;
  isReversed: boolean;
}

export type TimelineEvent =
  | JobEvent
  | InvoiceEvent
  | PaymentEvent
  | { kind: 'followUp'; outcome: FollowUpOutcome }
  | { kind: 'expiryChange'; expiryAfter: Day }
  | { kind: 'move'; fromName: string; toName: string }
  | { kind: 'markedRemoved' };

/** One record as it stands now: a reversed payment is still one item, marked. */
export interface TimelineItem {
  /** The id of the job, invoice, payment or other record. */
  id: string;
  at: Instant;
  event: TimelineEvent;
  staffName: string | null;
  vehicleId: string | null;
  plate: string | null;
  invoiceNumber: string | null;
  /** What someone wrote: a follow-up's note, or the reason for a step. */
  note: string | null;
}
