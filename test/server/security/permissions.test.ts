import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { openBooks } from '../../../server/company/openBooks';
import { buildCompanyServer } from '../../../server/companyServer';
import { buildRegistryServer } from '../../../server/registry/registryServer';
import { startCompany } from '../../support/server';
import { call, ROUTES } from './routes';
import { ALL_STAFF, ANYONE } from './routes/who';

let company;
const people = {};

// Each example makes its own records, so one company serves every route.
beforeAll(async () => {
  company = await startCompany();
  for (const role of ALL_STAFF) {
    people[role] = await company.addStaff(role);
  }
});

/** Asks Fastify itself, so that a route counts however it was mounted. */
function routesMountedBy(build) {
  const mounted = [];
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      mounted.push(`${method} ${url}`);
    });
  subscribe('fastify.initialization', watch);
  const server = build();
  unsubscribe('fastify.initialization', watch);
  return server.ready().then(() => mounted.sort());
}

async function outcomeFor(caller, route, example) {
  const person = people[caller];
  const request = await example(company, person ?? people.admin);
  // A sign-in of its own, as some routes end one.
  const client = person ? await company.signInAgain(person) : company.nobody;
  const { status } = await call(client, route, request);
  return status < 300 ? 'succeeds' : status;
}

test('the table holds exactly the routes that the server mounts', async () => {
  const books = await openBooks(company.db);

  expect(ROUTES.map(([route]) => route).sort()).toEqual(
    await routesMountedBy(() => buildCompanyServer(books)),
  );
});

test('the registry, which is open to anyone, mounts nothing more than it should', async () => {
  expect(
    await routesMountedBy(() => buildRegistryServer(company.registryDb)),
  ).toEqual([
    'GET /companies/:code',
    'GET /health',
    'HEAD /health',
    'POST /quote-requests',
  ]);
});

test('a route that declares no permission fails at start-up', async () => {
  const server = buildCompanyServer(await openBooks(company.db));

  expect(() => server.get('/forgotten', () => ({}))).toThrow(
    'GET /forgotten declares no permission',
  );
});

test.each(ROUTES)('%s is for %j alone', async (route, allowed, example) => {
  const outcomes = await Promise.all(
    ANYONE.map(async caller => [
      caller,
      await outcomeFor(caller, route, example),
    ]),
  );

  expect(Object.fromEntries(outcomes)).toEqual({
    nobody: 401,
    ...Object.fromEntries(ALL_STAFF.map(role => [role, 403])),
    ...Object.fromEntries(allowed.map(caller => [caller, 'succeeds'])),
  });
});
