import type { StaffInput } from '@installbay/domain/staff/schemas';
import type { StaffDetail } from '@installbay/domain/staff/types';
import { nameKey } from '@installbay/domain/text';
import { closeSessionsOf } from '../auth/sessions';
import type { Context } from '../context';
import { checkAnAdminIsLeft, lockEveryRole } from './admins';
import { checkStaff } from './checkStaff';
import { getStaffDetail } from './queries';

export async function editStaff(
  context: Context,
  id: string,
  input: StaffInput,
): Promise<StaffDetail> {
  const { db } = context;
  await lockEveryRole(db);
  await checkStaff(db, input, id);

  const { active } = await db
    .updateTable('staff')
    .set({ ...input, nameKey: nameKey(input.name) })
    .where('id', '=', id)
    .returning('active')
    .executeTakeFirstOrThrow();
  await checkAnAdminIsLeft(db);
  if (!active) {
    // Or their old phones would be signed in again if they came back.
    await closeSessionsOf(db, id);
  }
  return getStaffDetail(context, id);
}
