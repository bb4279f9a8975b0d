import type { Permission } from '@installbay/domain/permissions';
import type { UnitKind } from '@installbay/domain/stock/types';
import { useStack } from '@/navigation/useStack';
import { useSession } from './useSession';

/** A handler for `onPress`, or undefined if this person may not open the record. */
export type Link = (() => void) | undefined;

export interface Links {
  customer(id: string): Link;
  vehicle(id: string): Link;
  renewal(vehicleId: string): Link;
  unit(unit: { kind: UnitKind; id: string }): Link;
  job(job: { id: string; technicianId: string }): Link;
  invoice(id: string): Link;
  payment(id: string): Link;
}

/** Lets any row that names a record lead to it. */
export function useLinks(): Links {
  const stack = useStack();
  const { can, staff } = useSession();

  function link(permission: Permission, open: () => void): Link {
    return can(permission) ? open : undefined;
  }

  return {
    customer: id =>
      link('customers.view', () => stack.push('Customer', { id })),
    vehicle: id => link('customers.view', () => stack.push('Vehicle', { id })),
    renewal: vehicleId =>
      link('renewals.work', () => stack.push('Renewal', { vehicleId })),
    unit: ({ kind, id }) =>
      link('stock.view', () => stack.push('Unit', { kind, id })),
    invoice: id => link('billing.view', () => stack.push('Invoice', { id })),
    payment: id => link('billing.view', () => stack.push('Payment', { id })),
    job({ id, technicianId }) {
      const isOwn = technicianId === staff.id && can('jobs.work');
      return link(isOwn ? 'jobs.work' : 'jobs.assign', () =>
        stack.push('Job', { id }),
      );
    },
  };
}
