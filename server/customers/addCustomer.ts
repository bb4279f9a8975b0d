import type { CustomerInput } from '@installbay/domain/customers/schemas';
import type { Customer } from '@installbay/domain/customers/types';
import { digitsOf, nameKey } from '@installbay/domain/text';
import type { Context } from '../context';
import { getCustomer } from './queries';

export async function addCustomer(
  context: Context,
  input: CustomerInput,
): Promise<Customer> {
  const { id } = await context.db
    .insertInto('customers')
    .values({
      ...input,
      nameKey: nameKey(input.name),
      phoneDigits: digitsOf(input.phone),
      createdAt: context.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getCustomer(context, id);
}
