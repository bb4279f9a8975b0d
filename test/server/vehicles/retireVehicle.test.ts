import { addDueVehicle, payRenewal } from '../../support/billing';
import { addVehicle, bookInstall, fitTracker } from '../../support/records';
import { addFollowUp } from '../../support/renewals';
import { startCompany } from '../../support/server';

test('a vehicle with no history can be deleted', async () => {
  const company = await startCompany();
  const { id } = await addDueVehicle(company);

  await company.admin.delete(`/vehicles/${id}`);

  expect((await company.admin.get(`/vehicles/${id}`)).status).toBe(404);
});

test.each([
  ['a job', (company, vehicle) => bookInstall(company, { vehicle })],
  ['a payment', payRenewal],
  ['a follow-up', addFollowUp],
])('a vehicle with %s cannot be deleted', async (_record, addRecord) => {
  const company = await startCompany();
  const vehicle = await addDueVehicle(company, { plate: 'KDA 733B' });
  await addRecord(company, vehicle);

  expect(await company.admin.delete(`/vehicles/${vehicle.id}`)).toMatchObject({
    status: 409,
    body: { message: 'KDA 733B has a history, so it cannot be deleted' },
  });
});

test('a vehicle that is marked removed leaves the renewals queue but keeps its expiry', async () => {
  const company = await startCompany();
  const { id, renewalExpiry } = await addDueVehicle(company);

  const vehicle = await company.admin.save(`/vehicles/${id}/mark-removed`);

  expect(vehicle).toMatchObject({ status: 'removed', renewalExpiry });
  expect((await company.admin.read('/renewals?state=due')).items).toEqual([]);
});

test('the timeline says who marked a vehicle removed', async () => {
  const company = await startCompany();
  const office = await company.addStaff('office');
  const { id } = await addDueVehicle(company);

  await office.save(`/vehicles/${id}/mark-removed`);

  expect((await office.read(`/vehicles/${id}/timeline`)).items).toMatchObject([
    { staffName: 'Olive Office', event: { kind: 'markedRemoved' } },
  ]);
});

test('a vehicle with a recorded tracker needs a removal job instead', async () => {
  const company = await startCompany();
  const { vehicle } = await fitTracker(company);

  const reply = await company.admin.post(
    `/vehicles/${vehicle.id}/mark-removed`,
  );

  expect(reply.body.code).toBe('trackerOnRecord');
});

test('a pending vehicle cannot be marked removed', async () => {
  const company = await startCompany();
  const { id } = await addVehicle(company);

  const reply = await company.admin.post(`/vehicles/${id}/mark-removed`);

  expect(reply.body.code).toBe('vehicleHasNoTracker');
});
