import { refusal } from '@installbay/domain/refusals';
import type { StaffInput } from '@installbay/domain/staff/schemas';
import type { Database } from '../database/connect';
import { conflict, invalid } from '../http/errors';

/** `editedId` is null for a new person. */
export async function checkStaff(
  db: Database,
  { email, roleId }: StaffInput,
  editedId: string | null,
): Promise<void> {
  const holder = await db
    .selectFrom('staff')
    .select(['id', 'name'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (holder && holder.id !== editedId) {
    throw conflict(refusal('emailTaken', { person: holder.name }), 'email');
  }
  await db
    .selectFrom('roles')
    .select('id')
    .where('id', '=', roleId)
    .executeTakeFirstOrThrow(() => invalid('roleId', refusal('roleGone')));
}
