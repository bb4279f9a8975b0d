import { listQuoteRequests } from '../../../server/registry/quoteRequests';
import { startCompany } from '../../support/server';
import { QUOTE } from '../../support/staff';

const KEY = { 'Idempotency-Key': 'one' };

test('a company is found by its code, whatever the case and the spaces around it', async () => {
  const { registry, settings } = await startCompany();

  expect(await registry.read('/companies/%20acme%20')).toEqual(settings);
});

test.each(['NOBODY', 'AC', 'AC%25%25', 'ACME%00'])(
  'the code %s is an unknown company',
  async code => {
    const { registry } = await startCompany();

    expect(await registry.get(`/companies/${code}`)).toMatchObject({
      status: 404,
      body: { message: 'Unknown company' },
    });
  },
);

test('a quote request is stored with its time', async () => {
  const { registry, registryDb } = await startCompany();

  const reply = await registry.post('/quote-requests', QUOTE);

  expect(reply.status).toBe(201);
  expect(await listQuoteRequests(registryDb)).toMatchObject([
    { ...QUOTE, createdAt: expect.stringMatching(/^2027-01-07T06/) },
  ]);
});

test('a retried quote request is stored once', async () => {
  const { registry, registryDb } = await startCompany();
  await registry.post('/quote-requests', QUOTE, KEY);

  const retry = await registry.post('/quote-requests', QUOTE, KEY);

  expect(await listQuoteRequests(registryDb)).toEqual([retry.body]);
});

test('a contact that was corrected before the retry is not lost', async () => {
  const { registry, registryDb } = await startCompany();
  const corrected = { ...QUOTE, contact: '+51 987 654 321' };
  await registry.post('/quote-requests', QUOTE, KEY);

  await registry.post('/quote-requests', corrected, KEY);

  expect(await listQuoteRequests(registryDb)).toMatchObject([QUOTE, corrected]);
});

test.each([
  ['company', ''],
  ['contact', 'Ana'],
  ['fleetSize', 0],
  ['fleetSize', 2.5],
  ['fleetSize', 1e12],
])(
  'a quote request whose %s is "%s" is refused at that field',
  async (field, value) => {
    const { registry } = await startCompany();

    const reply = await registry.post('/quote-requests', {
      ...QUOTE,
      [field]: value,
    });

    expect(reply.status).toBe(422);
    expect(Object.keys(reply.body.fields)).toEqual([field]);
  },
);
