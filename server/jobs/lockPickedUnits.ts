import { refusal } from '@installbay/domain/refusals';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { conflict } from '../http/errors';
import { findUnits } from '../stock/queries';

export interface PickedIds {
  deviceId: string | null;
  simId: string | null;
}

/** Locks and reads a job's device and then its SIM, leaving out one that is not picked. */
export async function lockPickedUnits(
  context: Context,
  { deviceId, simId }: PickedIds,
): Promise<Unit[]> {
  const ids = [deviceId, simId].filter(id => id !== null);
  await lockRows(context.db, 'units', ids);
  const units = await findUnits(context, 'units.id', ids);
  return [pick(units, 'device', deviceId), pick(units, 'sim', simId)].filter(
    unit => unit !== null,
  );
}

function pick(units: Unit[], kind: UnitKind, id: string | null): Unit | null {
  const picked = units.find(unit => unit.id === id && unit.kind === kind);
  if (id && !picked) {
    // It may have been deleted since it was scanned. A 404 would seem to be about the job.
    throw conflict(refusal('unitGone', { context: kind }), `${kind}Id`);
  }
  return picked ?? null;
}
