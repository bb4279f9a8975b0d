import { whereabouts } from '@installbay/domain/stock/availability';
import {
  aliasOf,
  identifierOf,
  productOf,
  UNIT_FIELDS,
} from '@installbay/domain/stock/labels';
import type { UnitInput } from '@installbay/domain/stock/schemas';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import type { Context } from '../context';
import { conflict } from '../http/errors';
import { receiveBatch } from './receiveBatch';
import { selectUnits, toUnit } from './unitRows';

export async function receiveUnit(
  context: Context,
  kind: UnitKind,
  input: UnitInput,
): Promise<Unit> {
  const identifier = identifierOf(input);
  const { receivedCount } = await receiveBatch(context, kind, {
    product: productOf(input),
    units: [{ identifier, alias: aliasOf(input) }],
  });
  const unit = toUnit(
    await selectUnits(context.db)
      .where('units.identifier', '=', identifier)
      .executeTakeFirstOrThrow(),
  );
  if (receivedCount === 0) {
    throw conflict(whereabouts(unit), UNIT_FIELDS[kind].identifier);
  }
  return unit;
}
