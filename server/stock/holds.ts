import type { Hold } from '@installbay/domain/stock/types';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../context';
import type { Tables } from '../database/tables';

export function selectHolds({
  db,
}: Context): SelectQueryBuilder<Tables, 'jobs' | 'staff', Hold> {
  return db
    .selectFrom('jobs')
    .innerJoin('staff', 'staff.id', 'jobs.technicianId')
    .select([
      'jobs.id',
      'jobs.number',
      'jobs.technicianId',
      'staff.name as technicianName',
      'jobs.scheduledAt',
    ])
    .where('jobs.status', '=', 'scheduled');
}
