import { screen } from '@testing-library/react-native';
import { fill, startCompany, tap } from '../support/app';
import { openCustomer, openCustomers } from '../support/customerPages';
import { customerNames } from '../support/customers';
import { addCustomer } from '../support/records';

test('9. Offline save: saving a customer is blocked with the offline message, and cached lists still display', async () => {
  const company = await startCompany();
  await addCustomer(company, { name: 'Coast Cargo' });
  const phone = await openCustomers(company);
  await screen.findByText('Coast Cargo');
  await tap('Back');

  await phone.setOnline(false);
  await tap(/^Customers/);

  expect(await screen.findByText('Viewing saved data')).toBeVisible();
  expect(screen.getByText('Coast Cargo')).toBeVisible();

  await tap('Add customer');
  await fill('Name', 'Peter Kamau');
  await fill('Phone', '0711 555 118');
  await tap('Save customer');

  expect(await screen.findByText('No connection – try again')).toBeVisible();
  expect(await customerNames(company.admin)).toEqual(['Coast Cargo']);
});

test('10. Permission-based hiding: a technician opens a customer, and New invoice is absent', async () => {
  const company = await startCompany();
  await addCustomer(company);

  await openCustomer(company, await company.addStaff('technician'));

  expect(screen.getByRole('button', { name: 'New job' })).toBeVisible();
  expect(screen.queryByText('New invoice')).toBeNull();
});
