import type { JobsAhead } from '@installbay/domain/jobs/ahead';
import { LIMITS } from '@installbay/domain/limits';
import type { Context } from '../context';
import { findUnits } from '../stock/queries';
import { listJobs } from './queries';

/** For a phone to save in one request, so that each job opens where there is no signal. */
export async function listJobsAhead(context: Context): Promise<JobsAhead> {
  const { staff } = context;
  const page = await listJobs(context, {
    status: 'scheduled',
    technicianId: staff.id,
    limit: LIMITS.pageRows,
  });
  const unitIds = page.items
    .flatMap(job => [job.deviceId, job.simId])
    .filter(id => id !== null);
  const units = await findUnits(context, 'units.id', unitIds);
  const items = page.items.map(job => ({
    ...job,
    device: units.find(unit => unit.id === job.deviceId) ?? null,
    sim: units.find(unit => unit.id === job.simId) ?? null,
    moves: [],
    commission: job.type === 'install' ? staff.installCommission : undefined,
  }));
  return { ...page, items };
}
