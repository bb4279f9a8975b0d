import { launchAs, tap } from './app';
import type { TestCompany } from './company';

/** Opens an entry of More as the admin, and gives the phone. */
export async function openFromMore(company: TestCompany, entry: string) {
  const phone = await launchAs(company, company.admin);
  await tap('More');
  await tap(new RegExp(`^${entry}`));
  return phone;
}
