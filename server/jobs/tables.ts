import type { Day, Instant } from '@installbay/domain/days';
import type {
  JobStatus,
  JobType,
  PartOutcome,
} from '@installbay/domain/jobs/types';
import type { VehicleStatus } from '@installbay/domain/vehicles/types';
import type { Generated, GeneratedAlways } from 'kysely';

export interface JobTables {
  jobs: {
    id: Generated<string>;
    number: string;
    type: JobType;
    status: JobStatus;
    customerId: string;
    vehicleId: string;
    deviceId: string | null;
    simId: string | null;
    technicianId: string;
    scheduledAt: Instant;
    notes: string;
    createdAt: Instant;
    completedAt: Instant | null;
    completedBy: string | null;
    alreadyFitted: Generated<boolean>;
    deviceOutcome: PartOutcome | null;
    simOutcome: PartOutcome | null;
    vehicleStatusBefore: VehicleStatus | null;
    expirySet: Day | null;
    cancelledAt: Instant | null;
    cancelledBy: string | null;
    cancelReason: string | null;
    /** When it was completed, or else when it is scheduled for. */
    datedAt: GeneratedAlways<Instant>;
  };
}
