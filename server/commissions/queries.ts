import type { CommissionFilter } from '@installbay/domain/commissions/schemas';
import type {
  Commission,
  CommissionMonth,
} from '@installbay/domain/commissions/types';
import {
  addMonths,
  firstDayOf,
  lastDayOf,
  type Day,
} from '@installbay/domain/days';
import type { Page } from '@installbay/domain/paging';
import { can } from '@installbay/domain/permissions';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../context';
import { endOfDay, startOfDay } from '../database/dayBounds';
import { readPage } from '../database/paging';
import type { Tables } from '../database/tables';
import { notAllowed } from '../http/errors';

const MONTHS_SHOWN = 12;

/** With nobody named: everyone's for those who see reports, and otherwise one's own. */
function commissionsOf(
  { db, staff, role }: Context,
  staffId: string | undefined,
): SelectQueryBuilder<Tables, 'commissions', object> {
  const seesEveryone = can(role, 'reports.view');
  if (staffId && staffId !== staff.id && !seesEveryone) {
    throw notAllowed();
  }
  const whose = seesEveryone ? staffId : staff.id;
  const all = db.selectFrom('commissions');
  return whose ? all.where('commissions.staffId', '=', whose) : all;
}

export function listCommissions(
  context: Context,
  filter: CommissionFilter,
): Promise<Page<Commission>> {
  const { timeZone } = context.company;
  let query = commissionsOf(context, filter.staffId)
    .leftJoin('jobs', 'jobs.id', 'commissions.sourceId')
    .leftJoin('payments', 'payments.id', 'commissions.sourceId')
    .select([
      'commissions.id',
      'commissions.staffId',
      'commissions.sourceType',
      'commissions.sourceId',
      'commissions.amount',
      'commissions.takenBack',
      'commissions.createdAt',
      'jobs.number as jobNumber',
      sql<string>`(select plate from vehicles where id = coalesce(jobs.vehicle_id, payments.vehicle_id))`.as(
        'plate',
      ),
    ]);
  if (filter.month) {
    query = query
      .where(
        'commissions.createdAt',
        '>=',
        startOfDay(firstDayOf('month', filter.month), timeZone),
      )
      .where(
        'commissions.createdAt',
        '<',
        endOfDay(lastDayOf('month', filter.month), timeZone),
      );
  }
  return readPage(
    query,
    {
      by: 'commissions.createdAt',
      type: 'instant',
      id: 'commissions.id',
      direction: 'desc',
    },
    filter,
  );
}

/** This month and those before it, latest first, with a row for each even if it is empty. */
export async function listCommissionMonths(
  context: Context,
  staffId: string,
  count = MONTHS_SHOWN,
): Promise<CommissionMonth[]> {
  const { timeZone } = context.company;
  const thisMonth = firstDayOf('month', context.today);
  const earned = await commissionsOf(context, staffId)
    .leftJoin('commissions as reversal', join =>
      join
        .onRef('reversal.sourceId', '=', 'commissions.sourceId')
        .on('reversal.takenBack', '=', sql.lit(true)),
    )
    .select(({ fn }) => {
      const standing = fn
        .countAll<number>()
        .filterWhere('reversal.sourceId', 'is', null);
      return [
        sql<Day>`date_trunc('month', commissions.created_at at time zone ${timeZone})::date`.as(
          'month',
        ),
        fn.sum<string>('commissions.amount').as('total'),
        standing
          .filterWhere('commissions.sourceType', '=', 'job')
          .as('installs'),
        standing
          .filterWhere('commissions.sourceType', '=', 'payment')
          .as('renewals'),
      ];
    })
    .where(
      'commissions.createdAt',
      '>=',
      startOfDay(addMonths(thisMonth, 1 - count), timeZone),
    )
    .groupBy('month')
    .execute();
  return Array.from({ length: count }, (_, age) => {
    const month = addMonths(thisMonth, -age);
    return (
      earned.find(row => row.month === month) ?? {
        month,
        total: '0.00',
        installs: 0,
        renewals: 0,
      }
    );
  });
}
