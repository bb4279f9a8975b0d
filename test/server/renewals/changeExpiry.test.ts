import { addVehicle } from '../../support/records';
import { addVehicleExpiringIn, expiryChangeFor } from '../../support/renewals';
import { startCompany } from '../../support/server';

function changeExpiry(person, vehicle, change = {}) {
  return person.post(
    `/renewals/${vehicle.id}/change-expiry`,
    expiryChangeFor(vehicle, change),
  );
}

test('changing the expiry moves the date and keeps who did it and why', async () => {
  const company = await startCompany();
  const vehicle = await addVehicleExpiringIn(company, 10);

  const reply = await changeExpiry(company.admin, vehicle);

  expect(reply.body.renewalExpiry).toBe('2027-06-01');
  expect(
    await company.db.selectFrom('expiryChanges').selectAll().execute(),
  ).toMatchObject([{ ...expiryChangeFor(vehicle), staffId: company.admin.id }]);
});

test('a change is refused if the date changed meanwhile', async () => {
  const company = await startCompany();
  const vehicle = await addVehicleExpiringIn(company, 10);
  await changeExpiry(company.admin, vehicle, { expiryAfter: '2028-01-17' });
  const before = await company.everyRow();

  const reply = await changeExpiry(company.admin, vehicle);

  expect(reply.status).toBe(409);
  expect(reply.body.message).toContain('17 Jan 2028');
  expect(await company.everyRow()).toEqual(before);
});

test('of two people changing one expiry at once, one wins', async () => {
  const company = await startCompany();
  const office = await company.addStaff('office');
  const vehicle = await addVehicleExpiringIn(company, 10);

  const replies = await Promise.all([
    changeExpiry(company.admin, vehicle),
    changeExpiry(office, vehicle, { expiryAfter: '2027-07-01' }),
  ]);

  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
});

test.each([
  ['no reason', { reason: ' ' }, 'reason'],
  ['the same date', { expiryAfter: '2027-01-17' }, 'expiryAfter'],
  [
    '29 February of a common year',
    { expiryAfter: '2027-02-29' },
    'expiryAfter',
  ],
])('a change with %s is refused', async (_what, change, field) => {
  const company = await startCompany();
  const vehicle = await addVehicleExpiringIn(company, 10);

  const reply = await changeExpiry(company.admin, vehicle, change);

  expect(reply.status).toBe(422);
  expect(Object.keys(reply.body.fields)).toEqual([field]);
});

test('a pending vehicle that is given an expiry becomes active', async () => {
  const company = await startCompany();
  const vehicle = await addVehicle(company);

  const reply = await changeExpiry(company.admin, vehicle);

  expect(reply.body.status).toBe('active');
});

test('a technician cannot change an expiry', async () => {
  const company = await startCompany();
  const technician = await company.addStaff('technician');
  const vehicle = await addVehicleExpiringIn(company, 10);

  expect((await changeExpiry(technician, vehicle)).status).toBe(403);
});
