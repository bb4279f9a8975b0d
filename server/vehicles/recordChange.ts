import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { Context } from '../context';

type Change =
  { kind: 'move'; newCustomerId: string } | { kind: 'markedRemoved' };

/** Takes the vehicle as it was before the change. */
export async function recordChange(
  { db, staff, now }: Context,
  vehicle: Vehicle,
  change: Change,
): Promise<void> {
  await db
    .insertInto('vehicleChanges')
    .values({
      ...change,
      vehicleId: vehicle.id,
      customerId: vehicle.customerId,
      staffId: staff.id,
      createdAt: now,
    })
    .execute();
}
