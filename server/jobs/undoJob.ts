import type { JobDetail } from '@installbay/domain/jobs/types';
import {
  movedUnits,
  undoClearsExpiry,
  whyNotUndo,
} from '@installbay/domain/jobs/undo';
import { refusal } from '@installbay/domain/refusals';
import { takeBackCommission } from '../commissions/ledger';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { conflict, refuseIf } from '../http/errors';
import { moveUnit } from '../stock/moveUnit';
import { getVehicle } from '../vehicles/queries';
import { markCancelled } from './cancelJob';
import { getJobDetail } from './getJobDetail';
import { lockJob } from './lockJob';
import { releaseHolds } from './releaseHolds';

export async function undoJob(
  context: Context,
  id: string,
  reason: string,
): Promise<JobDetail> {
  const { deviceId, simId } = await lockJob(context, id);
  await lockRows(context.db, 'units', [deviceId, simId]);
  const job = await getJobDetail(context, id);
  await checkNothingFollowed(context, job);
  refuseIf(whyNotUndo(job));

  await moveUnitsBack(context, job, reason);
  await restoreVehicle(context, job);
  await takeBackCommission(context, id);
  return markCancelled(context, id, reason);
}

async function checkNothingFollowed(
  context: Context,
  job: JobDetail,
): Promise<void> {
  if (job.status !== 'completed') {
    return;
  }
  const { plate } = job;
  const later = await context.db
    .selectFrom('jobs')
    .select('number')
    .where('vehicleId', '=', job.vehicleId)
    .where('status', '<>', 'cancelled')
    .where(where =>
      where('status', '=', 'scheduled').or('completedAt', '>', job.completedAt),
    )
    .orderBy('datedAt', 'desc')
    .executeTakeFirst();
  if (later) {
    throw conflict(refusal('vehicleHasLaterJob', { plate, job: later.number }));
  }
  const { customerId } = await getVehicle(context, job.vehicleId);
  if (customerId !== job.customerId) {
    throw conflict(refusal('vehicleOfAnotherCustomer', { plate }));
  }
}

async function moveUnitsBack(
  context: Context,
  job: JobDetail,
  note: string,
): Promise<void> {
  const moves = movedUnits(job);
  // A unit that a removal put on the shelf may have been booked since.
  await releaseHolds(
    context,
    job,
    moves.map(move => move.unit),
  );
  for (const { unit, fromStatus } of moves) {
    await moveUnit(context, unit, {
      cause: 'undo',
      status: fromStatus,
      vehicleId: job.type === 'removal' ? job.vehicleId : null,
      jobId: job.id,
      note,
    });
  }
}

async function restoreVehicle({ db }: Context, job: JobDetail): Promise<void> {
  await db
    .updateTable('vehicles')
    .set({
      status: job.vehicleStatusBefore ?? job.vehicleStatus,
      renewalExpiry: undoClearsExpiry(job) ? null : job.renewalExpiry,
    })
    .where('id', '=', job.vehicleId)
    .execute();
}
