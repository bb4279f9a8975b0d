import { startCompany } from '../../support/server';
import { editPerson } from '../../support/staff';

test('roles are listed by name with how many people hold each', async () => {
  const { admin } = await startCompany();

  const { items } = await admin.read('/roles');

  expect(items.map(role => `${role.name} ${role.staffCount}`)).toEqual([
    'Admin 1',
    'Office 0',
    'Storekeeper 0',
    'Technician 0',
  ]);
});

test('a new role also gets the permissions that its own need', async () => {
  const { admin } = await startCompany();

  const reply = await admin.post('/roles', {
    name: 'Cashier',
    permissions: ['billing.write'],
  });

  expect(reply.status).toBe(201);
  expect(reply.body.permissions).toEqual([
    'customers.view',
    'billing.view',
    'billing.write',
  ]);
});

test('an edited role reaches its holders on their next request', async () => {
  const { admin, addStaff, roleIds } = await startCompany();
  const storekeeper = await addStaff('storekeeper');

  await admin.put(`/roles/${roleIds.storekeeper}`, {
    name: 'Fitter',
    permissions: ['jobs.work'],
  });

  expect((await storekeeper.read('/auth/me')).role).toMatchObject({
    name: 'Fitter',
    permissions: ['jobs.work', 'stock.view', 'customers.view'],
  });
});

test('an unknown permission is refused', async () => {
  const { admin } = await startCompany();

  const reply = await admin.post('/roles', {
    name: 'Pilot',
    permissions: ['planes.fly'],
  });

  expect(reply.status).toBe(422);
});

test('two roles cannot share a name, whatever its case', async () => {
  const { admin } = await startCompany();

  const reply = await admin.post('/roles', {
    name: ' OFFICE',
    permissions: [],
  });

  expect(reply.status).toBe(409);
  expect(reply.body.fields).toEqual({
    name: 'There is already a role called Office',
  });
});

test('a role that nobody holds can be deleted', async () => {
  const { admin, roleIds } = await startCompany();

  await admin.delete(`/roles/${roleIds.office}`);

  expect((await admin.get(`/roles/${roleIds.office}`)).status).toBe(404);
});

test('a role cannot be deleted while even an inactive person holds it', async () => {
  const { admin, addStaff, roleIds } = await startCompany();
  await editPerson(admin, await addStaff('office'), { active: false });

  const reply = await admin.delete(`/roles/${roleIds.office}`);

  expect(reply.status).toBe(409);
  expect(reply.body.message).toBe(
    'One person has the role Office. Give them another role first.',
  );
});
