import type { Booking } from '@installbay/domain/jobs/schemas';
import type { JobDetail } from '@installbay/domain/jobs/types';
import { nextNumber } from '../company/numbers';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { checkBooking } from './checkBooking';
import { getJobDetail } from './getJobDetail';

export async function bookJob(
  context: Context,
  input: Booking,
): Promise<JobDetail> {
  const { db, now } = context;
  await lockRows(db, 'vehicles', [input.vehicleId]);
  const booking = await checkBooking(context, input, null);

  const { id } = await db
    .insertInto('jobs')
    .values({
      ...booking,
      number: await nextNumber(db, 'JOB'),
      status: 'scheduled',
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getJobDetail(context, id);
}
