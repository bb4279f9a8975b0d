import type { Day } from '@installbay/domain/days';
import type { Money } from '@installbay/domain/money';
import type { DayRange } from '@installbay/domain/reports/ranges';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { startOfDay } from '../../database/dayBounds';
import {
  amountColumn,
  categoryOfRow,
  CSV_ONLY,
  dateColumn,
  dayColumn,
  textColumn,
  wordColumn,
} from '../columns';
import type { Report, ReportRow } from '../definition';
import { isDuring } from '../rows';

const METHODS = {
  cash: 'paymentMethod.cash',
  bank: 'paymentMethod.bank',
  card: 'paymentMethod.card',
  mobile: 'paymentMethod.mobile',
} as const;

interface PaymentOrExpiry extends ReportRow<'renewals'> {
  /** The payment's, or else the vehicle's. */
  id: string;
  barId: keyof typeof METHODS | null;
  plate: string;
  customer: string;
  phone: string;
  expiry: Day | null;
  receipt: string | null;
  reference: string | null;
  feeDue: Money | null;
  collected: Money | null;
}

function standingPayments(
  context: Context,
  range: DayRange,
): RawBuilder<unknown> {
  return sql`
    select id, paid_at as at, amount,
      case when expiry_after is null then 'partPaid' else 'renewed' end as category,
      method as bar_id, vehicle_id, customer_id, expiry_after as expiry,
      number as receipt, reference, null::numeric as fee_due, amount as collected
    from payments
    where vehicle_id is not null and reversed_at is null
      and ${isDuring('paidAt', range, context)}`;
}

/** The vehicles that the renewals queue would hold, each placed at midday of its expiry. */
function expiries(
  { today, company }: Context,
  { from = '-infinity', to = 'infinity' }: DayRange,
): RawBuilder<unknown> {
  const midday = sql`${startOfDay(today, company.timeZone)}::timestamptz
    + make_interval(hours => (renewal_expiry - ${today}::date) * 24 + 12)`;
  return sql`
    select vehicles.id, ${midday} as at, renewal_fee as amount,
      case when renewal_expiry < ${today} then 'expired' else 'expiring' end as category,
      null as bar_id, vehicles.id as vehicle_id, customer_id, renewal_expiry as expiry,
      null as receipt, null as reference, renewal_fee as fee_due, null as collected
    from vehicles
    join customers on customers.id = vehicles.customer_id
    where vehicles.status = 'active' and customers.deleted_at is null
      and renewal_expiry between ${from} and ${to}`;
}

/** What was collected in the range, and what expires in it and has not been renewed. */
export const renewals: Report<PaymentOrExpiry> = {
  name: 'renewals',
  measure: 'amount',
  categories: ['renewed', 'partPaid', 'expiring', 'expired'],
  fixedBars: METHODS,
  query: (context, range) => sql`
    select renewals.*, null as bar_label,
      vehicles.plate, customers.name as customer, customers.phone
    from (
      ${standingPayments(context, range)} union all ${expiries(context, range)}
    ) as renewals
    left join vehicles on vehicles.id = renewals.vehicle_id
    left join customers on customers.id = renewals.customer_id`,
  columns: [
    dateColumn(),
    textColumn('plate', 58, row => row.plate),
    textColumn('customer', 130, row => row.customer),
    textColumn('phone', 86, row => row.phone),
    wordColumn('status', 74, categoryOfRow),
    dayColumn('expiry', row => row.expiry),
    textColumn('receipt', 62, row => row.receipt),
    wordColumn('method', 56, row => row.barId && METHODS[row.barId]),
    textColumn('reference', CSV_ONLY, row => row.reference),
    amountColumn('feeDue', 'feeDue'),
    amountColumn('collected', 'collected'),
  ],
  describe: row => ({
    title: row.plate,
    detail: row.customer,
    record: { type: row.collected ? 'payment' : 'renewal', id: row.id },
  }),
};
