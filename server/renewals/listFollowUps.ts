import type { Page, PageRequest } from '@installbay/domain/paging';
import type { FollowUp } from '@installbay/domain/renewals/types';
import type { Context } from '../context';
import { readPage } from '../database/paging';
import { getRenewal } from './queries';

/** Newest first. What an earlier owner said stays in that owner's history. */
export async function listFollowUps(
  context: Context,
  vehicleId: string,
  page: PageRequest,
): Promise<Page<FollowUp>> {
  const { customerId } = await getRenewal(context, vehicleId);
  const followUps = context.db
    .selectFrom('followUps')
    .innerJoin('staff', 'staff.id', 'followUps.staffId')
    .select([
      'followUps.id',
      'followUps.vehicleId',
      'followUps.staffId',
      'staff.name as staffName',
      'followUps.note',
      'followUps.outcome',
      'followUps.nextDate',
      'followUps.createdAt',
    ])
    .where('followUps.vehicleId', '=', vehicleId)
    .where('followUps.customerId', '=', customerId);
  return readPage(
    followUps,
    {
      by: 'followUps.createdAt',
      type: 'instant',
      id: 'followUps.id',
      direction: 'desc',
    },
    page,
  );
}
