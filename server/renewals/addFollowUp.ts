import { whyNotFollowUpOn } from '@installbay/domain/renewals/rules';
import type { FollowUpInput } from '@installbay/domain/renewals/schemas';
import type { FollowUp } from '@installbay/domain/renewals/types';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { invalid } from '../http/errors';
import { getRenewal } from './queries';

export async function addFollowUp(
  context: Context,
  vehicleId: string,
  input: FollowUpInput,
): Promise<FollowUp> {
  const { db, staff, now, today } = context;
  await lockRows(db, 'vehicles', [vehicleId]);
  const { customerId } = await getRenewal(context, vehicleId);
  const wrongDate = whyNotFollowUpOn(input.nextDate, today);
  if (wrongDate) {
    throw invalid('nextDate', wrongDate);
  }

  const followUp = { ...input, vehicleId, staffId: staff.id, createdAt: now };
  const { id } = await db
    .insertInto('followUps')
    .values({ ...followUp, customerId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, ...followUp, staffName: staff.name };
}
