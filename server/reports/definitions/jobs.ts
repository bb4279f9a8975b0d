import type { JobType } from '@installbay/domain/jobs/types';
import { groupIdentifier } from '@installbay/domain/stock/labels';
import { sql } from 'kysely';
import {
  categoryOfRow,
  countColumn,
  dateColumn,
  textColumn,
  wordColumn,
} from '../columns';
import type { Report, ReportRow } from '../definition';
import { isDuring } from '../rows';

interface ReportedJob extends ReportRow<'jobs'> {
  id: string;
  /** The technician's name. */
  barLabel: string;
  technicianId: string;
  number: string;
  type: JobType;
  plate: string;
  customer: string;
  imei: string | null;
  iccid: string | null;
  workDone: 1 | null;
}

const isWorkDone = sql`jobs.status = 'completed' and not already_fitted`;

/** Jobs by the day they were completed, or else the day they were scheduled for. */
export const jobs: Report<ReportedJob> = {
  name: 'jobs',
  measure: 'count',
  categories: ['installs', 'removals', 'scheduled', 'cancelled'],
  rareCategories: ['alreadyFitted', 'jobUndone'],
  query: (context, range) => sql`
    select jobs.id, dated_at as at, null::numeric as amount,
      case
        when jobs.status = 'cancelled' and completed_at is not null then 'jobUndone'
        when jobs.status = 'cancelled' then 'cancelled'
        when jobs.status = 'scheduled' then 'scheduled'
        when already_fitted then 'alreadyFitted'
        when jobs.type = 'install' then 'installs'
        else 'removals'
      end as category,
      case when ${isWorkDone} then technician_id end as bar_id, staff.name as bar_label,
      case when ${isWorkDone} then 1 end as work_done,
      technician_id, jobs.number, jobs.type, vehicles.plate, customers.name as customer,
      devices.identifier as imei, sims.identifier as iccid
    from jobs
    left join staff on staff.id = jobs.technician_id
    left join vehicles on vehicles.id = jobs.vehicle_id
    left join customers on customers.id = jobs.customer_id
    left join units as devices on devices.id = jobs.device_id
    left join units as sims on sims.id = jobs.sim_id
    where ${isDuring('datedAt', range, context)}`,
  columns: [
    dateColumn(),
    textColumn('job', 58, row => row.number),
    wordColumn('type', 54, row => `jobType.${row.type}`),
    wordColumn('status', 64, row =>
      row.workDone ? 'jobStatus.completed' : categoryOfRow(row),
    ),
    textColumn('plate', 56, row => row.plate),
    textColumn('customer', 140, row => row.customer),
    textColumn('technician', 88, row => row.barLabel),
    textColumn('imei', 88, ({ imei }) => imei && groupIdentifier(imei)),
    textColumn('iccid', 114, ({ iccid }) => iccid && groupIdentifier(iccid)),
    countColumn('workDone', 'workDone'),
  ],
  describe: ({ id, technicianId, ...row }) => ({
    title: `${row.plate} · ${row.barLabel}`,
    detail: row.number,
    record: { type: 'job', id, technicianId },
  }),
};
