import type { Job, JobDetail, JobMove } from '@installbay/domain/jobs/types';
import type { Money } from '@installbay/domain/money';
import { can } from '@installbay/domain/permissions';
import type { NotNull } from 'kysely';
import type { Context } from '../context';
import { getPerson } from '../staff/people';
import { getUnit } from '../stock/queries';
import { getJob } from './queries';

export async function getJobDetail(
  context: Context,
  id: string,
): Promise<JobDetail> {
  const job = await getJob(context, id);
  return {
    ...job,
    device: job.deviceId
      ? await getUnit(context, 'device', job.deviceId)
      : null,
    sim: job.simId ? await getUnit(context, 'sim', job.simId) : null,
    moves: job.completedAt ? await listMoves(context, job) : [],
    commission: await findCommission(context, job),
  };
}

function listMoves({ db }: Context, job: Job): Promise<JobMove[]> {
  return db
    .selectFrom('movements')
    .select(['unitId', 'fromStatus', 'toStatus'])
    .where('jobId', '=', job.id)
    .where('cause', '=', job.type)
    .orderBy('position')
    .$narrowType<{ fromStatus: NotNull }>()
    .execute();
}

async function findCommission(
  { db, staff, role }: Context,
  job: Job,
): Promise<Money | undefined> {
  const maySee = job.technicianId === staff.id || can(role, 'reports.view');
  if (!maySee || job.type === 'removal' || job.status === 'cancelled') {
    return undefined;
  }
  if (job.status === 'scheduled') {
    const technician = await getPerson(db, job.technicianId);
    return technician.staff.installCommission;
  }
  const credit = await db
    .selectFrom('commissions')
    .select('amount')
    .where('sourceId', '=', job.id)
    .executeTakeFirst();
  return credit?.amount;
}
