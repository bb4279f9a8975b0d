import { refusal } from '@installbay/domain/refusals';
import type { PasswordChange } from '@installbay/domain/staff/schemas';
import type { Me, Staff } from '@installbay/domain/staff/types';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { lockRows } from '../database/locks';
import { invalid } from '../http/errors';
import { getPerson } from '../staff/people';
import { describeMe } from './describeMe';
import { hashPassword, isPassword } from './passwords';
import { closeSessionsOf, findSignedInPerson } from './sessions';

/** Ends every sign-in of this person but the one that asked. */
export async function changePassword(
  context: Context,
  authorization: string | undefined,
  change: PasswordChange,
): Promise<Me> {
  const { db, now } = context;
  await lockRows(db, 'staff', [context.staff.id]);
  // A reset may have ended this sign-in while it waited for the lock.
  const { staff } = await findSignedInPerson(db, authorization, new Date(now));
  await checkChange(db, staff, change);

  await db
    .updateTable('staff')
    .set({
      passwordHash: await hashPassword(change.newPassword),
      mustChangePassword: false,
    })
    .where('id', '=', staff.id)
    .execute();
  await closeSessionsOf(db, staff.id, authorization);
  return describeMe({ ...context, ...(await getPerson(db, staff.id)) });
}

async function checkChange(
  db: Database,
  { id, mustChangePassword }: Staff,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { passwordHash } = await db
    .selectFrom('staff')
    .select('passwordHash')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const isAlreadySet = await isPassword(newPassword, passwordHash);
  if (isAlreadySet && mustChangePassword) {
    throw invalid('newPassword', refusal('passwordUnchanged'));
  }
  if (isAlreadySet) {
    // A retry after a lost reply: knowing the new password is proof enough.
    return;
  }
  if (currentPassword && !(await isPassword(currentPassword, passwordHash))) {
    throw invalid('currentPassword', refusal('wrongPassword'));
  }
  if (!currentPassword && !mustChangePassword) {
    throw invalid('currentPassword', refusal('passwordAlreadyChosen'));
  }
}
