import type { CustomerInput } from '@installbay/domain/customers/schemas';
import type { Customer } from '@installbay/domain/customers/types';
import type { Context } from '../context';
import { getCustomer } from './queries';
import { withSearchKeys } from './withSearchKeys';

export async function addCustomer(
  context: Context,
  input: CustomerInput,
): Promise<Customer> {
  const { id } = await context.db
    .insertInto('customers')
    .values({ ...withSearchKeys(input), createdAt: context.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getCustomer(context, id);
}
