import { statusAfterRemoval } from '@installbay/domain/jobs/rules';
import {
  removalOutcomesSchema,
  type Completion,
  type RemovalOutcomes,
} from '@installbay/domain/jobs/schemas';
import type { Job } from '@installbay/domain/jobs/types';
import { UNIT_KINDS } from '@installbay/domain/stock/types';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { parseOrRefuse } from '../http/errors';
import { moveUnit } from '../stock/moveUnit';
import { getUnit } from '../stock/queries';

export async function completeRemoval(
  context: Context,
  job: Job,
  input: Completion,
): Promise<RemovalOutcomes> {
  const outcomes = parseOrRefuse(removalOutcomesSchema, input);
  await lockRows(context.db, 'units', [job.deviceId, job.simId]);

  for (const kind of UNIT_KINDS) {
    const id = job[`${kind}Id`];
    if (id) {
      const unit = await getUnit(context, kind, id);
      await moveUnit(context, unit, {
        cause: 'removal',
        status: statusAfterRemoval(unit.status, outcomes[`${kind}Outcome`]),
        vehicleId: null,
        jobId: job.id,
      });
    }
  }
  await context.db
    .updateTable('vehicles')
    .set({ status: 'removed' })
    .where('id', '=', job.vehicleId)
    .execute();
  return outcomes;
}
