import { refusal } from '@installbay/domain/refusals';
import type { StaffMember } from '@installbay/domain/staff/types';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { lockRows } from '../database/locks';
import { conflict } from '../http/errors';
import { selectPeople } from './people';

export function listActiveAdmins(db: Database): Promise<StaffMember[]> {
  return selectPeople(db)
    .where('staff.active', '=', true)
    .where(sql<boolean>`'staff.admin' = any(roles.permissions)`)
    .orderBy('staff.email')
    .execute();
}

/** Makes changes to staff and roles take turns, so that two admins cannot each remove the other. */
export async function lockEveryRole(db: Database): Promise<void> {
  const roles = await db.selectFrom('roles').select('id').execute();
  await lockRows(
    db,
    'roles',
    roles.map(role => role.id),
  );
}

/** Call it after the change, under `lockEveryRole`. Its refusal rolls the change back. */
export async function checkAnAdminIsLeft(db: Database): Promise<void> {
  const admins = await listActiveAdmins(db);
  if (admins.length === 0) {
    throw conflict(refusal('lastAdmin'));
  }
}
