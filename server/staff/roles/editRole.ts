import type { RoleInput } from '@installbay/domain/staff/schemas';
import type { RoleSummary } from '@installbay/domain/staff/types';
import { nameKey } from '@installbay/domain/text';
import type { Context } from '../../context';
import { checkAnAdminIsLeft, lockEveryRole } from '../admins';
import { checkRoleName } from './checkRoleName';
import { getRole } from './queries';

export async function editRole(
  context: Context,
  id: string,
  input: RoleInput,
): Promise<RoleSummary> {
  const { db } = context;
  await lockEveryRole(db);
  await checkRoleName(db, input.name, id);

  await db
    .updateTable('roles')
    .set({ ...input, nameKey: nameKey(input.name) })
    .where('id', '=', id)
    .execute();
  await checkAnAdminIsLeft(db);
  return getRole(context, id);
}
