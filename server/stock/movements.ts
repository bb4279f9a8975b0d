import type { Page, PageRequest } from '@installbay/domain/paging';
import type { Movement, UnitKind } from '@installbay/domain/stock/types';
import type { SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../context';
import { readPage } from '../database/paging';
import type { Tables } from '../database/tables';
import { getUnit } from './queries';

export function selectMovements({
  db,
}: Context): SelectQueryBuilder<Tables, 'movements' | 'staff', Movement> {
  return db
    .selectFrom('movements')
    .innerJoin('staff', 'staff.id', 'movements.staffId')
    .select(({ selectFrom }) => [
      'movements.id',
      'movements.unitId',
      'movements.cause',
      'movements.fromStatus',
      'movements.toStatus',
      'movements.previousIdentifier',
      'movements.note',
      'movements.createdAt',
      'staff.name as staffName',
      selectFrom('vehicles')
        .select('vehicles.plate')
        .whereRef('vehicles.id', '=', 'movements.vehicleId')
        .as('plate'),
      jsonObjectFrom(
        selectFrom('jobs')
          .select(['jobs.id', 'jobs.number', 'jobs.technicianId'])
          .whereRef('jobs.id', '=', 'movements.jobId'),
      ).as('job'),
    ]);
}

export async function listMovements(
  context: Context,
  kind: UnitKind,
  id: string,
  page: PageRequest,
): Promise<Page<Movement>> {
  const unit = await getUnit(context, kind, id);
  return readPage(
    selectMovements(context).where('movements.unitId', '=', unit.id),
    {
      by: 'movements.position',
      type: 'integer',
      id: 'movements.id',
      direction: 'desc',
    },
    page,
  );
}
