import { isLate } from '@installbay/domain/jobs/rules';
import type { Job, WorkDay } from '@installbay/domain/jobs/types';
import { LIMITS } from '@installbay/domain/limits';
import { listCommissionMonths } from '../commissions/queries';
import type { Context } from '../context';
import { endOfDay, startOfDay } from '../database/dayBounds';
import { selectJobs } from './queries';

export async function getWorkDay(context: Context): Promise<WorkDay> {
  const { today, company } = context;
  const [jobs, [month]] = await Promise.all([
    listJobsUpToToday(context),
    listCommissionMonths(context, context.staff.id, 1),
  ]);
  const toDo = jobs.filter(job => job.status === 'scheduled');
  const late = toDo.filter(job => isLate(job, today, company.timeZone));
  // Today's appointments come first, as those customers are waiting.
  const nextJob =
    toDo[late.length] ?? late[0] ?? (await findFirstScheduled(context));
  return {
    toDo: toDo.length,
    doneToday: jobs.length - toDo.length,
    late: late.length,
    nextJob: nextJob ?? null,
    jobs: jobs.slice(-LIMITS.pageRows),
    monthCommission: month?.total ?? '0.00',
    monthInstalls: month?.installs ?? 0,
  };
}

function listJobsUpToToday(context: Context): Promise<Job[]> {
  const { staff, today, company } = context;
  return selectJobs(context)
    .where('jobs.technicianId', '=', staff.id)
    .where('jobs.alreadyFitted', '=', false)
    .where('jobs.datedAt', '<', endOfDay(today, company.timeZone))
    .where(where =>
      where('jobs.status', '=', 'scheduled').or(
        where('jobs.status', '=', 'completed').and(
          'jobs.datedAt',
          '>=',
          startOfDay(today, company.timeZone),
        ),
      ),
    )
    .orderBy('jobs.datedAt')
    .orderBy('jobs.createdAt')
    .execute();
}

function findFirstScheduled(context: Context): Promise<Job | undefined> {
  return selectJobs(context)
    .where('jobs.technicianId', '=', context.staff.id)
    .where('jobs.status', '=', 'scheduled')
    .orderBy('jobs.datedAt')
    .orderBy('jobs.createdAt')
    .limit(1)
    .executeTakeFirst();
}
