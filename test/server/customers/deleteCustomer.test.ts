import { addDueVehicle, addInvoice } from '../../support/billing';
import {
  addClerk,
  addDeletedCustomer,
  customerNames,
} from '../../support/customers';
import { addCustomer, addVehicle } from '../../support/records';
import { startCompany } from '../../support/server';

test('a customer with no history is deleted for good', async () => {
  const company = await startCompany();
  const { id } = await addCustomer(company);

  await company.admin.delete(`/customers/${id}`);

  expect((await company.admin.get(`/customers/${id}`)).status).toBe(404);
});

test('a customer with a vehicle moves from the list to the Deleted filter', async () => {
  const company = await startCompany();
  await addCustomer(company, { name: 'Amani' });

  await addDeletedCustomer(company, { name: 'Baraka' });

  expect(await customerNames(company.admin)).toEqual(['Amani']);
  expect(await customerNames(company.admin, { deleted: true })).toEqual([
    'Baraka',
  ]);
});

test('a debt outlives a deletion, even by someone who may not see it', async () => {
  const company = await startCompany();
  const { customerId } = await addInvoice(company, { total: '250' });
  const clerk = await addClerk(company);

  await clerk.delete(`/customers/${customerId}`);

  expect(await company.admin.read(`/customers/${customerId}`)).toMatchObject({
    deletedAt: expect.any(String),
    balance: '250.00',
  });
});

test('a customer who sold their only vehicle still has a history', async () => {
  const company = await startCompany();
  const { id, customerId } = await addVehicle(company);
  const buyer = await addCustomer(company, { name: 'Baraka' });
  await company.admin.save(`/vehicles/${id}/move`, { customerId: buyer.id });

  await company.admin.delete(`/customers/${customerId}`);

  expect(await customerNames(company.admin, { deleted: true })).toEqual([
    'Rift Valley Dairies',
  ]);
});

test.each(['/vehicles', '/renewals?state=due'])(
  "a deleted customer's vehicles leave %s",
  async path => {
    const company = await startCompany();
    const { customerId } = await addDueVehicle(company);
    const other = await addDueVehicle(company);

    await company.admin.delete(`/customers/${customerId}`);

    expect((await company.admin.read(path)).items).toMatchObject([
      { plate: other.plate },
    ]);
  },
);

test('deleting a customer again keeps the first date', async () => {
  const company = await startCompany();
  const { id } = await addDeletedCustomer(company);
  const { deletedAt } = await company.admin.read(`/customers/${id}`);

  await company.admin.delete(`/customers/${id}`);

  expect(await company.admin.read(`/customers/${id}`)).toMatchObject({
    deletedAt,
  });
});

test('a restored customer is listed again', async () => {
  const company = await startCompany();
  const { id, name } = await addDeletedCustomer(company);

  await company.admin.save(`/customers/${id}/restore`);

  expect(await customerNames(company.admin)).toEqual([name]);
});

test("a restored customer's vehicles are back in the renewals queue", async () => {
  const company = await startCompany();
  const { id, customerId } = await addDueVehicle(company);
  await company.admin.delete(`/customers/${customerId}`);

  await company.admin.save(`/customers/${customerId}/restore`);

  expect((await company.admin.read('/renewals')).items).toMatchObject([{ id }]);
});

test('a vehicle added during a deletion either keeps its customer or is refused', async () => {
  const company = await startCompany();
  const { admin } = company;
  const { id } = await addCustomer(company);

  const [added] = await Promise.all([
    admin.post('/vehicles', { customerId: id, plate: 'KDA 733B' }),
    admin.delete(`/customers/${id}`),
  ]);

  const { count: kept } = await admin.read('/customers?deleted=true');
  expect([
    { status: 201, kept: 1 },
    { status: 404, kept: 0 },
  ]).toContainEqual({ status: added.status, kept });
});
