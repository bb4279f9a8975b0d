import type { Customer } from '@installbay/domain/customers/types';
import type { Context } from '../context';
import { getCustomer } from './queries';
import { setDeletedAt } from './setDeletedAt';

export async function restoreCustomer(
  context: Context,
  id: string,
): Promise<Customer> {
  await setDeletedAt(context, id, null);
  return getCustomer(context, id);
}
