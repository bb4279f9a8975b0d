import type { StaffInput } from '@installbay/domain/staff/schemas';
import type { StaffWithPassword } from '@installbay/domain/staff/types';
import { nameKey } from '@installbay/domain/text';
import { hashPassword, makeOneTimePassword } from '../auth/passwords';
import type { Context } from '../context';
import { lockEveryRole } from './admins';
import { checkStaff } from './checkStaff';
import { getStaffDetail } from './queries';

export async function addStaff(
  context: Context,
  input: StaffInput,
): Promise<StaffWithPassword> {
  const { db } = context;
  await lockEveryRole(db);
  await checkStaff(db, input, null);

  const oneTimePassword = makeOneTimePassword();
  const { id } = await db
    .insertInto('staff')
    .values({
      ...input,
      nameKey: nameKey(input.name),
      passwordHash: await hashPassword(oneTimePassword),
      mustChangePassword: true,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { ...(await getStaffDetail(context, id)), oneTimePassword };
}
