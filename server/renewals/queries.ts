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
import type { Context } from '../context';
import { customerMatches } from '../customers/queries';
import { readPage } from '../database/paging';
import type { Tables } from '../database/tables';
import { plateMatches } from '../vehicles/queries';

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
function selectQueue(context: Context, search?: string): RenewalQuery {
  const queue = selectRenewals(context)
    .where('vehicles.status', '=', sql.lit('active'))
    .where('vehicles.renewalExpiry', '<=', lastDueDay(context.today))
    .where('customers.deletedAt', 'is', null);
  return search
    ? queue.where(({ or }) =>
        or([plateMatches(search), customerMatches(search)]),
      )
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

function addUp(renewals: RenewalQuery): Promise<QueueTotals[QueueState]> {
  return renewals
    .clearSelect()
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      sql<Money>`coalesce(sum(vehicles.renewal_fee), 0.00)`.as('fees'),
    ])
    .executeTakeFirstOrThrow();
}

export function getRenewal(
  context: Context,
  vehicleId: string,
): Promise<Renewal> {
  return selectRenewals(context)
    .where('vehicles.id', '=', vehicleId)
    .executeTakeFirstOrThrow();
}

export async function getQueueTotals(
  context: Context,
  search?: string,
): Promise<QueueTotals> {
  const queue = selectQueue(context, search);
  const [due, overdue] = await Promise.all([
    addUp(inState(queue, 'due', context.today)),
    addUp(inState(queue, 'overdue', context.today)),
  ]);
  return { due, overdue };
}

export async function listRenewals(
  context: Context,
  filter: RenewalFilter,
): Promise<RenewalPage> {
  const queue = selectQueue(context, filter.q);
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
    getQueueTotals(context, filter.q),
  ]);
  return { ...page, totals };
}
