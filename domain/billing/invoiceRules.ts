import { addDays, type Day } from '../days';
import { LIMITS } from '../limits';
import { isMoreThan, type Money } from '../money';
import { can, type Permission } from '../permissions';
import { refusal, type Refusal } from '../refusals';
import type { Invoice } from './types';

const USUAL_DAYS_TO_PAY = 14;

export function usualDueDate(today: Day): Day {
  return addDays(today, USUAL_DAYS_TO_PAY);
}

export function isUnpaid({ status }: Pick<Invoice, 'status'>): boolean {
  return status === 'open' || status === 'partial';
}

export function isPastDue(
  invoice: Pick<Invoice, 'status' | 'dueDate'>,
  today: Day,
): boolean {
  return isUnpaid(invoice) && invoice.dueDate < today;
}

/** A reversed payment no longer stands. */
export function hasStandingPayment(invoice: Invoice): boolean {
  return isMoreThan(invoice.paid, '0');
}

export function whyNotTotal(total: Money, paid: Money = '0'): Refusal | null {
  if (!isMoreThan(total, '0')) {
    return refusal('totalNotAboveZero');
  }
  if (!isMoreThan(LIMITS.amount, total)) {
    return refusal('amountTooLarge');
  }
  return isMoreThan(paid, total) ? refusal('totalBelowPaid', { paid }) : null;
}

export function whyNotEdit(
  invoice: Invoice,
  role: { permissions: Permission[] },
): Refusal | null {
  if (invoice.status === 'void') {
    return refusal('invoiceVoid', { invoice: invoice.number });
  }
  if (hasStandingPayment(invoice) && !can(role, 'staff.admin')) {
    return refusal('onlyAdminEditsPaid', { invoice: invoice.number });
  }
  return null;
}

export function whyNotChangeCustomer(invoice: Invoice): Refusal | null {
  const values = { invoice: invoice.number, customer: invoice.customerName };
  return hasStandingPayment(invoice)
    ? refusal('invoiceKeepsCustomer', values)
    : null;
}

export function whyNotVoid(invoice: Invoice): Refusal | null {
  if (invoice.status === 'void') {
    return refusal('invoiceVoid', { invoice: invoice.number });
  }
  const values = { invoice: invoice.number, paid: invoice.paid };
  return hasStandingPayment(invoice)
    ? refusal('invoiceHasPayments', values)
    : null;
}
