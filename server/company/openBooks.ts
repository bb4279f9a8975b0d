import { createWording } from '@installbay/domain/wording';
import type { Books } from '../context';
import type { Database } from '../database/connect';

/** Null until a company has been set up in this database. */
export async function openBooks(db: Database): Promise<Books | null> {
  const company = await db.selectFrom('company').selectAll().executeTakeFirst();
  return company ? { db, company, wording: createWording(company) } : null;
}
