import type { CustomerInput } from '@installbay/domain/customers/schemas';
import type { Customer } from '@installbay/domain/customers/types';
import type { Context } from '../context';
import { getCustomer } from './queries';
import { withSearchKeys } from './withSearchKeys';

export async function editCustomer(
  context: Context,
  id: string,
  input: CustomerInput,
): Promise<Customer> {
  await context.db
    .updateTable('customers')
    .set(withSearchKeys(input))
    .where('id', '=', id)
    .execute();
  return getCustomer(context, id);
}
