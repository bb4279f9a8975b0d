import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { getCustomerDetail } from './getCustomerDetail';
import { setDeletedAt } from './setDeletedAt';

/** Their records and their debt must remain, so someone who has either is only marked. */
export async function deleteCustomer(
  context: Context,
  id: string,
): Promise<void> {
  const { db, now } = context;
  await lockRows(db, 'customers', [id]);
  const customer = await getCustomerDetail(context, id);

  if (customer.hasHistory) {
    await setDeletedAt(context, id, customer.deletedAt ?? now);
  } else {
    await db.deleteFrom('customers').where('id', '=', id).execute();
  }
}
