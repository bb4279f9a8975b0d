import { screen } from '@testing-library/react-native';
import { fill, startCompany, tap } from '../../support/app';
import {
  chooseFromMenu,
  openCustomer,
  openCustomers,
} from '../../support/customerPages';
import { customerNames } from '../../support/customers';
import { addCustomer } from '../../support/records';

async function enterCustomer(name: string, phone: string) {
  await tap('Add customer');
  await fill('Name', name);
  await fill('Phone', phone);
}

test('a new customer opens on their own page, and is in the list on return', async () => {
  await openCustomers(await startCompany());
  await enterCustomer('Peter Kamau', '0711 555 118');

  await tap('Save customer');
  await screen.findByText('No vehicles yet');
  await tap('Back');

  expect(await screen.findByText('1 customer')).toBeVisible();
  expect(screen.getByText('Peter Kamau')).toBeVisible();
});

test('a bad phone number is explained under its field', async () => {
  await openCustomers(await startCompany());
  await enterCustomer('Peter Kamau', '07');

  await tap('Save customer');

  expect(await screen.findByText('Enter a phone number')).toBeVisible();
});

test("a number that is already a customer's gives a warning, and can still be saved", async () => {
  const company = await startCompany();
  await addCustomer(company, { name: 'Amani', phone: '+254 711 555 118' });
  await openCustomers(company);

  await enterCustomer('Peter Kamau', '0711555118');
  await screen.findByText('Amani already has this number');
  await tap('Save customer');

  expect(await screen.findByText('Peter Kamau saved')).toBeVisible();
});

test('a save that failed offline is retried with one tap', async () => {
  const company = await startCompany();
  const phone = await openCustomers(company);
  await enterCustomer('Peter Kamau', '0711 555 118');
  await phone.setOnline(false);
  await tap('Save customer');
  await screen.findByText('No connection – try again');

  await phone.setOnline(true);
  await tap('Retry');

  await screen.findByText('Peter Kamau saved');
  expect(await customerNames(company.admin)).toEqual(['Peter Kamau']);
});

test("an edit shows on the customer's page", async () => {
  const company = await startCompany();
  await addCustomer(company);
  await openCustomer(company);

  await chooseFromMenu('Edit customer');
  await fill('Address (optional)', 'Enterprise Road');
  await tap('Save customer');

  expect(await screen.findByText('Enterprise Road')).toBeVisible();
});
