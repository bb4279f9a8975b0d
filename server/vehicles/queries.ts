import type { Page } from '@installbay/domain/paging';
import { can } from '@installbay/domain/permissions';
import { codeKey } from '@installbay/domain/text';
import type { VehicleFilter } from '@installbay/domain/vehicles/schemas';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import {
  expressionBuilder,
  sql,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../context';
import { customerMatches } from '../customers/queries';
import { readPage } from '../database/paging';
import { containing, narrowed } from '../database/search';
import type { Tables } from '../database/tables';
import { fittedUnitId } from '../stock/unitRows';

export function selectVehicles({
  db,
  role,
}: Context): SelectQueryBuilder<Tables, 'vehicles' | 'customers', Vehicle> {
  return db
    .selectFrom('vehicles')
    .innerJoin('customers', 'customers.id', 'vehicles.customerId')
    .select(({ selectFrom }) => [
      'vehicles.id',
      'vehicles.customerId',
      'customers.name as customerName',
      'vehicles.plate',
      'vehicles.make',
      'vehicles.model',
      'vehicles.status',
      'vehicles.renewalExpiry',
      fittedUnitId('device', 'vehicles.id').as('deviceId'),
      fittedUnitId('sim', 'vehicles.id').as('simId'),
      jsonObjectFrom(
        selectFrom('jobs')
          .select(['jobs.id', 'jobs.number', 'jobs.technicianId'])
          .whereRef('jobs.vehicleId', '=', 'vehicles.id')
          .where('jobs.status', '=', sql.lit('scheduled')),
      ).as('scheduledJob'),
    ])
    .$if(can(role, 'renewals.work', 'billing.view'), query =>
      query.select('vehicles.renewalFee'),
    );
}

function plateMatches(search: string): Expression<SqlBool> {
  const where = expressionBuilder<Tables, 'vehicles'>();
  return where('vehicles.plateKey', 'like', containing(codeKey(search)));
}

/** For a list that joins `vehicles` and `customers`, through the given columns. */
export async function plateOrOwnerMatches(
  { db }: Context,
  search: string,
  columns: { vehicleId: string; customerId: string },
): Promise<Expression<SqlBool>> {
  const [byPlate, byOwner] = await Promise.all([
    narrowed(db, 'vehicles', plateMatches(search), columns.vehicleId),
    narrowed(db, 'customers', customerMatches(search), columns.customerId),
  ]);
  return sql`(${byPlate} or ${byOwner})`;
}

export function getVehicle(context: Context, id: string): Promise<Vehicle> {
  return selectVehicles(context)
    .where('vehicles.id', '=', id)
    .executeTakeFirstOrThrow();
}

export function listVehicles(
  context: Context,
  filter: VehicleFilter,
): Promise<Page<Vehicle>> {
  let query = selectVehicles(context);
  if (filter.customerId) {
    query = query.where('vehicles.customerId', '=', filter.customerId);
  } else {
    query = query.where('customers.deletedAt', 'is', null);
  }
  if (filter.q) {
    query = query.where(plateMatches(filter.q));
  }
  return readPage(
    query,
    {
      by: 'vehicles.plateKey',
      type: 'text',
      id: 'vehicles.id',
      direction: 'asc',
    },
    filter,
  );
}
