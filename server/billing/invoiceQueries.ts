import type { InvoiceFilter } from '@installbay/domain/billing/schemas';
import type { Invoice, InvoiceDetail } from '@installbay/domain/billing/types';
import type { Page } from '@installbay/domain/paging';
import type { SelectQueryBuilder } from 'kysely';
import { searchedNumber } from '../company/numbers';
import type { Context } from '../context';
import { customerMatches } from '../customers/queries';
import { readPage, type ListOrder } from '../database/paging';
import type { Tables } from '../database/tables';
import { staffName } from '../staff/staffName';

type Joined = 'invoices' | 'customers';
type InvoiceQuery = SelectQueryBuilder<Tables, Joined, Invoice>;

const NEWEST_FIRST: ListOrder<Tables, Joined> = {
  by: 'invoices.createdAt',
  type: 'instant',
  id: 'invoices.id',
  direction: 'desc',
};

const LONGEST_OWED_FIRST: ListOrder<Tables, Joined> = {
  by: 'invoices.dueDate',
  type: 'day',
  id: 'invoices.id',
  direction: 'asc',
};

function selectInvoices({ db }: Context): InvoiceQuery {
  return db
    .selectFrom('invoices')
    .innerJoin('customers', 'customers.id', 'invoices.customerId')
    .select([
      'invoices.id',
      'invoices.number',
      'invoices.customerId',
      'customers.name as customerName',
      'invoices.lines',
      'invoices.taxPct',
      'invoices.total',
      'invoices.paid',
      'invoices.balance',
      'invoices.dueDate',
      'invoices.status',
      'invoices.createdAt',
    ]);
}

export function getInvoice(
  context: Context,
  id: string,
): Promise<InvoiceDetail> {
  return selectInvoices(context)
    .select([
      'customers.phone as customerPhone',
      'customers.email as customerEmail',
      'customers.address as customerAddress',
      staffName('invoices.createdBy').as('createdByName'),
      'invoices.voidedAt',
      staffName('invoices.voidedBy').as('voidedByName'),
      'invoices.voidReason',
    ])
    .where('invoices.id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function listInvoices(
  context: Context,
  filter: InvoiceFilter,
): Promise<Page<Invoice>> {
  const order = filter.status === 'pastDue' ? LONGEST_OWED_FIRST : NEWEST_FIRST;
  const invoices = filterInvoices(context, filter);
  if (!filter.q) {
    return readPage(invoices, order, filter);
  }
  // One OR across both tables could use neither index, so the number is tried first.
  const number = searchedNumber('INV', filter.q);
  const numbered =
    number &&
    (await readPage(
      invoices.where('invoices.number', '=', number),
      order,
      filter,
    ));
  if (numbered && numbered.items.length > 0) {
    return numbered;
  }
  return readPage(invoices.where(customerMatches(filter.q)), order, filter);
}

function filterInvoices(
  context: Context,
  { customerId, status }: InvoiceFilter,
): InvoiceQuery {
  let query = selectInvoices(context);
  if (customerId) {
    query = query.where('invoices.customerId', '=', customerId);
  }
  if (status === 'pastDue') {
    query = query.where('invoices.dueDate', '<', context.today);
  }
  if (status === 'pastDue' || status === 'unpaid') {
    return query.where('invoices.balance', '>', '0');
  }
  return status ? query.where('invoices.status', '=', status) : query;
}
