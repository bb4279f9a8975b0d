import { refusal } from '@installbay/domain/refusals';
import {
  aliasKey,
  aliasOf,
  identifierOf,
  productOf,
  UNIT_FIELDS,
} from '@installbay/domain/stock/labels';
import { isCorrection, whyNotEdit } from '@installbay/domain/stock/rules';
import type { UnitEdit } from '@installbay/domain/stock/schemas';
import type { UnitDetail, UnitKind } from '@installbay/domain/stock/types';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { conflict, invalid } from '../http/errors';
import { getUnitDetail } from './getUnitDetail';
import { moveUnit } from './moveUnit';
import { findOrAddProduct } from './products';
import { findUnits } from './queries';

export async function editUnit(
  context: Context,
  kind: UnitKind,
  id: string,
  edit: UnitEdit,
): Promise<UnitDetail> {
  const { db } = context;
  const productId = await findOrAddProduct(context, kind, productOf(edit));
  await lockRows(db, 'units', [id]);
  const unit = await getUnitDetail(context, kind, id);
  await checkEdit(context, unit, edit);

  const identifier = identifierOf(edit);
  const alias = aliasOf(edit);
  await db
    .updateTable('units')
    .set({ productId, identifier, alias, aliasKey: alias && aliasKey(alias) })
    .where('id', '=', id)
    .execute();
  if (isCorrection(unit, identifier)) {
    await moveUnit(context, unit, {
      cause: 'change',
      status: unit.status,
      vehicleId: unit.vehicleId,
      previousIdentifier: identifierOf(unit),
      note: edit.note ?? undefined,
    });
  }
  return getUnitDetail(context, kind, id);
}

async function checkEdit(
  context: Context,
  unit: UnitDetail,
  edit: UnitEdit,
): Promise<void> {
  const [owner] = await findUnits(context, 'units.identifier', [
    identifierOf(edit),
  ]);
  if (owner && owner.id !== unit.id) {
    throw conflict(
      refusal('identifierTaken', { context: unit.kind }),
      UNIT_FIELDS[unit.kind].identifier,
    );
  }
  const reason = whyNotEdit(unit, edit);
  if (reason) {
    throw invalid('note', reason);
  }
}
