import type { Day, Instant } from '@installbay/domain/days';
import type { Money } from '@installbay/domain/money';
import type { RenewalFilter } from '@installbay/domain/renewals/schemas';
import { lastDueDay } from '@installbay/domain/renewals/timing';
import type {
  QueueState,
  QueueTotals,
  Renewal,
  RenewalPage,
} from '@installbay/domain/renewals/types';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { selectTotal } from '../company/selectTotal';
import type { Context } from '../context';
import { readPage } from '../database/paging';
import type { Tables } from '../database/tables';
import { plateOrOwnerMatches } from '../vehicles/queries';

type RenewalQuery = SelectQueryBuilder<
  Tables,
  'vehicles' | 'customers',
  Renewal
>;

function selectRenewals({ db }: Context): RenewalQuery {
  return db
    .selectFrom('vehicles')
    .innerJoin('customers', 'customers.id', 'vehicles.customerId')
    .select(({ selectFrom }) => [
      'vehicles.id',
      'vehicles.plate',
      'vehicles.make',
      'vehicles.model',
      'vehicles.status',
      'vehicles.renewalExpiry',
      'vehicles.renewalFee',
      'vehicles.customerId',
      'customers.name as customerName',
      'customers.phone as customerPhone',
      'customers.deletedAt as customerDeletedAt',
      jsonObjectFrom(
        selectFrom('followUps')
          .select([
            'followUps.outcome',
            'followUps.nextDate',
            // Inside JSON, PostgreSQL would write the moment in its own zone.
            sql<Instant>`to_char(follow_ups.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`.as(
              'createdAt',
            ),
          ])
          .whereRef('followUps.vehicleId', '=', 'vehicles.id')
          .whereRef('followUps.customerId', '=', 'vehicles.customerId')
          .orderBy('followUps.createdAt', 'desc')
          .orderBy('followUps.id', 'desc')
          .limit(1),
      ).as('lastFollowUp'),
    ]);
}

/** Everything that is due or overdue. */
async function selectQueue(
  context: Context,
  search?: string,
): Promise<RenewalQuery> {
  const queue = selectRenewals(context)
    .where('vehicles.status', '=', sql.lit('active'))
    .where('vehicles.renewalExpiry', '<=', lastDueDay(context.today))
    .where('vehicles.ownerDeleted', '=', sql.lit(false));
  const columns = {
    vehicleId: 'vehicles.id',
    customerId: 'vehicles.customerId',
  };
  return search
    ? queue.where(await plateOrOwnerMatches(context, search, columns))
    : queue;
}

function inState(
  queue: RenewalQuery,
  state: QueueState,
  today: Day,
): RenewalQuery {
  const comparison = state === 'overdue' ? '<' : '>=';
  return queue.where('vehicles.renewalExpiry', comparison, today);
}

export function getRenewal(
  context: Context,
  vehicleId: string,
): Promise<Renewal> {
  return selectRenewals(context)
    .where('vehicles.id', '=', vehicleId)
    .executeTakeFirstOrThrow();
}

export async function getQueueTotals({
  db,
  today,
}: Context): Promise<QueueTotals> {
  const expiring = selectTotal(db, 'expiring');
  const [due, overdue] = await Promise.all([
    expiring
      .where('key', '>=', today)
      .where('key', '<=', lastDueDay(today))
      .executeTakeFirstOrThrow(),
    expiring.where('key', '<', today).executeTakeFirstOrThrow(),
  ]);
  return {
    due: { count: due.count, fees: due.amount },
    overdue: { count: overdue.count, fees: overdue.amount },
  };
}

async function addUpMatches(
  matches: RenewalQuery,
  today: Day,
): Promise<QueueTotals> {
  const sums = await matches
    .clearSelect()
    .select(({ fn }) => [
      sql<QueueState>`case when vehicles.renewal_expiry < ${today} then 'overdue' else 'due' end`.as(
        'state',
      ),
      fn.countAll<number>().as('count'),
      fn.sum<Money>('vehicles.renewalFee').as('fees'),
    ])
    .groupBy('state')
    .execute();
  const none = { count: 0, fees: '0.00' };
  const totals = { due: none, overdue: none };
  for (const { state, ...sum } of sums) {
    totals[state] = sum;
  }
  return totals;
}

export async function listRenewals(
  context: Context,
  filter: RenewalFilter,
): Promise<RenewalPage> {
  const queue = await selectQueue(context, filter.q);
  const [page, totals] = await Promise.all([
    readPage(
      filter.state ? inState(queue, filter.state, context.today) : queue,
      {
        by: 'vehicles.renewalExpiry',
        type: 'day',
        id: 'vehicles.id',
        direction: 'asc',
      },
      filter,
    ),
    filter.q ? addUpMatches(queue, context.today) : getQueueTotals(context),
  ]);
  return { ...page, totals };
}
