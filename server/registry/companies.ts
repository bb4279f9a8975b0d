import { companyCode, type Company } from '@installbay/domain/company';
import { refusal } from '@installbay/domain/refusals';
import * as v from 'valibot';
import { RefusedError } from '../http/errors';
import type { RegistryDatabase } from './tables';

function unknownCompany(): RefusedError {
  return new RefusedError(404, refusal('unknownCompany'));
}

export async function getCompany(
  db: RegistryDatabase,
  typedCode: string,
): Promise<Company> {
  const code = v.safeParse(companyCode, typedCode);
  if (!code.success) {
    throw unknownCompany();
  }
  return db
    .selectFrom('companies')
    .selectAll()
    .where('code', '=', code.output)
    .executeTakeFirstOrThrow(unknownCompany);
}

/** False if another company already has the code. */
export async function listCompany(
  db: RegistryDatabase,
  company: Company,
): Promise<boolean> {
  const listed = await db
    .insertInto('companies')
    .values(company)
    .onConflict(taken => taken.doNothing())
    .returning('code')
    .executeTakeFirst();
  return listed !== undefined;
}
