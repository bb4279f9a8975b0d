import type { Payment } from '@installbay/domain/billing/types';
import { can } from '@installbay/domain/permissions';
import type { RenewalDetail } from '@installbay/domain/renewals/types';
import { selectPayments } from '../billing/paymentQueries';
import type { Context } from '../context';
import { getVehicle } from '../vehicles/queries';
import { getRenewal } from './queries';

export async function getRenewalDetail(
  context: Context,
  vehicleId: string,
): Promise<RenewalDetail> {
  const [renewal, vehicle, partPayments] = await Promise.all([
    getRenewal(context, vehicleId),
    getVehicle(context, vehicleId),
    can(context.role, 'billing.view')
      ? listPartPayments(context, vehicleId)
      : undefined,
  ]);
  return { ...vehicle, ...renewal, partPayments };
}

/** The standing payments since the expiry last moved, whether by a payment or by hand. */
async function listPartPayments(
  context: Context,
  vehicleId: string,
): Promise<Payment[]> {
  const { db } = context;
  const lastMove = await db
    .selectFrom('payments')
    .select('createdAt')
    .where('vehicleId', '=', vehicleId)
    .where('expiryAfter', 'is not', null)
    .where('reversedAt', 'is', null)
    .unionAll(
      db
        .selectFrom('expiryChanges')
        .select('createdAt')
        .where('vehicleId', '=', vehicleId),
    )
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();

  let payments = selectPayments(context)
    .where('payments.vehicleId', '=', vehicleId)
    .where('payments.reversedAt', 'is', null);
  if (lastMove) {
    payments = payments.where('payments.createdAt', '>', lastMove.createdAt);
  }
  return payments.orderBy('payments.paidAt', 'desc').execute();
}
