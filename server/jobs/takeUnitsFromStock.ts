import { refusal } from '@installbay/domain/refusals';
import { whyNotFit } from '@installbay/domain/stock/availability';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { conflict, invalid, refuseIf } from '../http/errors';
import { getPickedUnit } from './getPickedUnit';

/** Locks an install's device and SIM, and refuses unless both are in stock. */
export async function takeUnitsFromStock(
  context: Context,
  deviceId: string | null,
  simId: string | null,
): Promise<Record<UnitKind, Unit>> {
  await lockRows(context.db, 'units', [deviceId, simId]);
  return {
    device: await getUnitInStock(context, 'device', deviceId),
    sim: await getUnitInStock(context, 'sim', simId),
  };
}

async function getUnitInStock(
  context: Context,
  kind: UnitKind,
  id: string | null,
): Promise<Unit> {
  const field = `${kind}Id`;
  if (!id) {
    throw invalid(field, refusal('unitNeeded', { context: kind }));
  }
  const unit = await getPickedUnit(context, kind, id);
  if (unit.status === 'installed' && unit.plate) {
    // Whoever loses a race for a unit is told who won.
    const person = await findFitter(context, unit);
    throw conflict(
      refusal('unitFittedBy', { context: kind, plate: unit.plate, person }),
      field,
    );
  }
  refuseIf(whyNotFit(unit), field);
  return unit;
}

async function findFitter({ db }: Context, unit: Unit): Promise<string> {
  const { name } = await db
    .selectFrom('movements')
    .innerJoin('staff', 'staff.id', 'movements.staffId')
    .select('staff.name')
    .where('movements.unitId', '=', unit.id)
    .where('movements.cause', 'in', ['install', 'undo'])
    .orderBy('movements.position', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  return name;
}
