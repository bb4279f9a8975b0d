import type { Customer } from '@installbay/domain/customers/types';
import type { Context } from '../context';
import { getCustomer } from './queries';

export async function restoreCustomer(
  context: Context,
  id: string,
): Promise<Customer> {
  await context.db
    .updateTable('customers')
    .set({ deletedAt: null })
    .where('id', '=', id)
    .execute();
  return getCustomer(context, id);
}
