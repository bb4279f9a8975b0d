import type { Customer } from '@installbay/domain/customers/types';
import type { Page, PageRequest } from '@installbay/domain/paging';
import { nameKey, searchedDigits } from '@installbay/domain/text';
import {
  expressionBuilder,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Context } from '../context';
import { readPage } from '../database/paging';
import { containing } from '../database/search';
import type { Tables } from '../database/tables';

function selectCustomers({
  db,
}: Context): SelectQueryBuilder<Tables, 'customers', Customer> {
  return db
    .selectFrom('customers')
    .select([
      'id',
      'name',
      'phone',
      'email',
      'address',
      'createdAt',
      'deletedAt',
    ]);
}

export function customerMatches(search: string): Expression<SqlBool> {
  const where = expressionBuilder<Tables, 'customers'>();
  const byName = where(
    'customers.nameKey',
    'like',
    containing(nameKey(search)),
  );
  const digits = searchedDigits(search);
  return digits
    ? byName.or('customers.phoneDigits', 'like', containing(digits))
    : byName;
}

export function getCustomer(context: Context, id: string): Promise<Customer> {
  return selectCustomers(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export function listCustomers(
  context: Context,
  filter: PageRequest,
): Promise<Page<Customer>> {
  let query = selectCustomers(context).where('deletedAt', 'is', null);
  if (filter.q) {
    query = query.where(customerMatches(filter.q));
  }
  return readPage(
    query,
    { by: 'nameKey', type: 'text', id: 'id', direction: 'asc' },
    filter,
  );
}
