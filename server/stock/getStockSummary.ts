import {
  UNIT_KINDS,
  type StockSummary,
  type Unit,
  type UnitKind,
} from '@installbay/domain/stock/types';
import { sql } from 'kysely';
import type { Context } from '../context';
import { selectHolds } from './holds';
import { selectMovements } from './movements';
import { listLowProducts, unitsOfProduct } from './products';
import { findUnits } from './queries';

const INSTALLS_SHOWN = 3;
const MOVEMENTS_SHOWN = 5;

export async function getStockSummary(context: Context): Promise<StockSummary> {
  const [inStock, faulty, low, toHandOut, latest] = await Promise.all([
    countByKind(context, 'in_stock'),
    countByKind(context, 'faulty'),
    listLowProducts(context),
    listToHandOut(context),
    listLatest(context),
  ]);
  return { inStock, faulty, low, toHandOut, latest };
}

function countByKind(
  { db }: Context,
  status: 'in_stock' | 'faulty',
): Promise<Record<UnitKind, number>> {
  const units = unitsOfProduct(status);
  return db
    .selectFrom('products')
    .select(
      UNIT_KINDS.map(kind =>
        sql<number>`coalesce(sum(${units}) filter (where kind = ${kind}), 0)::integer`.as(
          kind,
        ),
      ),
    )
    .executeTakeFirstOrThrow();
}

async function listToHandOut(
  context: Context,
): Promise<StockSummary['toHandOut']> {
  const installs = await selectHolds(context)
    .select(['jobs.deviceId', 'jobs.simId'])
    .where('jobs.type', '=', 'install')
    .where(
      ({ fn }) => fn.coalesce('jobs.deviceId', 'jobs.simId'),
      'is not',
      null,
    )
    .orderBy('jobs.datedAt')
    .orderBy('jobs.createdAt')
    .limit(sql.lit(INSTALLS_SHOWN))
    .execute();
  return withUnits(
    context,
    installs.flatMap(({ deviceId, simId, ...hold }) =>
      [deviceId, simId]
        .filter(id => id !== null)
        .map(unitId => ({ unitId, hold })),
    ),
  );
}

async function listLatest(context: Context): Promise<StockSummary['latest']> {
  const movements = await selectMovements(context)
    .orderBy('movements.createdAt', 'desc')
    .orderBy('movements.position', 'desc')
    .limit(sql.lit(MOVEMENTS_SHOWN))
    .execute();
  return withUnits(
    context,
    movements.map(movement => ({ unitId: movement.unitId, movement })),
  );
}

async function withUnits<Row extends { unitId: string }>(
  context: Context,
  rows: Row[],
): Promise<(Omit<Row, 'unitId'> & { unit: Unit })[]> {
  const ids = rows.map(row => row.unitId);
  const units = await findUnits(context, 'units.id', ids);
  return rows.flatMap(({ unitId, ...row }) =>
    units.filter(unit => unit.id === unitId).map(unit => ({ ...row, unit })),
  );
}
