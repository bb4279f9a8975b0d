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
    createdAt: Instant;
  };
}
