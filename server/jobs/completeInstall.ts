import type { Day } from '@installbay/domain/days';
import { expiryAfterInstall } from '@installbay/domain/jobs/rules';
import type { Completion } from '@installbay/domain/jobs/schemas';
import type { Job } from '@installbay/domain/jobs/types';
import { can } from '@installbay/domain/permissions';
import { refusal } from '@installbay/domain/refusals';
import type { Staff } from '@installbay/domain/staff/types';
import { creditCommission } from '../commissions/ledger';
import type { Context } from '../context';
import { conflict, invalid, notAllowed } from '../http/errors';
import { moveUnit } from '../stock/moveUnit';
import { releaseHolds } from './releaseHolds';
import { takeUnitsFromStock } from './takeUnitsFromStock';

interface InstallOutcome {
  deviceId: string;
  simId: string;
  alreadyFitted: boolean;
  expirySet: Day | null;
}

export async function completeInstall(
  context: Context,
  job: Job,
  technician: Staff,
  input: Completion,
): Promise<InstallOutcome> {
  const { alreadyFitted = false } = input;
  const renewalExpiry = alreadyFitted
    ? checkRealExpiry(context, job, input)
    : expiryAfterInstall(job.renewalExpiry, context.today);
  const { device, sim } = await takeUnitsFromStock(context, {
    deviceId: input.deviceId ?? job.deviceId,
    simId: input.simId ?? job.simId,
  });

  await releaseHolds(context, job, [device, sim]);
  for (const unit of [device, sim]) {
    await moveUnit(context, unit, {
      cause: 'install',
      status: 'installed',
      vehicleId: job.vehicleId,
      jobId: job.id,
    });
  }
  await context.db
    .updateTable('vehicles')
    .set({ status: 'active', renewalExpiry })
    .where('id', '=', job.vehicleId)
    .execute();
  if (!alreadyFitted) {
    await creditCommission(context, {
      staffId: technician.id,
      sourceType: 'job',
      sourceId: job.id,
      amount: technician.installCommission,
    });
  }

  const expirySet = job.renewalExpiry ? null : renewalExpiry;
  return { deviceId: device.id, simId: sim.id, alreadyFitted, expirySet };
}

/** An already fitted tracker's year did not start today, so its real expiry is needed. */
function checkRealExpiry({ role }: Context, job: Job, input: Completion): Day {
  if (!can(role, 'jobs.assign')) {
    throw notAllowed();
  }
  const expiry = input.renewalExpiry ?? job.renewalExpiry;
  if (!expiry) {
    throw invalid('renewalExpiry', refusal('required'));
  }
  if (job.renewalExpiry && job.renewalExpiry !== expiry) {
    const values = { plate: job.plate, expiry: job.renewalExpiry };
    throw conflict(refusal('expiryAlreadySet', values), 'renewalExpiry');
  }
  return expiry;
}
