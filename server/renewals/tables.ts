import type { Day, Instant } from '@installbay/domain/days';
import type { FollowUpOutcome } from '@installbay/domain/renewals/types';
import type { Generated } from 'kysely';

interface VehicleEntry {
  id: Generated<string>;
  vehicleId: string;
  /** The owner at the time, who keeps the entry if the vehicle is sold. */
  customerId: string;
  staffId: string;
  createdAt: Instant;
}

export interface RenewalTables {
  followUps: VehicleEntry & {
    note: string;
    outcome: FollowUpOutcome;
    nextDate: Day | null;
  };
  /** Changes made by hand. A payment records its own. */
  expiryChanges: VehicleEntry & {
    expiryBefore: Day | null;
    expiryAfter: Day;
    reason: string;
  };
}
