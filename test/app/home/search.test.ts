import { screen } from '@testing-library/react-native';
import { fill, launchAs, startCompany, tap } from '../../support/app';
import { addCustomer, bookInstall } from '../../support/records';

const BOX = 'Name, plate, number or IMEI';

async function openSearch(company, person = company.admin) {
  await launchAs(company, person);
  await tap('Search');
}

test('a match opens its record', async () => {
  const company = await startCompany();
  const { vehicle } = await bookInstall(company);
  await openSearch(company);

  await fill(BOX, 'job 1');
  await tap(new RegExp(vehicle.plate));

  expect(await screen.findByText('Install · JOB-0001')).toBeVisible();
});

test('searching every kind of record costs one request', async () => {
  const company = await startCompany();
  await addCustomer(company, { name: 'Coast Cargo' });
  await openSearch(company);

  await fill(BOX, 'coast');

  await screen.findByText('Coast Cargo');
  const requests = await company.takeRequests();
  expect(requests.filter(request => request.includes('coast'))).toEqual([
    'GET /search?q=coast',
  ]);
});

test('See all lists the matches beyond the first four', async () => {
  const company = await startCompany();
  for (const letter of 'ABCDE') {
    await addCustomer(company, { name: `Cargo ${letter}` });
  }
  await openSearch(company);
  await fill(BOX, 'cargo');

  await tap('See all: Customers');

  expect(await screen.findByText('Cargo E')).toBeVisible();
});

test('a search with no match is repeated back', async () => {
  await openSearch(await startCompany());

  await fill(BOX, 'zebra');

  expect(await screen.findByText('Nothing matches “zebra”')).toBeVisible();
});

test('a storekeeper is told only of what they can find', async () => {
  const company = await startCompany();

  await openSearch(company, await company.addStaff('storekeeper'));

  expect(await screen.findByText('Devices')).toBeVisible();
  expect(screen.queryByText('Customers')).toBeNull();
});
