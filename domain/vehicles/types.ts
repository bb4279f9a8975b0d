import type { Day } from '../days';
import type { Money } from '../money';

export type VehicleStatus = 'pending' | 'active' | 'removed';

export interface Vehicle {
  id: string;
  customerId: string;
  customerName: string;
  plate: string;
  make: string;
  model: string;
  status: VehicleStatus;
  deviceId: string | null;
  simId: string | null;
  renewalExpiry: Day | null;
  /** Left out for someone who may see neither renewals nor billing. */
  renewalFee?: Money;
  scheduledJob: { id: string; number: string; technicianId: string } | null;
}
