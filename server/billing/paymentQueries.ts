import type { PaymentFilter } from '@installbay/domain/billing/schemas';
import type { Payment, PaymentDetail } from '@installbay/domain/billing/types';
import type { Page } from '@installbay/domain/paging';
import { can } from '@installbay/domain/permissions';
import { sql, type SelectQueryBuilder } from 'kysely';
import { searchedNumber } from '../company/numbers';
import type { Context } from '../context';
import { customerMatches } from '../customers/queries';
import { readPage } from '../database/paging';
import { narrowed } from '../database/search';
import type { Tables } from '../database/tables';
import { staffName } from '../staff/staffName';

type PaymentQuery = SelectQueryBuilder<
  Tables,
  'payments' | 'customers',
  Payment
>;

const NEWEST_FIRST = {
  by: 'payments.paidAt',
  type: 'instant',
  id: 'payments.id',
  direction: 'desc',
} as const;

export function selectPayments({ db }: Context): PaymentQuery {
  return db
    .selectFrom('payments')
    .innerJoin('customers', 'customers.id', 'payments.customerId')
    .select(({ selectFrom }) => [
      'payments.id',
      'payments.number',
      'payments.customerId',
      'customers.name as customerName',
      'payments.invoiceId',
      // Subqueries rather than joins, so that only the rows of the page are looked up.
      selectFrom('invoices')
        .select('invoices.number')
        .whereRef('invoices.id', '=', 'payments.invoiceId')
        .as('invoiceNumber'),
      'payments.vehicleId',
      selectFrom('vehicles')
        .select('vehicles.plate')
        .whereRef('vehicles.id', '=', 'payments.vehicleId')
        .as('plate'),
      'payments.amount',
      'payments.method',
      'payments.paidAt',
      'payments.reference',
      'payments.recordedBy',
      staffName('payments.recordedBy').as('recordedByName'),
      'payments.expiryBefore',
      'payments.expiryAfter',
      'payments.reversedAt',
    ]);
}

export async function getPayment(
  context: Context,
  id: string,
): Promise<PaymentDetail> {
  const { commission, ...payment } = await selectPayments(context)
    .select(({ selectFrom }) => [
      selectFrom('invoices')
        .select('invoices.balance')
        .whereRef('invoices.id', '=', 'payments.invoiceId')
        .as('invoiceBalance'),
      staffName('payments.reversedBy').as('reversedByName'),
      'payments.reverseReason',
      selectFrom('commissions')
        .select('commissions.amount')
        .where('commissions.sourceId', '=', id)
        .where('commissions.takenBack', '=', false)
        .as('commission'),
    ])
    .where('payments.id', '=', id)
    .executeTakeFirstOrThrow();
  const maySeeCommission =
    payment.recordedBy === context.staff.id ||
    can(context.role, 'reports.view');
  return commission && maySeeCommission ? { ...payment, commission } : payment;
}

export async function listPayments(
  context: Context,
  filter: PaymentFilter,
): Promise<Page<Payment>> {
  const payments = filterPayments(context, filter);
  if (!filter.q) {
    return readPage(payments, NEWEST_FIRST, filter);
  }
  // One OR across both tables could use no index, so a receipt or a reference is tried first.
  const exact = await readPage(
    withCode(payments, filter.q),
    NEWEST_FIRST,
    filter,
  );
  if (exact.items.length > 0) {
    return exact;
  }
  const isTheirs = await narrowed(
    context.db,
    'customers',
    customerMatches(filter.q),
    'payments.customerId',
  );
  return readPage(payments.where(isTheirs), NEWEST_FIRST, filter);
}

function filterPayments(context: Context, filter: PaymentFilter): PaymentQuery {
  let query = selectPayments(context);
  for (const owner of ['customerId', 'vehicleId', 'invoiceId'] as const) {
    if (filter[owner]) {
      query = query.where(`payments.${owner}`, '=', filter[owner]);
    }
  }
  return query;
}

function withCode(payments: PaymentQuery, search: string): PaymentQuery {
  return payments.where(where =>
    where.or([
      where('payments.number', '=', searchedNumber('RCT', search) ?? search),
      where(sql`upper(payments.reference)`, '=', sql`upper(${search})`),
    ]),
  );
}
