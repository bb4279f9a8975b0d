import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/connect';
import type { Tables } from '../database/tables';

export interface UnitRow extends Pick<
  Unit,
  'id' | 'kind' | 'status' | 'receivedAt' | 'vehicleId' | 'plate' | 'heldBy'
> {
  identifier: string;
  alias: string | null;
  product: string;
  deviceId: string | null;
}

/** The device or SIM that is fitted to the vehicle in the given column. */
export function fittedUnitId(
  kind: UnitKind,
  vehicleId: 'vehicles.id' | 'units.vehicleId',
): RawBuilder<string | null> {
  return sql`(
    select fitted.id from units fitted
    where fitted.vehicle_id = ${sql.ref(vehicleId)} and fitted.kind = ${sql.lit(kind)}
  )`;
}

export function selectUnits(
  db: Database,
): SelectQueryBuilder<Tables, 'units' | 'products', UnitRow> {
  return db
    .selectFrom('units')
    .innerJoin('products', 'products.id', 'units.productId')
    .select(({ selectFrom }) => [
      'units.id',
      'units.kind',
      'units.status',
      'units.receivedAt',
      'units.vehicleId',
      'units.identifier',
      'units.alias',
      'products.name as product',
      fittedUnitId('device', 'units.vehicleId').as('deviceId'),
      selectFrom('vehicles')
        .select('vehicles.plate')
        .whereRef('vehicles.id', '=', 'units.vehicleId')
        .as('plate'),
      jsonObjectFrom(
        selectFrom('jobs')
          .select(['jobs.id', 'jobs.number'])
          .where('jobs.status', '=', sql.lit('scheduled'))
          .where(sql<boolean>`units.id in (jobs.device_id, jobs.sim_id)`),
      ).as('heldBy'),
    ]);
}

/** Gives the shared columns the names that they have on a device or on a SIM. */
export function toUnit({
  kind,
  identifier,
  alias,
  product,
  deviceId,
  ...unit
}: UnitRow): Unit {
  if (kind === 'device') {
    return { ...unit, kind, imei: identifier, serial: alias, model: product };
  }
  return {
    ...unit,
    kind,
    iccid: identifier,
    msisdn: alias,
    operator: product,
    deviceId,
  };
}
