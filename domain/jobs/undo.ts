import { refusal, type Refusal } from '../refusals';
import { whereabouts } from '../stock/availability';
import type { Unit } from '../stock/types';
import type { JobDetail, JobMove } from './types';

/** Each thing that completing the job did, with the unit as it is now. */
export function movedUnits(job: JobDetail): (JobMove & { unit: Unit })[] {
  return job.moves.flatMap(move => {
    const unit = move.unitId === job.deviceId ? job.device : job.sim;
    return unit ? [{ ...move, unit }] : [];
  });
}

/** A job can be undone only while its units and its vehicle are as it left them. */
export function whyNotUndo(job: JobDetail): Refusal | null {
  if (job.status !== 'completed') {
    return refusal('jobNotCompleted', { job: job.number });
  }
  const isInstall = job.type === 'install';
  const leftIn = isInstall ? job.vehicleId : null;
  const moved = movedUnits(job).find(
    ({ unit, toStatus }) =>
      unit.status !== toStatus || unit.vehicleId !== leftIn,
  );
  if (moved) {
    return whereabouts(moved.unit);
  }
  if (job.vehicleStatus !== (isInstall ? 'active' : 'removed')) {
    return refusal('vehicleChangedSince', { plate: job.plate });
  }
  return null;
}

/** Only an expiry that this job set, and that nothing has changed since. */
export function undoClearsExpiry(job: JobDetail): boolean {
  return job.expirySet !== null && job.expirySet === job.renewalExpiry;
}
