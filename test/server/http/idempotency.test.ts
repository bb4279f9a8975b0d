import { bookInstall } from '../../support/records';
import { startCompany } from '../../support/server';

const KEY = { 'Idempotency-Key': 'one-tap' };
const CUSTOMER = { name: 'Coast Cargo', phone: '0700 111 222' };

test('a completion that is retried after a lost reply gives the first result', async () => {
  const company = await startCompany();
  const { job, technician, units } = await bookInstall(company);
  await company.setFault('loseReply');
  await expect(
    technician.post(`/jobs/${job.id}/complete`, units, KEY),
  ).rejects.toThrow('fetch failed');
  await company.setFault('none');
  const afterFirstTry = await company.everyRow();

  const retry = await technician.post(`/jobs/${job.id}/complete`, units, KEY);

  expect(retry).toMatchObject({
    status: 200,
    body: { status: 'completed', commission: '500.00' },
  });
  expect(await company.everyRow()).toEqual(afterFirstTry);
});

test('requests that race with one key do the work once', async () => {
  const { admin } = await startCompany();

  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => admin.post('/customers', CUSTOMER, KEY)),
  );

  const { items } = await admin.read('/customers');
  expect(replies.map(reply => reply.body.id)).toEqual(
    Array(4).fill(items[0].id),
  );
});

test('the same key with another body is refused as already saved', async () => {
  const { admin } = await startCompany();
  await admin.post('/customers', CUSTOMER, KEY);

  const reply = await admin.post(
    '/customers',
    { ...CUSTOMER, name: 'Coast Cargo Ltd' },
    KEY,
  );

  expect(reply).toMatchObject({ status: 422, body: { code: 'alreadySaved' } });
});

test('a refusal does not use the key up', async () => {
  const { admin } = await startCompany();
  await admin.post('/customers', { ...CUSTOMER, name: '' }, KEY);

  expect((await admin.post('/customers', CUSTOMER, KEY)).status).toBe(201);
});

test('one person’s key does not replay for another', async () => {
  const company = await startCompany();
  const office = await company.addStaff('office');

  const first = await company.admin.post('/customers', CUSTOMER, KEY);
  const second = await office.post('/customers', CUSTOMER, KEY);

  expect(second.body.id).not.toBe(first.body.id);
});
