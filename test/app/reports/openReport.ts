import { launchAs, tap } from '../../support/app';

export async function openReport(
  company,
  name: string,
  person = company.admin,
) {
  const phone = await launchAs(company, person);
  await tap('More');
  await tap(/^Reports/);
  await tap(new RegExp(`^${name}`));
  return phone;
}
