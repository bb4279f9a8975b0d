import type { CustomerFilter } from '@installbay/domain/customers/schemas';
import type {
  Customer,
  CustomerPage,
  CustomerSummary,
} from '@installbay/domain/customers/types';
import type { Money } from '@installbay/domain/money';
import type { Page } from '@installbay/domain/paging';
import { can } from '@installbay/domain/permissions';
import { digitsOf, nameKey, searchedDigits } from '@installbay/domain/text';
import {
  expressionBuilder,
  sql,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { selectTotal } from '../company/selectTotal';
import type { Context } from '../context';
import { readPage } from '../database/paging';
import { containing } from '../database/search';
import type { Tables } from '../database/tables';

type CustomerQuery<Row> = SelectQueryBuilder<Tables, 'customers', Row>;

/** The zero that is dialled at home in place of the country code. */
const TRUNK_PREFIX = /^0(?=[1-9]\d\d)/;

const BALANCE = sql<Money>`(
  select coalesce(sum(unpaid.balance), 0.00) from invoices unpaid
  where unpaid.customer_id = customers.id and unpaid.balance > 0
)`;

function selectCustomers({ db }: Context): CustomerQuery<Customer> {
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

export function selectSummaries(
  context: Context,
): CustomerQuery<CustomerSummary> {
  return selectCustomers(context)
    .select(({ selectFrom, fn }) =>
      selectFrom('vehicles')
        .select(fn.countAll<number>().as('count'))
        .whereRef('vehicles.customerId', '=', 'customers.id')
        .$asScalar()
        .as('vehicleCount'),
    )
    .$if(can(context.role, 'billing.view'), query =>
      query.select(BALANCE.as('balance')),
    );
}

/** `0700 000 118` is `+254 700 000 118`: but for its leading zeros, one ends with the other. */
function hasPhone(digits: string): Expression<SqlBool> {
  return sql`(
    right(customers.phone_digits, 7) = right(${digits}, 7)
    and (
      customers.phone_digits like '%' || ltrim(${digits}, '0')
      or ${digits} like '%' || ltrim(customers.phone_digits, '0')
    )
  )`;
}

export function customerMatches(search: string): Expression<SqlBool> {
  const where = expressionBuilder<Tables, 'customers'>();
  const byName = where(
    'customers.nameKey',
    'like',
    containing(nameKey(search)),
  );
  const digits = searchedDigits(search);
  if (!digits) {
    return byName;
  }
  const part = containing(digits.replace(TRUNK_PREFIX, ''));
  return byName.or('customers.phoneDigits', 'like', part).or(hasPhone(digits));
}

export function getCustomer(context: Context, id: string): Promise<Customer> {
  return selectCustomers(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function listCustomers(
  context: Context,
  filter: CustomerFilter,
): Promise<CustomerPage> {
  const isNarrowed = Boolean(filter.q || filter.phone || filter.deleted);
  const [page, { count }] = await Promise.all([
    pageOfCustomers(context, filter),
    isNarrowed
      ? countRows(filterCustomers(context, filter))
      : selectTotal(context.db, 'customers').executeTakeFirstOrThrow(),
  ]);
  return { ...page, count };
}

/** The list without its count. */
export function pageOfCustomers(
  context: Context,
  filter: CustomerFilter,
): Promise<Page<CustomerSummary>> {
  return readPage(
    filterCustomers(context, filter),
    { by: 'nameKey', type: 'text', id: 'id', direction: 'asc' },
    filter,
  );
}

function countRows(
  customers: CustomerQuery<CustomerSummary>,
): Promise<{ count: number }> {
  return customers
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
}

function filterCustomers(
  context: Context,
  { q, phone, deleted }: CustomerFilter,
): CustomerQuery<CustomerSummary> {
  const everyone = selectSummaries(context);
  const customers = phone
    ? everyone.where(hasPhone(digitsOf(phone)))
    : everyone.where('deletedAt', deleted ? 'is not' : 'is', null);
  return q ? customers.where(customerMatches(q)) : customers;
}
