import type { Day } from '@installbay/domain/days';
import type { Money } from '@installbay/domain/money';
import { sql } from 'kysely';
import {
  amountColumn,
  dateColumn,
  dayColumn,
  textColumn,
  wordColumn,
} from '../columns';
import type { Report, ReportRow } from '../definition';
import { isDuring } from '../rows';

const AGES = {
  notYetDue: 'reportAge.notYetDue',
  upTo30: 'reportAge.upTo30',
  upTo60: 'reportAge.upTo60',
  upTo90: 'reportAge.upTo90',
  over90: 'reportAge.over90',
} as const;

interface UnpaidInvoice extends ReportRow<'receivables'> {
  id: string;
  barId: keyof typeof AGES;
  number: string;
  customer: string;
  phone: string;
  dueDate: Day;
  total: Money;
  paid: Money;
}

/** Unpaid invoices by the day they were raised. A deleted customer's debt still counts. */
export const receivables: Report<UnpaidInvoice> = {
  name: 'receivables',
  measure: 'amount',
  categories: ['notYetDue', 'pastDue'],
  fixedBars: AGES,
  query(context, range) {
    const daysLate = sql`(${context.today}::date - due_date)`;
    return sql`
      select invoices.id, invoices.created_at as at, balance as amount,
        case when ${daysLate} > 0 then 'pastDue' else 'notYetDue' end as category,
        case
          when ${daysLate} <= 0 then 'notYetDue'
          when ${daysLate} <= 30 then 'upTo30'
          when ${daysLate} <= 60 then 'upTo60'
          when ${daysLate} <= 90 then 'upTo90'
          else 'over90'
        end as bar_id,
        null as bar_label,
        number, due_date, total, paid, customers.name as customer, customers.phone
      from invoices
      left join customers on customers.id = invoices.customer_id
      where invoices.balance > 0 and ${isDuring('invoices.createdAt', range, context)}`;
  },
  columns: [
    dateColumn(),
    textColumn('invoice', 62, row => row.number),
    textColumn('customer', 180, row => row.customer),
    textColumn('phone', 86, row => row.phone),
    dayColumn('dueDate', row => row.dueDate),
    wordColumn('age', 88, row => AGES[row.barId]),
    amountColumn('invoiced', 'total'),
    amountColumn('paid', 'paid'),
    amountColumn('balance', 'amount'),
  ],
  describe: row => ({
    title: row.customer,
    detail: row.number,
    record: { type: 'invoice', id: row.id },
  }),
};
