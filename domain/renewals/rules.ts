import type { Day } from '../days';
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
