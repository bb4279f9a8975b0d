import fc from 'fast-check';
import { addInvoice } from '../../support/billing';
import { addCustomer, bookRemoval } from '../../support/records';
import { startCompany } from '../../support/server';
import { QUOTE } from '../../support/staff';
import { awkwardSegment, RUNS, spoiled, SWELLING_TEXT } from './awkward';
import { call, ROUTES } from './routes';

let company;
let caller;
/** Real records, to send where another kind belongs. */
let knownIds;

beforeAll(async () => {
  company = await startCompany();
  caller = await company.addStaff('admin');
  const { job, install, vehicle, device, sim, technician } =
    await bookRemoval(company);
  const invoice = await addInvoice(company);
  knownIds = [job, install, vehicle, device, sim, technician, invoice]
    .map(record => record.id)
    .concat(vehicle.customerId);
});

function spoiledRequests({ id, input }) {
  const badInput = spoiled(input, knownIds).map(bad => ({ id, input: bad }));
  const badId = fc
    .oneof(awkwardSegment, fc.constantFrom(...knownIds))
    .map(bad => ({ id: bad, input }));
  return id
    ? fc.oneof(
        { arbitrary: badId, weight: 1 },
        { arbitrary: badInput, weight: Object.keys(input).length },
      )
    : badInput;
}

test.each(ROUTES)(
  '%s never answers spoiled input with a 500',
  async (route, _, example) => {
    const client = await company.signInAgain(caller);
    const firstSeed =
      RUNS.seed + 10_000 * ROUTES.findIndex(([name]) => name === route);
    let request = await example(company, caller);
    const runs = RUNS.numRuns * (Object.keys(request.input).length + 1);
    const faults = [];

    for (let run = 0; run < runs; run += 1) {
      const [sent] = fc.sample(spoiledRequests(request), {
        seed: firstSeed + run,
        numRuns: 1,
        unbiased: true,
      });
      const { status } = await call(client, route, sent);
      if (status >= 500) {
        faults.push(sent);
      }
      // A write that went through may have used its record up.
      if (status < 300 && !route.startsWith('GET')) {
        request = await example(company, caller);
      }
    }

    expect(faults).toEqual([]);
  },
);

test('the registry never answers spoiled input with a 500', async () => {
  const { registry, registryDb } = company;

  await fc.assert(
    fc.asyncProperty(awkwardSegment, spoiled(QUOTE), async (code, quote) => {
      await registryDb.deleteFrom('attempts').execute();
      expect([404, 422]).toContain(
        (await registry.get(`/companies/${code}`)).status,
      );
      expect([201, 422]).toContain(
        (await registry.post('/quote-requests', quote)).status,
      );
    }),
    { ...RUNS, numRuns: RUNS.numRuns * 10 },
  );
});

test.each([
  ['is empty', 'application/json', ''],
  ['is cut short', 'application/json', '{"name": "Rift'],
  ['is XML', 'application/xml', '<customer/>'],
  ['sets a prototype', 'application/json', '{"__proto__": {"name": "Rift"}}'],
  [
    'is nested 100,000 deep',
    'application/json',
    '['.repeat(1e5) + ']'.repeat(1e5),
  ],
])('a body that %s is refused as unreadable', async (_, type, body) => {
  const reply = await fetch(`${company.settings.apiBase}/customers`, {
    method: 'POST',
    body,
    headers: {
      Authorization: `Bearer ${company.admin.token}`,
      'Content-Type': type,
      'Idempotency-Key': 'one',
    },
  });

  expect(await reply.json()).toMatchObject({ code: 'unreadableRequest' });
});

test('a list pages past a name that swells when it is normalised', async () => {
  const twin = { name: SWELLING_TEXT, phone: '0711222333' };
  await Promise.all([addCustomer(company, twin), addCustomer(company, twin)]);
  const path = `/customers?phone=${twin.phone}&limit=1`;
  const { nextCursor } = await company.admin.read(path);

  const { items } = await company.admin.read(`${path}&cursor=${nextCursor}`);

  expect(items).toMatchObject([twin]);
});

test('a huge list of permissions is refused whole, without reading each', async () => {
  const permissions = [...Array(100_000).keys()];

  const { body } = await company.admin.post('/roles', {
    name: 'Huge',
    permissions,
  });

  expect(Object.keys(body.fields).slice(0, 2)).toEqual(['permissions']);
});

test.each(['1900-01-01T00:00+14:00', '2999-12-31T23:59-12:00'])(
  'the time %s is refused, as its zone carries it off the calendar',
  async scheduledAt => {
    const { body } = await company.admin.post('/jobs', { scheduledAt });

    expect(body.fields.scheduledAt).toBe('That date does not exist');
  },
);
