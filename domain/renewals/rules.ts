import type { Day } from '../days';
import { isMoreThan } from '../money';
import { refusal, type Refusal } from '../refusals';
import type { Renewal } from './types';

export function whyNotFollowUpOn(
  nextDate: Day | null,
  today: Day,
): Refusal | null {
  return nextDate && nextDate < today ? refusal('nextDateInPast') : null;
}

export function whyNotChangeExpiry(
  expiry: Day | null,
  seenExpiry: Day | null,
): Refusal | null {
  if (expiry === seenExpiry) {
    return null;
  }
  return expiry
    ? refusal('expiryChangedMeanwhile', { expiry })
    : refusal('changedMeanwhile');
}

/** Whether the day set for the next call has come. */
export function isCallDue(
  { lastFollowUp }: Pick<Renewal, 'lastFollowUp'>,
  today: Day,
): boolean {
  const nextDate = lastFollowUp?.nextDate;
  return nextDate ? nextDate <= today : false;
}

export function hasFee({ renewalFee }: Renewal): boolean {
  return isMoreThan(renewalFee, '0');
}

/** What keeps a vehicle from being chased and renewed in the usual way. */
export type Obstacle = 'customerDeleted' | 'pending' | 'removed' | 'noFee';

export function obstacleTo(renewal: Renewal): Obstacle | null {
  if (renewal.customerDeletedAt) {
    return 'customerDeleted';
  }
  if (renewal.status !== 'active') {
    return renewal.status;
  }
  return hasFee(renewal) ? null : 'noFee';
}
