import type { JobDetail, JobMove } from '@installbay/domain/jobs/types';
import type { Money } from '@installbay/domain/money';
import { can } from '@installbay/domain/permissions';
import { sql } from 'kysely';
import type { Context } from '../context';
import { findUnits } from '../stock/queries';
import { selectJobs } from './queries';

const MOVES = sql<JobMove[]>`array(
  select json_build_object('unitId', unit_id, 'fromStatus', from_status, 'toStatus', to_status)
  from movements where job_id = jobs.id and cause = jobs.type order by position
)`;

// Until it is completed, an install is worth its technician's present rate.
const COMMISSION = sql<Money | null>`case
  when jobs.type = 'install' and jobs.status = 'scheduled' then staff.install_commission
  when jobs.status = 'completed' then (select amount from commissions where source_id = jobs.id)
end`;

export async function getJobDetail(
  context: Context,
  id: string,
): Promise<JobDetail> {
  const { commission, ...job } = await selectJobs(context)
    .select([MOVES.as('moves'), COMMISSION.as('commission')])
    .where('jobs.id', '=', id)
    .executeTakeFirstOrThrow();
  const unitIds = [job.deviceId, job.simId].filter(unitId => unitId !== null);
  const units = await findUnits(context, 'units.id', unitIds);
  const maySeeCommission =
    job.technicianId === context.staff.id || can(context.role, 'reports.view');
  return {
    ...job,
    device: units.find(unit => unit.kind === 'device') ?? null,
    sim: units.find(unit => unit.kind === 'sim') ?? null,
    commission: (maySeeCommission && commission) || undefined,
  };
}
