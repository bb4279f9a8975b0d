import { sql } from 'kysely';
import { listActiveAdmins } from '../../../server/staff/admins';
import { startCompany } from '../../support/server';
import { editPerson } from '../../support/staff';

const stripRole = (admin, { id, name }) =>
  admin.put(`/roles/${id}`, { name, permissions: [] });

/** Holds every write back until all of them are waiting in the database. Gives their statuses. */
async function race(db, requests) {
  const { replies } = await db.transaction().execute(async gate => {
    await sql`lock table roles, staff in exclusive mode`.execute(gate);
    const sent = Promise.all(requests.map(send => send()));
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    let waitingCount = 0;
    while (waitingCount < requests.length) {
      waitingCount = (await waiting.execute(db)).rows.length;
    }
    return { replies: sent };
  });
  return (await replies).map(reply => reply.status).sort();
}

test.each([
  [
    'be deactivated',
    ({ admin }) => editPerson(admin, admin, { active: false }),
  ],
  [
    'take another role',
    ({ admin, roleIds }) =>
      editPerson(admin, admin, { roleId: roleIds.office }),
  ],
  [
    'lose the permission from their role',
    ({ admin }) => stripRole(admin, admin.role),
  ],
])('the last admin cannot %s', async (_way, attempt) => {
  const company = await startCompany();
  const before = await company.everyRow();

  const reply = await attempt(company);

  expect(reply).toMatchObject({ status: 409, body: { code: 'lastAdmin' } });
  expect(await company.everyRow()).toEqual(before);
});

test('an inactive admin does not count as one', async () => {
  const { admin, addStaff } = await startCompany();
  await editPerson(admin, await addStaff('admin'), { active: false });

  expect((await editPerson(admin, admin, { active: false })).status).toBe(409);
});

test('an admin can step down while another is left', async () => {
  const { admin, addStaff } = await startCompany();
  await addStaff('admin');

  expect((await editPerson(admin, admin, { active: false })).status).toBe(200);
});

test('of two admins who deactivate each other at once, one is left', async () => {
  const { admin, addStaff, db } = await startCompany();
  const other = await addStaff('admin');

  const statuses = await race(db, [
    () => editPerson(admin, other, { active: false }),
    () => editPerson(other, admin, { active: false }),
  ]);

  expect(statuses).toEqual([200, 409]);
  expect(await listActiveAdmins(db)).toHaveLength(1);
});

test('one admin is left when the staff form and the role form are saved at once', async () => {
  const { admin, addStaff, db } = await startCompany();
  const role = await admin.save('/roles', {
    name: 'Owner',
    permissions: ['staff.admin'],
  });
  const owner = await addStaff('office');
  await editPerson(admin, owner, { roleId: role.id });

  const statuses = await race(db, [
    () => editPerson(admin, owner, { active: false }),
    () => stripRole(owner, admin.role),
  ]);

  expect(statuses).toEqual([200, 409]);
  expect(await listActiveAdmins(db)).toHaveLength(1);
});
