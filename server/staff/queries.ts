import type { Page } from '@installbay/domain/paging';
import type { StaffFilter } from '@installbay/domain/staff/schemas';
import type { StaffDetail, StaffMember } from '@installbay/domain/staff/types';
import { nameKey } from '@installbay/domain/text';
import type { Context } from '../context';
import { readPage } from '../database/paging';
import { containing } from '../database/search';
import { selectPeople } from './people';

export function listStaff(
  { db }: Context,
  filter: StaffFilter,
): Promise<Page<StaffMember>> {
  let query = selectPeople(db);
  if (filter.status) {
    query = query.where('staff.active', '=', filter.status === 'active');
  }
  if (filter.q) {
    const pattern = containing(nameKey(filter.q));
    query = query.where(where =>
      where.or([
        where('staff.nameKey', 'like', pattern),
        where('staff.email', 'like', pattern),
        where('roles.nameKey', 'like', pattern),
      ]),
    );
  }
  return readPage(
    query,
    { by: 'staff.nameKey', type: 'text', id: 'staff.id', direction: 'asc' },
    filter,
  );
}

export function getStaffDetail(
  { db }: Context,
  id: string,
): Promise<StaffDetail> {
  return selectPeople(db)
    .select(({ selectFrom, fn }) =>
      selectFrom('jobs')
        .select(fn.countAll<number>().as('count'))
        .whereRef('jobs.technicianId', '=', 'staff.id')
        .where('jobs.status', '=', 'scheduled')
        .$asScalar()
        .$notNull()
        .as('scheduledJobCount'),
    )
    .where('staff.id', '=', id)
    .executeTakeFirstOrThrow();
}
