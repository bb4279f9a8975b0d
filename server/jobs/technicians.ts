import { whyNotAssign } from '@installbay/domain/jobs/rules';
import type { TechnicianFilter } from '@installbay/domain/jobs/schemas';
import type { Technician } from '@installbay/domain/jobs/types';
import type { Page } from '@installbay/domain/paging';
import { can } from '@installbay/domain/permissions';
import type { Staff } from '@installbay/domain/staff/types';
import { nameKey } from '@installbay/domain/text';
import { sql } from 'kysely';
import type { Context } from '../context';
import { endOfDay, startOfDay } from '../database/dayBounds';
import { readPage } from '../database/paging';
import { containing } from '../database/search';
import { notAllowed, refuseIf } from '../http/errors';
import { getPerson } from '../staff/people';

/** The technician, if they can take a job and this person may give them one. */
export async function checkTechnician(
  { db, staff, role }: Context,
  id: string,
): Promise<Staff> {
  if (id !== staff.id && !can(role, 'jobs.assign')) {
    throw notAllowed();
  }
  const technician = await getPerson(db, id);
  const { permissions } = technician.role;
  refuseIf(whyNotAssign({ ...technician.staff, permissions }), 'technicianId');
  return technician.staff;
}

export function listTechnicians(
  { db, company, today }: Context,
  { day = today, ...filter }: TechnicianFilter,
): Promise<Page<Technician>> {
  const query = db
    .selectFrom('staff')
    .innerJoin('roles', 'roles.id', 'staff.roleId')
    .select(({ selectFrom, fn }) => [
      'staff.id',
      'staff.name',
      selectFrom('jobs')
        .select(fn.countAll<number>().as('count'))
        .whereRef('jobs.technicianId', '=', 'staff.id')
        .where('jobs.status', '=', 'scheduled')
        .where('jobs.datedAt', '>=', startOfDay(day, company.timeZone))
        .where('jobs.datedAt', '<', endOfDay(day, company.timeZone))
        .$asScalar()
        .$notNull()
        .as('jobCount'),
    ])
    .where('staff.active', '=', true)
    .where(sql<boolean>`'jobs.work' = any(roles.permissions)`)
    .where('staff.nameKey', 'like', containing(nameKey(filter.q ?? '')));
  return readPage(
    query,
    { by: 'staff.nameKey', type: 'text', id: 'staff.id', direction: 'asc' },
    filter,
  );
}
