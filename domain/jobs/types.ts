import type { Day, Instant } from '../days';
import type { Money } from '../money';
import type { Page } from '../paging';
import type { Unit, UnitStatus } from '../stock/types';
import type { VehicleStatus } from '../vehicles/types';

export const JOB_TYPES = ['install', 'removal'] as const;
export type JobType = (typeof JOB_TYPES)[number];

export const JOB_STATUSES = ['scheduled', 'completed', 'cancelled'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

/** The state in which a removal found a part. */
export const PART_OUTCOMES = ['good', 'faulty', 'lost'] as const;
export type PartOutcome = (typeof PART_OUTCOMES)[number];

export interface Job {
  id: string;
  number: string;
  type: JobType;
  status: JobStatus;
  customerId: string;
  customerName: string;
  customerPhone: string;
  customerAddress: string | null;
  vehicleId: string;
  plate: string;
  make: string;
  model: string;
  vehicleStatus: VehicleStatus;
  renewalExpiry: Day | null;
  deviceId: string | null;
  simId: string | null;
  technicianId: string;
  technicianName: string;
  scheduledAt: Instant;
  notes: string;
  alreadyFitted: boolean;
  deviceOutcome: PartOutcome | null;
  simOutcome: PartOutcome | null;
  /** With `expirySet`, what an undo puts back. */
  vehicleStatusBefore: VehicleStatus | null;
  expirySet: Day | null;
  /** Stays set on a job that was completed and then undone. */
  completedAt: Instant | null;
  completedBy: string | null;
  completedByName: string | null;
  cancelledAt: Instant | null;
  cancelledByName: string | null;
  cancelReason: string | null;
}

export interface JobMove {
  unitId: string;
  fromStatus: UnitStatus;
  toStatus: UnitStatus;
}

export interface JobDetail extends Job {
  device: Unit | null;
  sim: Unit | null;
  /** What completing the job did to its units. */
  moves: JobMove[];
  /** What the install earned, or will. Only its technician and those who see reports get it. */
  commission?: Money;
}

export interface JobPage extends Page<Job> {
  scheduledCount: number;
  /** Only for one day's jobs, as counting the whole history is slow. */
  completedCount?: number;
}

export interface Technician {
  id: string;
  name: string;
  /** Jobs that are scheduled for the day asked about. */
  jobCount: number;
}

/** One technician's day, for Home. */
export interface WorkDay {
  toDo: number;
  doneToday: number;
  late: number;
  nextJob: Job | null;
  /** Late jobs and today's, in order of time. */
  jobs: Job[];
  monthCommission: Money;
  monthInstalls: number;
}
