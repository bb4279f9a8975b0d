import type { CustomerDetail } from '@installbay/domain/customers/types';
import { can } from '@installbay/domain/permissions';
import { lastDueDay } from '@installbay/domain/renewals/timing';
import { sql } from 'kysely';
import type { Context } from '../context';
import { hasHistory } from '../timeline/queries';
import { selectSummaries } from './queries';

const NAMED_PLATES = 9;

export async function getCustomerDetail(
  context: Context,
  id: string,
): Promise<CustomerDetail> {
  const customer = await selectSummaries(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...customer,
    ...(await describeActiveVehicles(context, id)),
    scheduledJobCount: can(context.role, 'jobs.assign')
      ? await countScheduledJobs(context, id)
      : undefined,
    hasHistory:
      customer.vehicleCount > 0 ||
      (await hasHistory(context, { kind: 'customer', id })),
  };
}

function describeActiveVehicles(
  { db, role, today }: Context,
  customerId: string,
): Promise<
  Pick<
    CustomerDetail,
    'activeCount' | 'activePlates' | 'dueCount' | 'overdueCount'
  >
> {
  const count = db.fn.countAll<number>();
  const firstPlates = sql<string[]>`
    coalesce((array_agg(plate order by plate_key))[1:${sql.lit(NAMED_PLATES)}], '{}')`;
  return db
    .selectFrom('vehicles')
    .where('customerId', '=', customerId)
    .where('status', '=', 'active')
    .select([count.as('activeCount'), firstPlates.as('activePlates')])
    .$if(can(role, 'renewals.work'), query =>
      query.select([
        count.filterWhere('renewalExpiry', '<', today).as('overdueCount'),
        count
          .filterWhere('renewalExpiry', '>=', today)
          .filterWhere('renewalExpiry', '<=', lastDueDay(today))
          .as('dueCount'),
      ]),
    )
    .executeTakeFirstOrThrow();
}

async function countScheduledJobs(
  { db }: Context,
  customerId: string,
): Promise<number> {
  const { count } = await db
    .selectFrom('jobs')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('customerId', '=', customerId)
    .where('status', '=', sql.lit('scheduled'))
    .executeTakeFirstOrThrow();
  return count;
}
