import { addDueVehicle, payRenewal } from '../../support/billing';
import { addDeletedCustomer } from '../../support/customers';
import {
  addCustomer,
  addVehicle,
  bookInstall,
  fitTracker,
} from '../../support/records';
import { startCompany } from '../../support/server';

function move({ admin }, vehicle, customerId: string) {
  return admin.post(`/vehicles/${vehicle.id}/move`, { customerId });
}

test('a sold vehicle takes its tracker and its expiry to the buyer', async () => {
  const company = await startCompany();
  const { vehicle, units } = await fitTracker(company);
  const buyer = await addCustomer(company, { name: 'Coast Cargo' });

  const reply = await move(company, vehicle, buyer.id);

  expect(reply.body).toMatchObject({
    customerName: 'Coast Cargo',
    renewalExpiry: '2028-01-07',
    ...units,
  });
});

test('past jobs and payments stay with the seller, and both see the move', async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);
  await fitTracker(company, { vehicle });
  await payRenewal(company, vehicle);
  const buyer = await addCustomer(company, { name: 'Coast Cargo' });

  await move(company, vehicle, buyer.id);

  const sellers = await company.admin.read(
    `/customers/${vehicle.customerId}/timeline`,
  );
  const buyers = await company.admin.read(`/customers/${buyer.id}/timeline`);
  expect(sellers.items.map(item => item.event.kind)).toEqual([
    'move',
    'payment',
    'job',
  ]);
  expect(buyers.items).toMatchObject([
    { event: { fromName: 'Rift Valley Dairies', toName: 'Coast Cargo' } },
  ]);
});

test('a vehicle with a scheduled job cannot move, and nothing changes', async () => {
  const company = await startCompany();
  const { vehicle } = await bookInstall(company);
  const buyer = await addCustomer(company);
  const before = await company.everyRow();

  const reply = await move(company, vehicle, buyer.id);

  expect(reply.status).toBe(409);
  expect(reply.body.message).toContain('has JOB-0001 scheduled');
  expect(await company.everyRow()).toEqual(before);
});

test('a vehicle cannot move to a deleted customer', async () => {
  const company = await startCompany();
  const buyer = await addDeletedCustomer(company);

  const reply = await move(company, await addVehicle(company), buyer.id);

  expect(reply.body.code).toBe('customerDeleted');
});

test('a vehicle bought from a deleted customer is back in the renewals queue', async () => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company);
  const buyer = await addCustomer(company);
  await company.admin.delete(`/customers/${vehicle.customerId}`);

  await move(company, vehicle, buyer.id);

  expect((await company.admin.read('/renewals')).items).toHaveLength(1);
});

test('a vehicle cannot move to its own owner', async () => {
  const company = await startCompany();
  const vehicle = await addVehicle(company);

  const reply = await move(company, vehicle, vehicle.customerId);

  expect(reply.body.fields.customerId).toContain(
    'already registered to Rift Valley Dairies',
  );
});
