import { createWording } from '@installbay/domain/wording';
import { setUpCompany } from '../../server/company/setUpCompany';
import type { Books } from '../../server/context';
import type { Database } from '../../server/database/connect';
import { getPerson } from '../../server/staff/people';
import { addLogin, DEV_PASSWORD } from '../logins';
import { planFleet } from './planFleet';
import { Story, type Cast } from './Story';
import type { DemoCompany } from './types';

/** One transaction, so that a seed that is interrupted starts again from nothing. */
export async function seedCompany(
  db: Database,
  demo: DemoCompany,
  apiBase: string,
): Promise<Books> {
  console.log(`Setting up ${demo.settings.name}…`);
  const company = { ...demo.settings, apiBase };
  const books = { db, company, wording: createWording(company) };
  await db.transaction().execute(async transaction => {
    const seeding = { ...books, db: transaction };
    const cast = await hireStaff(seeding, demo);
    if (demo.business) {
      const story = new Story(seeding, cast, demo.business);
      planFleet(story);
      await story.play();
    }
  });
  return books;
}

async function hireStaff(
  { db, company }: Books,
  demo: DemoCompany,
): Promise<Cast> {
  const [{ name, email }, ...others] = demo.staff;
  const { adminId, roleIds } = await setUpCompany(db, company, {
    name,
    email,
    password: DEV_PASSWORD,
    mustChangePassword: false,
  });
  const cast: Cast = {
    admin: [await getPerson(db, adminId)],
    office: [],
    technician: [],
    storekeeper: [],
  };
  for (const { role, ...login } of others) {
    cast[role].push(
      await getPerson(db, await addLogin(db, roleIds[role], login)),
    );
  }
  return cast;
}
