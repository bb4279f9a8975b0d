import { screen } from '@testing-library/react-native';
import { launchAs, tap } from './app';
import type { TestCompany } from './company';

export async function openRenewals(
  company: TestCompany,
  person = company.admin,
) {
  const phone = await launchAs(company, person);
  await tap('Renewals');
  return phone;
}

/** For a vehicle that is due. */
export async function openRenewal(
  company: TestCompany,
  { plate },
  person = company.admin,
) {
  const phone = await openRenewals(company, person);
  await tap(new RegExp(plate));
  await screen.findByText('Yearly fee');
  return phone;
}
