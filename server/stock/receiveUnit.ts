import { whereabouts } from '@installbay/domain/stock/availability';
import { aliasKey } from '@installbay/domain/stock/labels';
import type { DeviceInput, SimInput } from '@installbay/domain/stock/schemas';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import { nameKey } from '@installbay/domain/text';
import type { Context } from '../context';
import { conflict } from '../http/errors';
import { selectUnits, toUnit, type UnitRow } from './unitRows';

type NewUnit = Pick<UnitRow, 'kind' | 'identifier' | 'alias' | 'product'>;

export function receiveDevice(
  context: Context,
  { imei, serial, model }: DeviceInput,
): Promise<Unit> {
  return receiveUnit(context, {
    kind: 'device',
    identifier: imei,
    alias: serial,
    product: model,
  });
}

export function receiveSim(
  context: Context,
  { iccid, msisdn, operator }: SimInput,
): Promise<Unit> {
  return receiveUnit(context, {
    kind: 'sim',
    identifier: iccid,
    alias: msisdn,
    product: operator,
  });
}

async function receiveUnit(
  context: Context,
  { product, ...columns }: NewUnit,
): Promise<Unit> {
  const { db, staff, now, today } = context;
  const added = await db
    .insertInto('units')
    .values({
      ...columns,
      aliasKey: columns.alias && aliasKey(columns.alias),
      productId: await findOrAddProduct(context, columns.kind, product),
      status: 'in_stock',
      receivedAt: today,
    })
    .onConflict(known => known.column('identifier').doNothing())
    .returning('id')
    .executeTakeFirst();
  const unit = toUnit(
    await selectUnits(db)
      .where('units.identifier', '=', columns.identifier)
      .executeTakeFirstOrThrow(),
  );
  if (!added) {
    throw conflict(
      whereabouts(unit),
      unit.kind === 'device' ? 'imei' : 'iccid',
    );
  }
  await db
    .insertInto('movements')
    .values({
      unitId: unit.id,
      cause: 'receipt',
      toStatus: 'in_stock',
      staffId: staff.id,
      createdAt: now,
    })
    .execute();
  return unit;
}

/** The first spelling of a model or operator stays: `fmb920` joins `FMB920`. */
async function findOrAddProduct(
  { db }: Context,
  kind: UnitKind,
  name: string,
): Promise<string> {
  const { id } = await db
    .insertInto('products')
    .values({ kind, name, nameKey: nameKey(name) })
    // An update that changes nothing, because only an update returns the existing row.
    .onConflict(known =>
      known.columns(['kind', 'nameKey']).doUpdateSet({ kind }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
