import { refusal } from '@installbay/domain/refusals';
import { whyNotFit } from '@installbay/domain/stock/availability';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import type { Context } from '../context';
import { conflict, invalid, refuseIf } from '../http/errors';
import { lockPickedUnits, type PickedIds } from './lockPickedUnits';

/** Locks an install's device and SIM, and refuses unless both are in stock. */
export async function takeUnitsFromStock(
  context: Context,
  ids: PickedIds,
): Promise<Record<UnitKind, Unit>> {
  const units = await lockPickedUnits(context, ids);
  return {
    device: await checkInStock(context, 'device', units),
    sim: await checkInStock(context, 'sim', units),
  };
}

async function checkInStock(
  context: Context,
  kind: UnitKind,
  units: Unit[],
): Promise<Unit> {
  const field = `${kind}Id`;
  const unit = units.find(picked => picked.kind === kind);
  if (!unit) {
    throw invalid(field, refusal('unitNeeded', { context: kind }));
  }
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
