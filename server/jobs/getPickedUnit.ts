import { refusal } from '@installbay/domain/refusals';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import type { Context } from '../context';
import { conflict } from '../http/errors';
import { findUnits } from '../stock/queries';

/** A unit may be deleted after it was picked. A 404 would seem to be about the job. */
export async function getPickedUnit(
  context: Context,
  kind: UnitKind,
  id: string,
): Promise<Unit> {
  const [unit] = await findUnits(context, 'units.id', [id]);
  if (unit?.kind !== kind) {
    throw conflict(refusal('unitGone', { context: kind }), `${kind}Id`);
  }
  return unit;
}
