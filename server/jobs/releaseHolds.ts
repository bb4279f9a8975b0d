import type { Job } from '@installbay/domain/jobs/types';
import type { Unit } from '@installbay/domain/stock/types';
import type { Context } from '../context';
import { lockRows } from '../database/locks';

/** Takes these units off the other scheduled jobs that had booked them. */
export async function releaseHolds(
  { db }: Context,
  job: Job,
  units: Unit[],
): Promise<void> {
  const held = units.filter(unit => unit.heldBy && unit.heldBy.id !== job.id);
  if (held.length === 0) {
    return;
  }
  // This job is locked with the others, as two technicians may have swapped boxes.
  await lockRows(db, 'jobs', [job.id, ...held.map(unit => unit.heldBy?.id)]);
  for (const unit of held) {
    await db
      .updateTable('jobs')
      .set(`${unit.kind}Id`, null)
      .where(`${unit.kind}Id`, '=', unit.id)
      .where('status', '=', 'scheduled')
      .execute();
  }
}
