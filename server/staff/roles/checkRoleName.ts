import { refusal } from '@installbay/domain/refusals';
import { nameKey } from '@installbay/domain/text';
import type { Database } from '../../database/connect';
import { conflict } from '../../http/errors';

/** `editedId` is null for a new role. */
export async function checkRoleName(
  db: Database,
  name: string,
  editedId: string | null,
): Promise<void> {
  const namesake = await db
    .selectFrom('roles')
    .select(['id', 'name'])
    .where('nameKey', '=', nameKey(name))
    .executeTakeFirst();
  if (namesake && namesake.id !== editedId) {
    throw conflict(refusal('roleNameTaken', { role: namesake.name }), 'name');
  }
}
