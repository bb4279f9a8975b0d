import {
  holdLostByChange,
  whyNotChangeStatus,
} from '@installbay/domain/stock/rules';
import type { StatusChange } from '@installbay/domain/stock/schemas';
import type { UnitDetail, UnitKind } from '@installbay/domain/stock/types';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { refuseIf } from '../http/errors';
import { getUnitDetail } from './getUnitDetail';
import { moveUnit } from './moveUnit';
import { getUnit } from './queries';

export async function changeStatus(
  context: Context,
  kind: UnitKind,
  id: string,
  { status, note }: StatusChange,
): Promise<UnitDetail> {
  const { db } = context;
  await lockRows(db, 'units', [id]);
  const unit = await getUnit(context, kind, id);
  refuseIf(whyNotChangeStatus(unit, status));

  if (holdLostByChange(unit)) {
    await db
      .updateTable('jobs')
      .set(`${kind}Id`, null)
      .where(`${kind}Id`, '=', id)
      .where('status', '=', 'scheduled')
      .execute();
  }
  await moveUnit(context, unit, {
    cause: 'change',
    status,
    vehicleId: unit.vehicleId,
    note,
  });
  return getUnitDetail(context, kind, id);
}
