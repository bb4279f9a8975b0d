import { sql } from 'kysely';
import { openBooks } from '../../../server/company/openBooks';
import { buildCompanyServer } from '../../../server/companyServer';
import { OPEN_TO_ANYONE } from '../../../server/http/createHttpServer';
import { startCompany } from '../../support/server';

async function startLogging() {
  const { db, admin } = await startCompany();
  const lines = [];
  const server = buildCompanyServer(await openBooks(db), {
    logger: { stream: { write: line => lines.push(line) } },
  });
  const send = (method, url, body) =>
    server.inject({
      method,
      url,
      body,
      headers: {
        authorization: `Bearer ${admin.token}`,
        'content-type': 'application/json',
      },
    });
  return { db, server, send, lines, token: admin.token };
}

test.each([
  ['GET', '/customers?q=Wanjiru', undefined, 200],
  ['GET', '/customers/Wanjiru', undefined, 404],
  ['GET', '/Wanjiru', undefined, 404],
  ['POST', '/customers', { name: 'Wanjiru', phone: '0700 118 118' }, 201],
  ['POST', '/customers', '{"name": Wanjiru', 422],
  [
    'POST',
    '/auth/login',
    { email: 'wanjiru@acme.test', password: 'Wanjiru1' },
    401,
  ],
])(
  '%s %s %j logs one short line, with nothing that was sent',
  async (method, url, body, status) => {
    const { send, lines, token } = await startLogging();

    await send(method, url, body);

    expect(lines.map(line => JSON.parse(line))).toMatchObject([{ status }]);
    expect(lines[0].length).toBeLessThan(250);
    expect(lines[0]).not.toMatch(/wanjiru/i);
    expect(lines[0]).not.toContain(token);
  },
);

test.each([
  ['message', '22P02', sql`select ${'Wanjiru\n    at Wanjiru'}::uuid`],
  ['detail', '23502', sql`insert into customers (name) values ('Wanjiru')`],
])(
  'a database error whose %s quotes a value is logged without it',
  async (_, code, query) => {
    const { db, server, send, lines } = await startLogging();
    server.get('/faulty', OPEN_TO_ANYONE, () => query.execute(db));

    const reply = await send('GET', '/faulty');

    expect(lines.map(line => JSON.parse(line))).toMatchObject([
      { route: 'GET /faulty', status: 500, fault: { code } },
    ]);
    expect(lines[0] + reply.body).not.toMatch(/wanjiru/i);
  },
);
