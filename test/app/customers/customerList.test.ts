import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fill, startCompany, tap } from '../../support/app';
import { addInvoice } from '../../support/billing';
import { openCustomers } from '../../support/customerPages';
import { addCustomer, addVehicle } from '../../support/records';

test('a new company has an empty list with an Add button', async () => {
  await openCustomers(await startCompany());

  expect(await screen.findByText('No customers yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add customer' })).toBeVisible();
});

test('a row shows how many vehicles a customer has and what they owe', async () => {
  const company = await startCompany();
  const { customerId } = await addVehicle(company);
  await addInvoice(company, { customerId, total: '18400' });

  await openCustomers(company);

  expect(await screen.findByText('Owes Ksh 18,400.00')).toBeVisible();
  expect(screen.getByText(/1 vehicle$/)).toBeVisible();
});

test('a search narrows the list', async () => {
  const company = await startCompany();
  await addCustomer(company, { name: 'Coast Cargo' });
  await addCustomer(company, { name: 'Peter Kamau' });
  await openCustomers(company);

  await fill('Name or phone number', 'kamau');

  await screen.findByText('1 customer');
  expect(screen.getByText('Peter Kamau')).toBeVisible();
  expect(screen.queryByText('Coast Cargo')).toBeNull();
});

test('a customer can be called from the list', async () => {
  const company = await startCompany();
  await addCustomer(company, { name: 'Amani', phone: '+254 711 555 118' });
  const openAddress = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openCustomers(company);

  await tap('Call Amani');

  expect(openAddress).toHaveBeenCalledWith('tel:+254711555118');
});
