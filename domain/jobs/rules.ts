import type { Customer } from '../customers/types';
import { dayOf, type Day } from '../days';
import { can, type Permission } from '../permissions';
import { refusal, type Refusal } from '../refusals';
import { renewedExpiry } from '../renewals/timing';
import type { UnitStatus } from '../stock/types';
import type { Vehicle } from '../vehicles/types';
import type { Booking } from './schemas';
import type { Job, JobType, PartOutcome } from './types';

export function whyNotWorkOn(vehicle: Vehicle, type: JobType): Refusal | null {
  const hasTracker = vehicle.deviceId !== null;
  if (type === 'install' && hasTracker) {
    return refusal('vehicleHasTracker', { plate: vehicle.plate });
  }
  if (type === 'removal' && !hasTracker) {
    return refusal('vehicleHasNoTracker', { plate: vehicle.plate });
  }
  return null;
}

/** `jobId` is the job being edited, or null for a new one. */
export function whyNotBook(
  vehicle: Vehicle & { customer: Customer },
  { type, customerId }: Pick<Booking, 'type' | 'customerId'>,
  jobId: string | null,
): Refusal | null {
  const { plate, scheduledJob, customer } = vehicle;
  if (customer.id !== customerId) {
    return refusal('vehicleOfAnotherCustomer', { plate });
  }
  if (scheduledJob && scheduledJob.id !== jobId) {
    return refusal('vehicleAlreadyBooked', { plate, job: scheduledJob.number });
  }
  return whyNotWorkOn(vehicle, type) ?? whyNotWorkFor(customer, type);
}

/** A deleted customer's trackers can still be fetched back. */
function whyNotWorkFor(customer: Customer, type: JobType): Refusal | null {
  return customer.deletedAt && type === 'install'
    ? refusal('customerDeleted', { customer: customer.name })
    : null;
}

export function whyNotAssign(person: {
  name: string;
  active: boolean;
  permissions: Permission[];
}): Refusal | null {
  if (!person.active) {
    return refusal('technicianInactive', { person: person.name });
  }
  if (!can(person, 'jobs.work')) {
    return refusal('notATechnician', { person: person.name });
  }
  return null;
}

/** Only a scheduled job can be edited, cancelled or completed. */
export function whyNotChange(job: Job): Refusal | null {
  if (job.status === 'completed') {
    const person = job.completedByName ?? '';
    return refusal('jobCompleted', { job: job.number, person });
  }
  if (job.status === 'cancelled') {
    const person = job.cancelledByName ?? '';
    return refusal('jobCancelled', { job: job.number, person });
  }
  return null;
}

/** Only a first install starts a year. Otherwise a swap would renew the vehicle unpaid. */
export function expiryAfterInstall(expiry: Day | null, today: Day): Day {
  return expiry ?? renewedExpiry(null, today);
}

export function statusAfterRemoval(
  status: UnitStatus,
  outcome: PartOutcome,
): UnitStatus {
  if (outcome !== 'good') {
    return outcome;
  }
  // Taking a SIM out of a vehicle does not lift its suspension.
  return status === 'suspended' ? 'suspended' : 'in_stock';
}

export function isLate(job: Job, today: Day, timeZone: string): boolean {
  return job.status === 'scheduled' && dayOf(job.scheduledAt, timeZone) < today;
}
