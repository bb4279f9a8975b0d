import type { Instant } from '@installbay/domain/days';
import type { Context } from '../context';

/** Marks the customer's vehicles too, which takes them out of the renewals queue or puts them back. */
export async function setDeletedAt(
  { db }: Context,
  id: string,
  deletedAt: Instant | null,
): Promise<void> {
  await db
    .updateTable('customers')
    .set({ deletedAt })
    .where('id', '=', id)
    .execute();
  const lockedInOrder = db
    .selectFrom('vehicles')
    .select('id')
    .where('customerId', '=', id)
    .orderBy('id')
    .forNoKeyUpdate();
  await db
    .updateTable('vehicles')
    .set({ ownerDeleted: deletedAt !== null })
    .where('id', 'in', lockedInOrder)
    .execute();
}
