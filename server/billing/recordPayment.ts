import { expiryBoughtBy } from '@installbay/domain/billing/paymentRules';
import type { PaymentInput } from '@installbay/domain/billing/schemas';
import type { PaymentDetail } from '@installbay/domain/billing/types';
import { percentOf } from '@installbay/domain/money';
import { creditCommission } from '../commissions/ledger';
import { nextNumber } from '../company/numbers';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { checkPayment } from './checkPayment';
import { addToPaid, setExpiry } from './paymentEffects';
import { getPayment } from './paymentQueries';

export async function recordPayment(
  context: Context,
  input: PaymentInput,
): Promise<PaymentDetail> {
  const { db, staff, now, today } = context;
  await lockRows(db, 'vehicles', [input.vehicleId]);
  await lockRows(db, 'invoices', [input.invoiceId]);
  const { customerId, paidAt, vehicle } = await checkPayment(context, input);
  const expiryAfter = vehicle && expiryBoughtBy(input.amount, vehicle, today);

  const { id } = await db
    .insertInto('payments')
    .values({
      ...input,
      customerId,
      paidAt,
      number: await nextNumber(db, 'RCT'),
      expiryBefore: expiryAfter && vehicle.renewalExpiry,
      expiryAfter,
      recordedBy: staff.id,
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (input.invoiceId) {
    await addToPaid(context, input.invoiceId, input.amount);
  }
  if (expiryAfter) {
    await setExpiry(context, vehicle.id, expiryAfter);
  }
  if (vehicle) {
    await creditCommission(context, {
      staffId: staff.id,
      sourceType: 'payment',
      sourceId: id,
      amount: percentOf(input.amount, staff.renewalCommissionPct),
    });
  }
  return getPayment(context, id);
}
