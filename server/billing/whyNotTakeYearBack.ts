import { dayOf, type Day, type Instant } from '@installbay/domain/days';
import { refusal, type Refusal } from '@installbay/domain/refusals';
import { sql } from 'kysely';
import type { Context } from '../context';
import { getVehicle } from '../vehicles/queries';

/**
 * A payment's year goes back only while the expiry is still the one that it bought.
 * Otherwise the refusal names what moved it.
 */
export async function whyNotTakeYearBack(
  context: Context,
  vehicleId: string,
  boughtExpiry: Day,
): Promise<Refusal | null> {
  const { plate, renewalExpiry: expiry } = await getVehicle(context, vehicleId);
  if (expiry === boughtExpiry) {
    return null;
  }
  const move = expiry && (await findMoveTo(context, vehicleId, expiry));
  if (!move) {
    return refusal('changedMeanwhile');
  }
  const { receipt, name, createdAt } = move;
  const values = {
    plate,
    expiry,
    day: dayOf(createdAt, context.company.timeZone),
  };
  return receipt
    ? refusal('laterRenewalPayment', { ...values, receipt })
    : refusal('laterExpiryChange', { ...values, name });
}

interface ExpiryMove {
  /** Null for a change made by hand. */
  receipt: string | null;
  name: string;
  createdAt: Instant;
}

function findMoveTo(
  { db }: Context,
  vehicleId: string,
  expiry: Day,
): Promise<ExpiryMove | undefined> {
  const payments = db
    .selectFrom('payments')
    .innerJoin('staff', 'staff.id', 'payments.recordedBy')
    .select(['payments.number as receipt', 'staff.name', 'payments.createdAt'])
    .where('vehicleId', '=', vehicleId)
    .where('expiryAfter', '=', expiry)
    .where('reversedAt', 'is', null);
  return db
    .selectFrom('expiryChanges')
    .innerJoin('staff', 'staff.id', 'expiryChanges.staffId')
    .select([
      sql<string | null>`null`.as('receipt'),
      'staff.name',
      'expiryChanges.createdAt',
    ])
    .where('vehicleId', '=', vehicleId)
    .where('expiryAfter', '=', expiry)
    .unionAll(payments)
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
}
