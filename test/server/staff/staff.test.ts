import { randomUUID } from 'node:crypto';
import { bookInstall, fitTracker } from '../../support/records';
import { startCompany } from '../../support/server';
import {
  editPerson,
  newcomerFor,
  ONE_TIME_PASSWORD,
} from '../../support/staff';

const namesIn = page => page.items.map(person => person.name);

test('a new person gets their rates and a one-time password', async () => {
  const company = await startCompany();
  const rates = { installCommission: '500', renewalCommissionPct: '7.5' };

  const reply = await company.admin.post('/staff', newcomerFor(company, rates));

  expect(reply.status).toBe(201);
  expect(reply.body).toMatchObject({
    roleName: 'Technician',
    active: true,
    installCommission: '500.00',
    renewalCommissionPct: '7.50',
    mustChangePassword: true,
    oneTimePassword: expect.stringMatching(ONE_TIME_PASSWORD),
  });
});

test('a one-time password is stored nowhere, so a replay names the person without it', async () => {
  const company = await startCompany();
  const add = () =>
    company.admin.post('/staff', newcomerFor(company), {
      'Idempotency-Key': 'one',
    });
  const { oneTimePassword, ...person } = (await add()).body;

  expect((await add()).body).toEqual(person);
  expect(JSON.stringify(await company.everyRow())).not.toContain(
    oneTimePassword,
  );
});

test('an email that is in use is refused with its owner, whatever its case', async () => {
  const company = await startCompany();

  const reply = await company.admin.post(
    '/staff',
    newcomerFor(company, { email: ' Admin@ACME.test ' }),
  );

  expect(reply.status).toBe(409);
  expect(reply.body.fields).toEqual({
    email: 'Alice Admin already signs in with this email',
  });
});

test.each([
  ['name', ' '],
  ['email', 'joy'],
  ['roleId', '00000000-0000-4000-8000-000000000000'],
  ['installCommission', '-1'],
  ['renewalCommissionPct', '100.01'],
])(
  'a person whose %s is "%s" is refused at that field',
  async (field, value) => {
    const company = await startCompany();

    const reply = await company.admin.post(
      '/staff',
      newcomerFor(company, { [field]: value }),
    );

    expect(reply.status).toBe(422);
    expect(Object.keys(reply.body.fields)).toEqual([field]);
  },
);

test('an edit that leaves out the rates and the active flag keeps them', async () => {
  const company = await startCompany();
  const kept = { active: false, installCommission: '500.00' };
  const { id } = await company.admin.save('/staff', newcomerFor(company, kept));

  const reply = await company.admin.put(
    `/staff/${id}`,
    newcomerFor(company, { name: 'Joy Otieno' }),
  );

  expect(reply.body).toMatchObject({ name: 'Joy Otieno', ...kept });
});

test('editing someone who does not exist answers 404', async () => {
  const company = await startCompany();

  const reply = await company.admin.put(
    `/staff/${randomUUID()}`,
    newcomerFor(company),
  );

  expect(reply.status).toBe(404);
});

test('a new role holds from the next request', async () => {
  const { admin, addStaff, roleIds } = await startCompany();
  const technician = await addStaff('technician');

  await editPerson(admin, technician, { roleId: roleIds.storekeeper });

  expect((await technician.get('/jobs')).status).toBe(403);
});

test('a sign-in ended by deactivation stays ended when the person comes back', async () => {
  const { admin, addStaff } = await startCompany();
  const technician = await addStaff('technician');

  await editPerson(admin, technician, { active: false });
  await editPerson(admin, technician, { active: true });

  expect((await technician.get('/auth/me')).status).toBe(401);
});

test('deactivating a technician counts the jobs that are still scheduled for them', async () => {
  const company = await startCompany();
  const { technician } = await fitTracker(company);
  await bookInstall(company, { technician });
  await bookInstall(company);

  const reply = await editPerson(company.admin, technician, { active: false });

  expect(reply.body).toMatchObject({ active: false, scheduledJobCount: 1 });
});

test.each(['JOSE', 'pepe@', 'storek'])(
  'searching for "%s" finds a person by name, email or role',
  async search => {
    const { admin, addStaff } = await startCompany();
    await addStaff('storekeeper', {
      name: 'José Núñez',
      email: 'pepe@acme.test',
    });

    expect(namesIn(await admin.read(`/staff?q=${search}`))).toEqual([
      'José Núñez',
    ]);
  },
);

test('the list can be narrowed to active or inactive people', async () => {
  const { admin, addStaff } = await startCompany();
  await editPerson(admin, await addStaff('office'), { active: false });

  expect(namesIn(await admin.read('/staff?status=active'))).toEqual([
    'Alice Admin',
  ]);
  expect(namesIn(await admin.read('/staff?status=inactive'))).toEqual([
    'Olive Office',
  ]);
});

test('someone without staff.admin cannot make themselves an admin', async () => {
  const { addStaff, roleIds } = await startCompany();
  const office = await addStaff('office');

  const reply = await editPerson(office, office, { roleId: roleIds.admin });

  expect(reply.status).toBe(403);
});
