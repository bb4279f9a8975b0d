import { statusAfterRemoval } from '@installbay/domain/jobs/rules';
import {
  removalOutcomesSchema,
  type Completion,
  type RemovalOutcomes,
} from '@installbay/domain/jobs/schemas';
import type { Job } from '@installbay/domain/jobs/types';
import type { Context } from '../context';
import { parseOrRefuse } from '../http/errors';
import { moveUnit } from '../stock/moveUnit';
import { lockPickedUnits } from './lockPickedUnits';

export async function completeRemoval(
  context: Context,
  job: Job,
  input: Completion,
): Promise<RemovalOutcomes> {
  const outcomes = parseOrRefuse(removalOutcomesSchema, input);

  for (const unit of await lockPickedUnits(context, job)) {
    await moveUnit(context, unit, {
      cause: 'removal',
      status: statusAfterRemoval(unit.status, outcomes[`${unit.kind}Outcome`]),
      vehicleId: null,
      jobId: job.id,
    });
  }
  await context.db
    .updateTable('vehicles')
    .set({ status: 'removed' })
    .where('id', '=', job.vehicleId)
    .execute();
  return outcomes;
}
