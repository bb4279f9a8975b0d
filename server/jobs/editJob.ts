import { whyNotChange } from '@installbay/domain/jobs/rules';
import { bookingSchema, type JobEdit } from '@installbay/domain/jobs/schemas';
import type { JobDetail } from '@installbay/domain/jobs/types';
import type { Context } from '../context';
import { parseOrRefuse, refuseIf } from '../http/errors';
import { checkBooking } from './checkBooking';
import { getJobDetail } from './getJobDetail';
import { lockJob } from './lockJob';

export async function editJob(
  context: Context,
  id: string,
  edit: JobEdit,
): Promise<JobDetail> {
  const job = await lockJob(context, id, edit.vehicleId);
  refuseIf(whyNotChange(job));
  const edited = parseOrRefuse(bookingSchema, { ...job, ...edit });
  const booking = await checkBooking(context, edited, id);

  await context.db
    .updateTable('jobs')
    .set(booking)
    .where('id', '=', id)
    .execute();
  return getJobDetail(context, id);
}
