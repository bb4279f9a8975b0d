import type { Page, PageRequest } from '@installbay/domain/paging';
import type { RoleSummary } from '@installbay/domain/staff/types';
import { nameKey } from '@installbay/domain/text';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import { containing } from '../../database/search';
import type { Tables } from '../../database/tables';

function selectRoles({
  db,
}: Context): SelectQueryBuilder<Tables, 'roles', RoleSummary> {
  return db
    .selectFrom('roles')
    .select(({ selectFrom, fn }) => [
      'roles.id',
      'roles.name',
      'roles.permissions',
      selectFrom('staff')
        .select(fn.countAll<number>().as('count'))
        .whereRef('staff.roleId', '=', 'roles.id')
        .$asScalar()
        .$notNull()
        .as('staffCount'),
    ]);
}

export function getRole(context: Context, id: string): Promise<RoleSummary> {
  return selectRoles(context)
    .where('roles.id', '=', id)
    .executeTakeFirstOrThrow();
}

export function listRoles(
  context: Context,
  request: PageRequest,
): Promise<Page<RoleSummary>> {
  const pattern = containing(nameKey(request.q ?? ''));
  return readPage(
    selectRoles(context).where('roles.nameKey', 'like', pattern),
    { by: 'roles.nameKey', type: 'text', id: 'roles.id', direction: 'asc' },
    request,
  );
}
