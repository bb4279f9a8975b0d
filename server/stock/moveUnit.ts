import type {
  MovementCause,
  Unit,
  UnitStatus,
} from '@installbay/domain/stock/types';
import type { Context } from '../context';

interface Move {
  cause: MovementCause;
  status: UnitStatus;
  /** The vehicle that the unit is in afterwards. */
  vehicleId: string | null;
  jobId?: string;
  note?: string;
  previousIdentifier?: string;
}

/** The one way that a status changes, so that every change has its movement. Lock the unit first. */
export async function moveUnit(
  { db, staff, now }: Context,
  unit: Unit,
  { status, vehicleId, ...record }: Move,
): Promise<void> {
  const change = db
    .updateTable('units')
    .set({ status, vehicleId })
    .where('id', '=', unit.id);
  await db
    .with('change', () => change)
    .insertInto('movements')
    .values({
      ...record,
      unitId: unit.id,
      fromStatus: unit.status,
      toStatus: status,
      vehicleId: vehicleId ?? unit.vehicleId,
      staffId: staff.id,
      createdAt: now,
    })
    .execute();
}
