import type { JobFilter } from '@installbay/domain/jobs/schemas';
import type { Job, JobPage } from '@installbay/domain/jobs/types';
import { can } from '@installbay/domain/permissions';
import {
  expressionBuilder,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { searchedNumber } from '../company/numbers';
import type { Context } from '../context';
import { customerMatches } from '../customers/queries';
import { endOfDay, startOfDay } from '../database/dayBounds';
import { readPage } from '../database/paging';
import type { Tables } from '../database/tables';
import { staffName } from '../staff/staffName';
import { plateMatches } from '../vehicles/queries';

type JobQuery = SelectQueryBuilder<
  Tables,
  'jobs' | 'customers' | 'vehicles' | 'staff',
  Job
>;

/** The jobs that this person may see: their own, or everyone's if they assign jobs. */
export function selectJobs({ db, staff, role }: Context): JobQuery {
  const jobs = db
    .selectFrom('jobs')
    .innerJoin('customers', 'customers.id', 'jobs.customerId')
    .innerJoin('vehicles', 'vehicles.id', 'jobs.vehicleId')
    .innerJoin('staff', 'staff.id', 'jobs.technicianId')
    .select([
      'jobs.id',
      'jobs.number',
      'jobs.type',
      'jobs.status',
      'jobs.customerId',
      'customers.name as customerName',
      'customers.phone as customerPhone',
      'customers.address as customerAddress',
      'jobs.vehicleId',
      'vehicles.plate',
      'vehicles.make',
      'vehicles.model',
      'vehicles.status as vehicleStatus',
      'vehicles.renewalExpiry',
      'jobs.deviceId',
      'jobs.simId',
      'jobs.technicianId',
      'staff.name as technicianName',
      'jobs.scheduledAt',
      'jobs.notes',
      'jobs.alreadyFitted',
      'jobs.deviceOutcome',
      'jobs.simOutcome',
      'jobs.vehicleStatusBefore',
      'jobs.expirySet',
      'jobs.completedAt',
      staffName('jobs.completedBy').as('completedByName'),
      'jobs.cancelledAt',
      staffName('jobs.cancelledBy').as('cancelledByName'),
      'jobs.cancelReason',
    ]);
  return can(role, 'jobs.assign')
    ? jobs
    : jobs.where('jobs.technicianId', '=', staff.id);
}

export function jobMatches(search: string): Expression<SqlBool> {
  const where = expressionBuilder<Tables, 'jobs'>();
  const number = searchedNumber('JOB', search);
  const byOwner = where.or([plateMatches(search), customerMatches(search)]);
  return number ? byOwner.or('jobs.number', '=', number) : byOwner;
}

export function getJob(context: Context, id: string): Promise<Job> {
  return selectJobs(context)
    .where('jobs.id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function listJobs(
  context: Context,
  filter: JobFilter,
): Promise<JobPage> {
  const { status } = filter;
  const jobs = filterJobs(context, filter);
  // Work to come starts with the most urgent, and history with the latest.
  const direction = status === 'scheduled' ? 'asc' : 'desc';
  const [page, { scheduledCount }] = await Promise.all([
    readPage(
      status ? jobs.where('jobs.status', '=', status) : jobs,
      { by: 'jobs.datedAt', type: 'instant', id: 'jobs.id', direction },
      filter,
    ),
    jobs
      .clearSelect()
      .select(({ fn }) => fn.countAll<number>().as('scheduledCount'))
      .where('jobs.status', '=', 'scheduled')
      .executeTakeFirstOrThrow(),
  ]);
  return { ...page, scheduledCount };
}

function filterJobs(context: Context, filter: JobFilter): JobQuery {
  const { timeZone } = context.company;
  let query = selectJobs(context);
  if (filter.technicianId) {
    query = query.where('jobs.technicianId', '=', filter.technicianId);
  }
  if (filter.day) {
    query = query
      .where('jobs.datedAt', '>=', startOfDay(filter.day, timeZone))
      .where('jobs.datedAt', '<', endOfDay(filter.day, timeZone));
  }
  return filter.q ? query.where(jobMatches(filter.q)) : query;
}
