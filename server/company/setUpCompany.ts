import type { Company } from '@installbay/domain/company';
import {
  STARTING_ROLES,
  type StartingRole,
} from '@installbay/domain/permissions';
import { nameKey } from '@installbay/domain/text';
import { createWording } from '@installbay/domain/wording';
import { hashPassword } from '../auth/passwords';
import type { Database } from '../database/connect';

export interface FirstAdmin {
  name: string;
  email: string;
  password: string;
  mustChangePassword: boolean;
}

interface NewCompany {
  adminId: string;
  roleIds: Record<StartingRole, string>;
}

/** Writes the settings, the four starting roles and the first admin into an empty database. */
export async function setUpCompany(
  db: Database,
  company: Company,
  { password, ...admin }: FirstAdmin,
): Promise<NewCompany> {
  const { t } = createWording(company);

  async function addRole(role: StartingRole): Promise<string> {
    const name = t(`startingRole.${role}`);
    const { id } = await db
      .insertInto('roles')
      .values({
        name,
        nameKey: nameKey(name),
        permissions: STARTING_ROLES[role],
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  }

  await db.insertInto('company').values(company).execute();
  const roleIds = {
    admin: await addRole('admin'),
    office: await addRole('office'),
    technician: await addRole('technician'),
    storekeeper: await addRole('storekeeper'),
  };
  const { id: adminId } = await db
    .insertInto('staff')
    .values({
      ...admin,
      nameKey: nameKey(admin.name),
      roleId: roleIds.admin,
      passwordHash: await hashPassword(password),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { adminId, roleIds };
}
