import type { Job } from '@installbay/domain/jobs/types';
import { refusal } from '@installbay/domain/refusals';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { conflict } from '../http/errors';
import { getJob } from './queries';

/**
 * A vehicle's row is the lock for all of its jobs.
 * An edit that moves the job names the other vehicle, so that both are locked in order.
 */
export async function lockJob(
  context: Context,
  id: string,
  otherVehicleId?: string,
): Promise<Job> {
  const { vehicleId } = await context.db
    .selectFrom('jobs')
    .select('vehicleId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await lockRows(context.db, 'vehicles', [vehicleId, otherVehicleId]);
  const job = await getJob(context, id);
  if (job.vehicleId !== vehicleId) {
    throw conflict(refusal('changedMeanwhile'));
  }
  return job;
}
