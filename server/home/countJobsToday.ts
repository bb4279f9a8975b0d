import type { JobsToday } from '@installbay/domain/home/types';
import type { Context } from '../context';
import { endOfDay, startOfDay } from '../database/dayBounds';

export function countJobsToday({
  db,
  today,
  company,
}: Context): Promise<JobsToday> {
  return db
    .selectFrom('jobs')
    .select(({ fn }) => [
      fn
        .countAll<number>()
        .filterWhere('status', '=', 'scheduled')
        .as('scheduled'),
      fn
        .countAll<number>()
        .filterWhere('status', '=', 'completed')
        .as('completed'),
    ])
    .where('alreadyFitted', '=', false)
    .where('datedAt', '>=', startOfDay(today, company.timeZone))
    .where('datedAt', '<', endOfDay(today, company.timeZone))
    .executeTakeFirstOrThrow();
}
