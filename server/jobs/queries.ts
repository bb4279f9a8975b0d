import type { JobFilter } from '@installbay/domain/jobs/schemas';
import type { Job, JobPage, JobStatus } from '@installbay/domain/jobs/types';
import type { Page } from '@installbay/domain/paging';
import { can } from '@installbay/domain/permissions';
import {
  expressionBuilder,
  sql,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { searchedNumber } from '../company/numbers';
import type { Context } from '../context';
import { endOfDay, startOfDay } from '../database/dayBounds';
import { readPage } from '../database/paging';
import type { Tables } from '../database/tables';
import { staffName } from '../staff/staffName';
import { plateOrOwnerMatches } from '../vehicles/queries';

type JobQuery = SelectQueryBuilder<
  Tables,
  'jobs' | 'customers' | 'vehicles' | 'staff',
  Job
>;

const where = expressionBuilder<Tables, 'jobs'>();

/** A person sees their own jobs, or everyone's if they assign jobs. */
function isVisibleTo({ staff, role }: Context): Expression<SqlBool> {
  return can(role, 'jobs.assign')
    ? where.lit(true)
    : where('jobs.technicianId', '=', staff.id);
}

export function selectJobs(context: Context): JobQuery {
  return context.db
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
      'jobs.completedBy',
      staffName('jobs.completedBy').as('completedByName'),
      'jobs.cancelledAt',
      staffName('jobs.cancelledBy').as('cancelledByName'),
      'jobs.cancelReason',
    ])
    .where(isVisibleTo(context));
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
  const isWanted = await conditionFor(context, filter);
  const [page, scheduledCount, completedCount] = await Promise.all([
    readJobs(context, filter, isWanted),
    countJobs(context, 'scheduled', isWanted),
    filter.day ? countJobs(context, 'completed', isWanted) : undefined,
  ]);
  return { ...page, scheduledCount, completedCount };
}

/** The list without its counts. */
export async function pageOfJobs(
  context: Context,
  filter: JobFilter,
): Promise<Page<Job>> {
  return readJobs(context, filter, await conditionFor(context, filter));
}

function readJobs(
  context: Context,
  filter: JobFilter,
  isWanted: Expression<SqlBool>,
): Promise<Page<Job>> {
  const { status } = filter;
  const jobs = selectJobs(context).where(isWanted);
  // Work to come starts with the most urgent, and history with the latest.
  const direction = status === 'scheduled' ? 'asc' : 'desc';
  return readPage(
    status ? jobs.where('jobs.status', '=', status) : jobs,
    { by: 'jobs.datedAt', type: 'instant', id: 'jobs.id', direction },
    filter,
  );
}

async function countJobs(
  context: Context,
  status: JobStatus,
  isWanted: Expression<SqlBool>,
): Promise<number> {
  const { count } = await context.db
    .selectFrom('jobs')
    // Left joins, which PostgreSQL leaves out unless a search needs them.
    .leftJoin('customers', 'customers.id', 'jobs.customerId')
    .leftJoin('vehicles', 'vehicles.id', 'jobs.vehicleId')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('jobs.status', '=', sql.lit(status))
    .where(isVisibleTo(context))
    .where(isWanted)
    .executeTakeFirstOrThrow();
  return count;
}

async function conditionFor(
  context: Context,
  { technicianId, day, q }: JobFilter,
): Promise<Expression<SqlBool>> {
  const { timeZone } = context.company;
  const conditions: Expression<SqlBool>[] = [];
  if (technicianId) {
    conditions.push(where('jobs.technicianId', '=', technicianId));
  }
  if (day) {
    conditions.push(
      where('jobs.datedAt', '>=', startOfDay(day, timeZone)),
      where('jobs.datedAt', '<', endOfDay(day, timeZone)),
      where('jobs.alreadyFitted', '=', false),
    );
  }
  if (q) {
    const columns = {
      vehicleId: 'jobs.vehicleId',
      customerId: 'jobs.customerId',
    };
    conditions.push(
      where('jobs.number', '=', searchedNumber('JOB', q) ?? '').or(
        await plateOrOwnerMatches(context, q, columns),
      ),
    );
  }
  return where.and(conditions);
}
