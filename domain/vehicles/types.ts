import type { Customer } from '../customers/types';
import type { Day } from '../days';
import type { Money } from '../money';
import type { Unit } from '../stock/types';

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
  /** Just enough to say why no second job can be booked, whoever has the first. */
  scheduledJob: { id: string; number: string; technicianId: string } | null;
}

export interface VehicleDetail extends Vehicle {
  customer: Customer;
  /** The fitted device, then its SIM. Needs `stock.view`. */
  units?: Unit[];
  hasHistory: boolean;
}
