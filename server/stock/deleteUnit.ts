import { whyNotDelete } from '@installbay/domain/stock/rules';
import type { UnitKind } from '@installbay/domain/stock/types';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { refuseIf } from '../http/errors';
import { getUnitDetail } from './getUnitDetail';

export async function deleteUnit(
  context: Context,
  kind: UnitKind,
  id: string,
): Promise<void> {
  const { db } = context;
  await lockRows(db, 'units', [id]);
  refuseIf(whyNotDelete(await getUnitDetail(context, kind, id)));

  await db.deleteFrom('movements').where('unitId', '=', id).execute();
  await db.deleteFrom('units').where('id', '=', id).execute();
}
