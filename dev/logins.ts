import type { Money } from '@installbay/domain/money';
import { nameKey } from '@installbay/domain/text';
import { hashPassword } from '../server/auth/passwords';
import type { Database } from '../server/database/connect';

export const DEV_PASSWORD = 'installbay-dev';

export interface Login {
  name: string;
  email: string;
  installCommission?: Money;
  renewalCommissionPct?: string;
}

/** Adds someone who has already chosen `DEV_PASSWORD`, and gives their id. */
export async function addLogin(
  db: Database,
  roleId: string,
  login: Login,
): Promise<string> {
  const { id } = await db
    .insertInto('staff')
    .values({
      ...login,
      roleId,
      nameKey: nameKey(login.name),
      passwordHash: await hashPassword(DEV_PASSWORD),
      mustChangePassword: false,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
