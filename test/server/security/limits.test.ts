import { LIMITS } from '@installbay/domain/limits';
import { buildRegistryServer } from '../../../server/registry/registryServer';
import { startCompany } from '../../support/server';
import { QUOTE } from '../../support/staff';
import { countStatuses } from './countStatuses';

test('the registry answers 120 look-ups a minute, found or not', async () => {
  const { registry } = await startCompany();
  await registry.read('/companies/ACME');

  expect(
    await countStatuses(125, turn => registry.get(`/companies/TRY${turn}`)),
  ).toEqual({ 404: 119, 429: 6 });
});

test('the eleventh quote request in an hour is told how long to wait', async () => {
  const { registry } = await startCompany();
  await countStatuses(10, () => registry.save('/quote-requests', QUOTE));

  const { status, headers, body } = await registry.post(
    '/quote-requests',
    QUOTE,
  );

  expect(status).toBe(429);
  expect(Math.ceil(headers.get('retry-after') / 60)).toBe(60);
  expect(body.message).toMatch('Try again in 60 minutes.');
});

test.each([
  ['IPv4 addresses count apart', turn => `192.0.2.${turn}`, 12],
  [
    'IPv4 addresses in IPv6 form count apart',
    turn => `::ffff:192.0.2.${turn}`,
    12,
  ],
  ['IPv6 networks count apart', turn => `2001:db8:0:${turn}::1`, 12],
  ['one IPv6 network counts as one', turn => `2001:db8::${turn}`, 10],
  [
    'an address that the sender put first is ignored',
    turn => `192.0.2.${turn}, 198.51.100.1`,
    10,
  ],
  ['all that is not an address counts as one', turn => `nonsense${turn}`, 10],
])('behind a proxy, %s', async (_, forwardedFor, accepted) => {
  const { registryDb } = await startCompany();
  const server = buildRegistryServer(registryDb, { trustProxy: '127.0.0.1' });

  const counts = await countStatuses(12, async turn => {
    const reply = await server
      .inject()
      .post('/quote-requests')
      .headers({ 'x-forwarded-for': forwardedFor(turn) })
      .body(QUOTE);
    return { status: reply.statusCode };
  });

  expect(counts[201]).toBe(accepted);
});

test.each([
  ['admin', '/customers'],
  ['nobody', '/auth/login'],
  ['registry', '/quote-requests'],
])('%s: more than 1 MB sent to %s is a 413', async (client, path) => {
  const company = await startCompany();

  expect(
    await company[client].post(path, { name: 'x'.repeat(LIMITS.requestBytes) }),
  ).toMatchObject({
    status: 413,
    body: { message: 'A request can be 1 MB at most' },
  });
});

test.each([
  ['/customers', 'name', 'Use at most 200 characters', 'x'.repeat(201)],
  [
    '/payments',
    'amount',
    'An amount must be under 1,000,000,000,000',
    '1000000000000',
  ],
])('%s refuses its %s with “%s”', async (path, field, message, value) => {
  const { admin } = await startCompany();

  expect(await admin.post(path, { [field]: value })).toMatchObject({
    status: 422,
    body: { fields: { [field]: message } },
  });
});

test('a page of 101 rows is refused, naming the limit', async () => {
  const { admin } = await startCompany();

  expect(await admin.get('/customers?limit=101')).toMatchObject({
    status: 422,
    body: { fields: { limit: 'The most allowed is 100' } },
  });
});
