import { screen } from '@testing-library/react-native';
import { launchAs, tap } from './app';
import type { TestCompany } from './company';

/** Customers is a tab for some roles, and under More for others. */
export async function openCustomers(
  company: TestCompany,
  person = company.admin,
) {
  const phone = await launchAs(company, person);
  if (!screen.queryByRole('tab', { name: 'Customers' })) {
    await tap('More');
  }
  await tap(/^Customers/);
  return phone;
}

/** Opens the customer whom the makers add unless told otherwise. */
export async function openCustomer(
  company: TestCompany,
  person = company.admin,
) {
  const phone = await openCustomers(company, person);
  await tap(/^Rift Valley Dairies/);
  await screen.findByRole('radio', { name: 'History' });
  return phone;
}

export async function openVehicle(
  company: TestCompany,
  { plate },
  person = company.admin,
) {
  await openCustomer(company, person);
  await tap(new RegExp(plate));
  await screen.findByRole('heading', { name: 'Tracker' });
}

export async function chooseFromMenu(action: string) {
  await tap('More actions');
  await tap(new RegExp(action));
}
