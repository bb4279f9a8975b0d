import { whyNotDeleteRole } from '@installbay/domain/staff/rules';
import type { Context } from '../../context';
import { refuseIf } from '../../http/errors';
import { lockEveryRole } from '../admins';
import { getRole } from './queries';

export async function deleteRole(context: Context, id: string): Promise<void> {
  const { db } = context;
  await lockEveryRole(db);
  refuseIf(whyNotDeleteRole(await getRole(context, id)));

  await db.deleteFrom('roles').where('id', '=', id).execute();
}
