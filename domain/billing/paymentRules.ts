import type { Day } from '../days';
import { isMoreThan, type Money } from '../money';
import { refusal, type Refusal } from '../refusals';
import { renewedExpiry } from '../renewals/timing';
import type { Vehicle } from '../vehicles/types';
import type { Invoice } from './types';

export function whyNotPayInvoice(invoice: Invoice): Refusal | null {
  const values = { invoice: invoice.number, balance: invoice.balance };
  if (invoice.status === 'void') {
    return refusal('invoiceVoid', values);
  }
  return invoice.status === 'paid' ? refusal('invoicePaid', values) : null;
}

export function whyNotAmount(
  { number, balance }: Pick<Invoice, 'number' | 'balance'>,
  amount: Money,
): Refusal | null {
  return isMoreThan(amount, balance)
    ? refusal('moreThanBalance', { invoice: number, balance })
    : null;
}

export function whyNotPayRenewal({
  plate,
  status,
  renewalFee = '0',
}: Vehicle): Refusal | null {
  if (status !== 'active') {
    return refusal('paymentNeedsActiveVehicle', { plate });
  }
  return isMoreThan(renewalFee, '0')
    ? null
    : refusal('paymentNeedsFee', { plate });
}

export function whyNotPaidOn(day: Day, today: Day): Refusal | null {
  return day > today ? refusal('paidInFuture') : null;
}

/** The fee or more buys one year, however large. Less buys nothing. */
export function expiryBoughtBy(
  amount: Money,
  { renewalExpiry, renewalFee = '0' }: Vehicle,
  today: Day,
): Day | null {
  return isMoreThan(renewalFee, amount)
    ? null
    : renewedExpiry(renewalExpiry, today);
}
