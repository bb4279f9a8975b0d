import { addDeletedCustomer, customerNames } from '../../support/customers';
import { addCustomer } from '../../support/records';
import { startCompany } from '../../support/server';

test('customers page in order of name, and each page has the whole count', async () => {
  const company = await startCompany();
  for (const name of ['coast Cargo', 'Baraka', 'Émile', 'Amani']) {
    await addCustomer(company, { name });
  }

  const first = await company.admin.read('/customers?limit=2');
  const second = await company.admin.read(
    `/customers?limit=2&cursor=${first.nextCursor}`,
  );

  expect(first.items).toMatchObject([{ name: 'Amani' }, { name: 'Baraka' }]);
  expect(second).toMatchObject({
    items: [{ name: 'coast Cargo' }, { name: 'Émile' }],
    count: 4,
    nextCursor: null,
  });
});

test.each(['jose', ' NUNEZ ', '555-118', '+254 (711) 555118', '0711 55'])(
  'a search for "%s" finds José Núñez, on +254 711 555 118',
  async q => {
    const company = await startCompany();
    await addCustomer(company, {
      name: 'José Núñez',
      phone: '+254 711 555 118',
    });
    await addCustomer(company);

    expect(await customerNames(company.admin, { q })).toEqual(['José Núñez']);
  },
);

test('a search with the country code finds a number that was saved without it', async () => {
  const company = await startCompany();
  await addCustomer(company, { name: 'Amani', phone: '0711 555 118' });

  const names = await customerNames(company.admin, { q: '+254711555118' });

  expect(names).toEqual(['Amani']);
});

test('a percent sign in a search is only text', async () => {
  const company = await startCompany();
  await addCustomer(company, { name: '100% Haulage' });
  await addCustomer(company);

  expect(await customerNames(company.admin, { q: '%' })).toEqual([
    '100% Haulage',
  ]);
});

test.each([
  ['+254711555118', ['Amani']],
  ['0711-555-118', ['Amani']],
  ['00254 711 555 118', ['Amani']],
  ['0721 555 118', []],
  ['555 118', []],
])('the holders of the number %s are %j', async (phone, holders) => {
  const company = await startCompany();
  await addCustomer(company, { name: 'Amani', phone: '+254 711 555 118' });

  expect(await customerNames(company.admin, { phone })).toEqual(holders);
});

test('a deleted customer still counts as the holder of their number', async () => {
  const company = await startCompany();
  const { name, phone } = await addDeletedCustomer(company);

  expect(await customerNames(company.admin, { phone })).toEqual([name]);
});

test('two customers may share a phone number', async () => {
  const company = await startCompany();
  const { phone } = await addCustomer(company, { name: 'Amani' });

  await addCustomer(company, { name: 'Baraka', phone });

  expect(await customerNames(company.admin, { phone })).toEqual([
    'Amani',
    'Baraka',
  ]);
});

test.each(['lakeside', '733 999'])(
  'an edited customer is found by the new details, such as "%s"',
  async q => {
    const company = await startCompany();
    const { id } = await addCustomer(company);

    await company.admin.put(`/customers/${id}`, {
      name: ' Lakeside   Hardware ',
      phone: '0733 999 000',
    });

    expect(await customerNames(company.admin, { q })).toEqual([
      'Lakeside Hardware',
    ]);
  },
);

test('a customer with bad details is refused, naming each field', async () => {
  const { admin } = await startCompany();

  const reply = await admin.post('/customers', {
    name: ' ',
    phone: 'none',
    email: 'amani@',
  });

  expect(reply.status).toBe(422);
  expect(Object.keys(reply.body.fields)).toEqual(['name', 'phone', 'email']);
});
