import type { PaymentDetail } from '@installbay/domain/billing/types';
import { subtract } from '@installbay/domain/money';
import { refusal } from '@installbay/domain/refusals';
import { takeBackCommission } from '../commissions/ledger';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { conflict, refuseIf } from '../http/errors';
import { addToPaid, setExpiry } from './paymentEffects';
import { getPayment } from './paymentQueries';
import { whyNotTakeYearBack } from './whyNotTakeYearBack';

export async function reversePayment(
  context: Context,
  id: string,
  reason: string,
): Promise<PaymentDetail> {
  const { db, staff, now } = context;
  const payment = await lockPayment(context, id);
  const { vehicleId, invoiceId, expiryAfter, reversedByName } = payment;
  if (reversedByName) {
    throw conflict(refusal('paymentReversed', { name: reversedByName }));
  }

  if (vehicleId && expiryAfter) {
    refuseIf(await whyNotTakeYearBack(context, vehicleId, expiryAfter));
    await setExpiry(context, vehicleId, payment.expiryBefore);
  }
  if (invoiceId) {
    await addToPaid(context, invoiceId, subtract('0', payment.amount));
  }
  await takeBackCommission(context, id);
  await db
    .updateTable('payments')
    .set({ reversedAt: now, reversedBy: staff.id, reverseReason: reason })
    .where('id', '=', id)
    .execute();
  return getPayment(context, id);
}

/** A payment's vehicle and invoice never change, so they can be read before the locks. */
async function lockPayment(
  context: Context,
  id: string,
): Promise<PaymentDetail> {
  const { vehicleId, invoiceId } = await getPayment(context, id);
  await lockRows(context.db, 'vehicles', [vehicleId]);
  await lockRows(context.db, 'invoices', [invoiceId]);
  await lockRows(context.db, 'payments', [id]);
  return getPayment(context, id);
}
