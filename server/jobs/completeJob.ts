import { whyNotChange, whyNotWorkOn } from '@installbay/domain/jobs/rules';
import type { Completion } from '@installbay/domain/jobs/schemas';
import type { JobDetail } from '@installbay/domain/jobs/types';
import type { Context } from '../context';
import { refuseIf } from '../http/errors';
import { getVehicle } from '../vehicles/queries';
import { completeInstall } from './completeInstall';
import { completeRemoval } from './completeRemoval';
import { getJobDetail } from './getJobDetail';
import { lockJob } from './lockJob';
import { checkTechnician } from './technicians';

export async function completeJob(
  context: Context,
  id: string,
  input: Completion,
): Promise<JobDetail> {
  const job = await lockJob(context, id);
  refuseIf(whyNotChange(job));
  const vehicle = await getVehicle(context, job.vehicleId);
  refuseIf(whyNotWorkOn(vehicle, job.type));
  const technician = await checkTechnician(
    context,
    input.technicianId ?? job.technicianId,
  );

  const outcome =
    job.type === 'install'
      ? await completeInstall(context, job, technician, input)
      : await completeRemoval(context, job, input);

  await context.db
    .updateTable('jobs')
    .set({
      ...outcome,
      status: 'completed',
      completedAt: context.now,
      completedBy: context.staff.id,
      vehicleStatusBefore: vehicle.status,
      technicianId: technician.id,
      scheduledAt: input.scheduledAt ?? job.scheduledAt,
      notes: input.notes ?? job.notes,
    })
    .where('id', '=', id)
    .execute();
  return getJobDetail(context, id);
}
