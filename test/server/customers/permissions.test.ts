import { randomUUID } from 'node:crypto';
import { addDueVehicle } from '../../support/billing';
import { addClerk } from '../../support/customers';
import { addCustomer, bookInstall, fitTracker } from '../../support/records';
import { addFollowUp } from '../../support/renewals';
import { startCompany } from '../../support/server';

const STEPS = [
  ['PUT', '/customers/:id'],
  ['DELETE', '/customers/:id'],
  ['POST', '/customers/:id/restore'],
  ['PUT', '/vehicles/:id'],
  ['DELETE', '/vehicles/:id'],
  ['POST', '/vehicles/:id/move'],
  ['POST', '/vehicles/:id/mark-removed'],
];

function readsAbout({ id, customerId }) {
  return [
    '/customers',
    `/customers/${customerId}`,
    `/customers/${customerId}/timeline`,
    '/vehicles',
    `/vehicles/${id}`,
    `/vehicles/${id}/timeline`,
  ];
}

test.each([['POST', '/customers'], ['POST', '/vehicles'], ...STEPS])(
  'a technician may not %s %s',
  async (method, path) => {
    const technician = await (await startCompany()).addStaff('technician');

    const reply = await technician.request(
      method,
      path.replace(':id', randomUUID()),
      {},
    );

    expect(reply.status).toBe(403);
  },
);

test.each(STEPS)(
  '%s %s answers 404 for an unknown id',
  async (method, path) => {
    const company = await startCompany();
    const { id: customerId, name, phone } = await addCustomer(company);
    const body = { name, phone, customerId, plate: 'KDA 733B' };

    const reply = await company.admin.request(
      method,
      path.replace(':id', randomUUID()),
      body,
    );

    expect(reply.status).toBe(404);
  },
);

test('a storekeeper may read nothing about customers or vehicles', async () => {
  const company = await startCompany();
  const storekeeper = await company.addStaff('storekeeper');
  const paths = readsAbout(await addDueVehicle(company));

  const replies = await Promise.all(paths.map(storekeeper.get));

  expect(replies).toMatchObject(paths.map(() => ({ status: 403 })));
});

test("a technician's replies hold no follow-up, and no count of renewals or of others' jobs", async () => {
  const company = await startCompany();
  const technician = await company.addStaff('technician');
  const vehicle = await addDueVehicle(company);
  await addFollowUp(company, vehicle);

  const replies = await Promise.all(readsAbout(vehicle).map(technician.read));

  expect(JSON.stringify(replies)).not.toMatch(
    /dueCount|scheduledJobCount|followUp/,
  );
});

test("a technician's timelines hold only their own jobs", async () => {
  const company = await startCompany();
  const { job: first, vehicle } = await bookInstall(company);
  await company.admin.save(`/jobs/${first.id}/cancel`, { reason: 'Off sick' });
  const { job, technician } = await bookInstall(company, { vehicle });

  const timelines = await Promise.all([
    technician.read(`/customers/${vehicle.customerId}/timeline`),
    technician.read(`/vehicles/${vehicle.id}/timeline`),
  ]);

  expect(timelines).toMatchObject([
    { items: [{ id: job.id }] },
    { items: [{ id: job.id }] },
  ]);
});

test('someone who may not see jobs finds none in a timeline', async () => {
  const company = await startCompany();
  const { vehicle } = await fitTracker(company);
  const clerk = await addClerk(company);

  const { items } = await clerk.read(`/vehicles/${vehicle.id}/timeline`);

  expect(items).toEqual([]);
});

test("someone who may not see stock is not given a vehicle's units", async () => {
  const company = await startCompany();
  const { vehicle } = await fitTracker(company);
  const clerk = await addClerk(company);

  expect(await clerk.read(`/vehicles/${vehicle.id}`)).not.toHaveProperty(
    'units',
  );
});
