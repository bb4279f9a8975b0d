import { screen } from '@testing-library/react-native';
import { fill, launchAs, onTop, startCompany, tap } from '../../support/app';
import { addCustomer } from '../../support/records';

async function openJobForm(company, person = company.admin) {
  await launchAs(company, person);
  await tap('Jobs');
  await tap('New job');
}

test('a customer is added from the job form, starting from the search', async () => {
  await openJobForm(await startCompany());
  await tap('Customer');
  await fill('Name or phone number', 'Peter Kamau');

  await tap('Add customer');
  await fill('Phone', '0711 555 118');
  await tap('Save customer');

  await screen.findByText('Peter Kamau saved');
  expect(screen.getByLabelText('Customer')).toHaveTextContent('Peter Kamau');
});

test('the holder of a number can be picked in place of adding them twice', async () => {
  const company = await startCompany();
  const { name, phone } = await addCustomer(company);
  await openJobForm(company);
  await tap('Customer');
  await tap('Add customer');

  await fill('Phone', phone);
  await tap('Use that customer');

  expect(screen.getByLabelText('Customer')).toHaveTextContent(name);
});

test('a vehicle that is added from the job form fills in its owner too', async () => {
  const company = await startCompany();
  await addCustomer(company, { name: 'Amani' });
  await openJobForm(company);
  await tap('Vehicle');
  await fill('Plate', 'kda 733b');

  await tap('Add vehicle');
  await tap('Customer');
  await tap(/Amani/);
  await tap('Save vehicle');

  await screen.findByText('KDA 733B saved');
  expect(screen.getByLabelText('Vehicle')).toHaveTextContent('KDA 733B');
  expect(screen.getByLabelText('Customer')).toHaveTextContent('Amani');
});

test.each(['Customer', 'Vehicle'])(
  "a technician's %s picker offers no way to add one",
  async field => {
    const company = await startCompany();
    await openJobForm(company, await company.addStaff('technician'));

    await tap(field);

    await onTop().findByText(/^No \w+ yet$/);
    expect(onTop().queryByLabelText(/^Add/)).toBeNull();
  },
);
