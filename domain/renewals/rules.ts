import { dayOf, type Day } from '../days';
import { isMoreThan, type Money } from '../money';
import { refusal, type Refusal } from '../refusals';
import { renewedExpiry } from './timing';
import type { FollowUpSummary, Renewal } from './types';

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

/** The last follow-up, unless the vehicle has since been renewed, which settles what was promised. */
export function openFollowUp(
  { lastFollowUp, renewalExpiry }: Renewal,
  timeZone: string,
): FollowUpSummary | null {
  if (!lastFollowUp || !renewalExpiry) {
    return lastFollowUp;
  }
  const calledOn = dayOf(lastFollowUp.createdAt, timeZone);
  const earliestExpiryIfRenewed = renewedExpiry(null, calledOn);
  return renewalExpiry < earliestExpiryIfRenewed ? lastFollowUp : null;
}

/** Whether the day set for the next call has come. */
export function isCallDue({ nextDate }: FollowUpSummary, today: Day): boolean {
  return nextDate !== null && nextDate <= today;
}

export function hasFee({ renewalFee = '0' }: { renewalFee?: Money }): boolean {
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
