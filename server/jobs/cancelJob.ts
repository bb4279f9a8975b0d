import { whyNotChange } from '@installbay/domain/jobs/rules';
import type { JobDetail } from '@installbay/domain/jobs/types';
import type { Context } from '../context';
import { refuseIf } from '../http/errors';
import { getJobDetail } from './getJobDetail';
import { lockJob } from './lockJob';

/** Only a scheduled job holds its units, so cancelling releases them. */
export async function cancelJob(
  context: Context,
  id: string,
  reason: string,
): Promise<JobDetail> {
  refuseIf(whyNotChange(await lockJob(context, id)));
  return markCancelled(context, id, reason);
}

export async function markCancelled(
  context: Context,
  id: string,
  reason: string,
): Promise<JobDetail> {
  const { db, staff, now } = context;
  await db
    .updateTable('jobs')
    .set({
      status: 'cancelled',
      cancelledAt: now,
      cancelledBy: staff.id,
      cancelReason: reason,
    })
    .where('id', '=', id)
    .execute();
  return getJobDetail(context, id);
}
