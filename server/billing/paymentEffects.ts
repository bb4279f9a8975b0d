import type { Day } from '@installbay/domain/days';
import type { Money } from '@installbay/domain/money';
import type { Context } from '../context';

/** A reversal adds a negative amount. The database works out the status and the balance. */
export async function addToPaid(
  { db }: Context,
  invoiceId: string,
  amount: Money,
): Promise<void> {
  await db
    .updateTable('invoices')
    .set(column => ({ paid: column('paid', '+', amount) }))
    .where('id', '=', invoiceId)
    .execute();
}

export async function setExpiry(
  { db }: Context,
  vehicleId: string,
  renewalExpiry: Day | null,
): Promise<void> {
  await db
    .updateTable('vehicles')
    .set({ renewalExpiry })
    .where('id', '=', vehicleId)
    .execute();
}
