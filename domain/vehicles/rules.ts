import type { JobType } from '../jobs/types';
import { refusal, type Refusal } from '../refusals';
import type { Vehicle, VehicleDetail } from './types';

export function whyNotMove({ plate, scheduledJob }: Vehicle): Refusal | null {
  return scheduledJob
    ? refusal('vehicleMoveBlocked', { plate, job: scheduledJob.number })
    : null;
}

export function whyNotMoveTo(
  { plate, customerId, customerName }: Vehicle,
  newCustomerId: string,
): Refusal | null {
  return customerId === newCustomerId
    ? refusal('plateTaken', { plate, customer: customerName })
    : null;
}

export function whyNotMarkRemoved(vehicle: Vehicle): Refusal | null {
  const { plate } = vehicle;
  if (vehicle.status !== 'active') {
    return refusal('vehicleHasNoTracker', { plate });
  }
  return vehicle.deviceId ? refusal('trackerOnRecord', { plate }) : null;
}

export function whyNotDelete({
  plate,
  hasHistory,
}: VehicleDetail): Refusal | null {
  return hasHistory ? refusal('vehicleHasHistory', { plate }) : null;
}

/** A deleted customer's tracker can still be taken out, but no new one goes in. */
export function nextJobType(vehicle: VehicleDetail): JobType | null {
  if (vehicle.deviceId) {
    return 'removal';
  }
  return vehicle.customer.deletedAt ? null : 'install';
}
