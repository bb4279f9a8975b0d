import { addDays, addMonths, type Day } from '../days';

const DUE_WITHIN_DAYS = 30;
const RENEWAL_MONTHS = 12;

type RenewalState = 'overdue' | 'due' | 'current';

export function lastDueDay(today: Day): Day {
  return addDays(today, DUE_WITHIN_DAYS);
}

export function renewalState(expiry: Day, today: Day): RenewalState {
  if (expiry < today) {
    return 'overdue';
  }
  return expiry <= lastDueDay(today) ? 'due' : 'current';
}

/** Renewing early loses no days, and renewing late starts the year today. */
export function renewedExpiry(expiry: Day | null, today: Day): Day {
  const start = expiry && expiry > today ? expiry : today;
  return addMonths(start, RENEWAL_MONTHS);
}
