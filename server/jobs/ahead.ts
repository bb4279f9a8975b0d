import type { JobsAhead } from '@installbay/domain/jobs/ahead';
import type { Job } from '@installbay/domain/jobs/types';
import { LIMITS } from '@installbay/domain/limits';
import type { Unit } from '@installbay/domain/stock/types';
import type { Context } from '../context';
import { noInput, route, type Route } from '../http/route';
import { selectUnits, toUnit } from '../stock/unitRows';
import { listJobs } from './queries';

async function listUnitsOf({ db }: Context, jobs: Job[]): Promise<Unit[]> {
  const ids = jobs
    .flatMap(job => [job.deviceId, job.simId])
    .filter(id => id !== null);
  if (ids.length === 0) {
    return [];
  }
  const rows = await selectUnits(db).where('units.id', 'in', ids).execute();
  return rows.map(toUnit);
}

/** For a phone to save in one request, so that each job opens where there is no signal. */
async function listJobsAhead(context: Context): Promise<JobsAhead> {
  const { staff } = context;
  const page = await listJobs(context, {
    status: 'scheduled',
    technicianId: staff.id,
    limit: LIMITS.pageRows,
  });
  const units = await listUnitsOf(context, page.items);
  const items = page.items.map(job => ({
    ...job,
    device: units.find(unit => unit.id === job.deviceId) ?? null,
    sim: units.find(unit => unit.id === job.simId) ?? null,
    moves: [],
    commission: job.type === 'install' ? staff.installCommission : undefined,
  }));
  return { ...page, items };
}

export const aheadRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/jobs/ahead',
    allow: ['jobs.work'],
    input: noInput,
    handle: listJobsAhead,
  }),
];
