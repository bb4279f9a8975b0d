import type { StaffMember } from '@installbay/domain/staff/types';
import type { SelectQueryBuilder } from 'kysely';
import type { Person } from '../context';
import type { Database } from '../database/connect';
import type { Tables } from '../database/tables';

export function selectPeople(
  db: Database,
): SelectQueryBuilder<Tables, 'staff' | 'roles', StaffMember> {
  return db
    .selectFrom('staff')
    .innerJoin('roles', 'roles.id', 'staff.roleId')
    .select([
      'staff.id',
      'staff.id as authUserId',
      'staff.name',
      'staff.email',
      'staff.roleId',
      'staff.active',
      'staff.installCommission',
      'staff.renewalCommissionPct',
      'staff.mustChangePassword',
      'roles.name as roleName',
      'roles.permissions',
    ]);
}

export function toPerson({
  roleName,
  permissions,
  ...staff
}: StaffMember): Person {
  return { staff, role: { id: staff.roleId, name: roleName, permissions } };
}

export async function getPerson(db: Database, id: string): Promise<Person> {
  return toPerson(
    await selectPeople(db).where('staff.id', '=', id).executeTakeFirstOrThrow(),
  );
}
