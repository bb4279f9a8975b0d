import { sql } from 'kysely';
import {
  amountColumn,
  categoryOfRow,
  dateColumn,
  textColumn,
  wordColumn,
} from '../columns';
import type { Report, ReportRow } from '../definition';
import { isDuring } from '../rows';

interface LedgerRow extends ReportRow<'commissions'> {
  barId: string;
  /** Whose commission it is. */
  barLabel: string;
  sourceId: string;
  /** Null for a renewal. */
  job: string | null;
  plate: string;
  customer: string;
}

/** Commission by the day it was earned or taken back, so a month that was paid out never changes. */
export const commissions: Report<LedgerRow> = {
  name: 'commissions',
  measure: 'amount',
  categories: ['fromInstalls', 'fromRenewals'],
  rareCategories: ['takenBack'],
  query: (context, range) => sql`
    select commissions.id, commissions.created_at as at, commissions.amount,
      case
        when taken_back then 'takenBack'
        when source_type = 'job' then 'fromInstalls'
        else 'fromRenewals'
      end as category,
      staff.id as bar_id, staff.name as bar_label,
      source_id, jobs.number as job, vehicles.plate, customers.name as customer
    from commissions
    left join staff on staff.id = commissions.staff_id
    left join jobs on jobs.id = source_id
    left join payments on payments.id = source_id
    left join vehicles on vehicles.id = coalesce(jobs.vehicle_id, payments.vehicle_id)
    left join customers on customers.id = coalesce(jobs.customer_id, payments.customer_id)
    where ${isDuring('commissions.createdAt', range, context)}`,
  columns: [
    dateColumn(),
    textColumn('staffMember', 150, row => row.barLabel),
    wordColumn('source', 80, categoryOfRow),
    textColumn('job', 64, row => row.job),
    textColumn('plate', 70, row => row.plate),
    textColumn('customer', 210, row => row.customer),
    amountColumn('amount', 'amount'),
  ],
  describe: row => ({
    title: row.barLabel,
    detail: row.job ?? row.plate,
    record: row.job
      ? { type: 'job', id: row.sourceId, technicianId: row.barId }
      : { type: 'payment', id: row.sourceId },
  }),
};
