import type { Day, Instant } from '@installbay/domain/days';
import type { Money } from '@installbay/domain/money';
import type { VehicleStatus } from '@installbay/domain/vehicles/types';
import type { Generated } from 'kysely';

export interface VehicleTables {
  vehicles: {
    id: Generated<string>;
    customerId: string;
    plate: string;
    plateKey: string;
    make: string;
    model: string;
    status: VehicleStatus;
    renewalExpiry: Day | null;
    renewalFee: Money;
    /** Repeats the customer's state, so that the renewal totals can be kept from this table alone. */
    ownerDeleted: Generated<boolean>;
    createdAt: Instant;
  };
  /** What happened to a vehicle outside any job. */
  vehicleChanges: {
    id: Generated<string>;
    kind: 'move' | 'markedRemoved';
    vehicleId: string;
    /** The owner before the change. */
    customerId: string;
    newCustomerId: string | null;
    staffId: string;
    createdAt: Instant;
  };
}
