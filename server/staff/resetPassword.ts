import { refusal } from '@installbay/domain/refusals';
import type { StaffWithPassword } from '@installbay/domain/staff/types';
import { hashPassword, makeOneTimePassword } from '../auth/passwords';
import { closeSessionsOf } from '../auth/sessions';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { conflict } from '../http/errors';
import { getStaffDetail } from './queries';

export async function resetPassword(
  context: Context,
  id: string,
): Promise<StaffWithPassword> {
  // If the reply were lost, they would be signed out with no password to come back with.
  if (id === context.staff.id) {
    throw conflict(refusal('ownPasswordReset'));
  }
  const oneTimePassword = await issueOneTimePassword(context.db, id);
  return { ...(await getStaffDetail(context, id)), oneTimePassword };
}

/** Replaces the person's password and ends their sign-ins. `db` must be a transaction. */
export async function issueOneTimePassword(
  db: Database,
  staffId: string,
): Promise<string> {
  const password = makeOneTimePassword();
  await db
    .updateTable('staff')
    .set({
      passwordHash: await hashPassword(password),
      mustChangePassword: true,
    })
    .where('id', '=', staffId)
    .execute();
  await closeSessionsOf(db, staffId);
  return password;
}
