import type { RoleInput } from '@installbay/domain/staff/schemas';
import type { RoleSummary } from '@installbay/domain/staff/types';
import { nameKey } from '@installbay/domain/text';
import type { Context } from '../../context';
import { lockEveryRole } from '../admins';
import { checkRoleName } from './checkRoleName';
import { getRole } from './queries';

export async function addRole(
  context: Context,
  input: RoleInput,
): Promise<RoleSummary> {
  const { db } = context;
  await lockEveryRole(db);
  await checkRoleName(db, input.name, null);

  const { id } = await db
    .insertInto('roles')
    .values({ ...input, nameKey: nameKey(input.name) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getRole(context, id);
}
