import { addCustomer } from '../../support/records';
import { addFollowUp, addVehicleExpiringIn } from '../../support/renewals';
import { startCompany } from '../../support/server';

test('the log shows who noted what, newest first', async () => {
  const company = await startCompany();
  const office = await company.addStaff('office');
  const vehicle = await addVehicleExpiringIn(company, 5);
  const path = `/renewals/${vehicle.id}/follow-ups`;
  await addFollowUp(company, vehicle, { outcome: 'unreachable' });
  const promise = {
    outcome: 'promised',
    note: 'Pays on Friday',
    nextDate: '2027-01-08',
  };

  await office.save(path, promise);

  expect((await office.read(path)).items).toMatchObject([
    { ...promise, staffName: 'Olive Office' },
    { outcome: 'unreachable', nextDate: null, staffName: 'Alice Admin' },
  ]);
});

test('a row of the queue carries its latest follow-up', async () => {
  const company = await startCompany();
  const vehicle = await addVehicleExpiringIn(company, 5);
  await addFollowUp(company, vehicle, { nextDate: '2027-01-07' });
  const latest = await addFollowUp(company, vehicle, { outcome: 'refused' });

  const { items } = await company.admin.read('/renewals?state=due');

  expect(items[0].lastFollowUp).toEqual({
    outcome: 'refused',
    nextDate: null,
    createdAt: latest.createdAt,
  });
});

test('a next date in the past is refused', async () => {
  const company = await startCompany();
  const { id } = await addVehicleExpiringIn(company, 5);

  const reply = await company.admin.post(`/renewals/${id}/follow-ups`, {
    outcome: 'promised',
    nextDate: '2027-01-06',
  });

  expect(reply.status).toBe(422);
  expect(reply.body.fields).toEqual({
    nextDate: 'Choose today or a later date',
  });
});

test('the outcome Other needs a note', async () => {
  const company = await startCompany();
  const { id } = await addVehicleExpiringIn(company, 5);

  const reply = await company.admin.post(`/renewals/${id}/follow-ups`, {
    outcome: 'other',
    note: '  ',
  });

  expect(reply.status).toBe(422);
  expect(reply.body.fields).toEqual({ note: 'Say what happened' });
});

test('a sold vehicle does not carry its old owner’s promises', async () => {
  const company = await startCompany();
  const { admin } = company;
  const vehicle = await addVehicleExpiringIn(company, 5);
  await addFollowUp(company, vehicle);
  const buyer = await addCustomer(company);

  await admin.save(`/vehicles/${vehicle.id}/move`, { customerId: buyer.id });

  const path = `/renewals/${vehicle.id}`;
  expect((await admin.read(path)).lastFollowUp).toBeNull();
  expect((await admin.read(`${path}/follow-ups`)).items).toEqual([]);
});

test('a technician cannot add a follow-up', async () => {
  const company = await startCompany();
  const technician = await company.addStaff('technician');
  const { id } = await addVehicleExpiringIn(company, 5);

  const reply = await technician.post(`/renewals/${id}/follow-ups`, {
    outcome: 'promised',
  });

  expect(reply.status).toBe(403);
});
