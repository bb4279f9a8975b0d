import { whyNotChange } from '@installbay/domain/jobs/rules';
import type { Booking } from '@installbay/domain/jobs/schemas';
import type { JobDetail } from '@installbay/domain/jobs/types';
import type { Context } from '../context';
import { refuseIf } from '../http/errors';
import { checkBooking } from './checkBooking';
import { getJobDetail } from './getJobDetail';
import { lockJob } from './lockJob';

export async function editJob(
  context: Context,
  id: string,
  input: Booking,
): Promise<JobDetail> {
  const job = await lockJob(context, id, input.vehicleId);
  refuseIf(whyNotChange(job));
  const booking = await checkBooking(context, input, job);

  await context.db
    .updateTable('jobs')
    .set(booking)
    .where('id', '=', id)
    .execute();
  return getJobDetail(context, id);
}
