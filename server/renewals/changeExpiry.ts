import { whyNotChangeExpiry } from '@installbay/domain/renewals/rules';
import type { ExpiryChangeInput } from '@installbay/domain/renewals/schemas';
import type { Renewal } from '@installbay/domain/renewals/types';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { refuseIf } from '../http/errors';
import { getRenewal } from './queries';

export async function changeExpiry(
  context: Context,
  vehicleId: string,
  change: ExpiryChangeInput,
): Promise<Renewal> {
  const { db, staff, now } = context;
  await lockRows(db, 'vehicles', [vehicleId]);
  const { customerId, renewalExpiry, status } = await getRenewal(
    context,
    vehicleId,
  );
  refuseIf(whyNotChangeExpiry(renewalExpiry, change.expiryBefore));

  await db
    .updateTable('vehicles')
    .set({
      renewalExpiry: change.expiryAfter,
      // As if the vehicle had been entered with its expiry.
      status: status === 'pending' ? 'active' : status,
    })
    .where('id', '=', vehicleId)
    .execute();
  await db
    .insertInto('expiryChanges')
    .values({
      ...change,
      vehicleId,
      customerId,
      staffId: staff.id,
      createdAt: now,
    })
    .execute();
  return getRenewal(context, vehicleId);
}
