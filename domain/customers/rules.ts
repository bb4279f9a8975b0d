import { refusal, type Refusal } from '../refusals';
import type { Customer } from './types';

export function whyNotGiveVehicleTo(customer: Customer): Refusal | null {
  return customer.deletedAt
    ? refusal('customerDeleted', { customer: customer.name })
    : null;
}
