import argon2 from 'argon2';
import { addProcess, startHostedCompany } from '../../support/hosted';
import { startCompany } from '../../support/server';
import { trySignIn } from '../../support/staff';
import { countStatuses } from './countStatuses';

const EMAIL = 'admin@acme.test';

function guess(company, times, email = EMAIL) {
  return countStatuses(times, turn =>
    trySignIn(company, email, `guess ${turn}`),
  );
}

function signInRightly(company) {
  return trySignIn(company, EMAIL, company.admin.password);
}

function guessFrom({ nobody }, address) {
  return nobody.post(
    '/auth/login',
    { email: EMAIL, password: 'a guess' },
    { 'X-Forwarded-For': address },
  );
}

afterEach(() => jest.restoreAllMocks());

test('after ten wrong passwords even the right one is told how long to wait', async () => {
  const company = await startCompany();
  await guess(company, 10);

  const { status, headers, body } = await signInRightly(company);

  expect(status).toBe(429);
  expect(Math.ceil(headers.get('retry-after') / 60)).toBe(15);
  expect(body.message).toBe(
    'Too many wrong passwords. Try again in 15 minutes.',
  );
});

test('the right password works again once the wait is over', async () => {
  const company = await startCompany();
  await guess(company, 10);

  await company.setTime('2027-01-07T06:16:00Z');

  expect((await signInRightly(company)).status).toBe(200);
});

test.each([EMAIL, 'unknown@acme.test'])(
  'of thirty guesses sent together for %s, ten are checked',
  async email => {
    const company = await startCompany();

    expect(await guess(company, 30, email)).toEqual({ 401: 10, 429: 20 });
  },
);

test('right passwords use up nothing, even when sent together', async () => {
  const company = await startCompany();

  expect(await countStatuses(12, () => signInRightly(company))).toEqual({
    200: 12,
  });
});

test('another spelling of the email earns no more guesses', async () => {
  const company = await startCompany();
  await guess(company, 10);

  expect(await guess(company, 1, ' ADMIN@acme.test')).toEqual({ 429: 1 });
});

test('a colleague at the same address can still sign in', async () => {
  const company = await startCompany();
  await guess(company, 10, 'forgetful@acme.test');

  expect((await signInRightly(company)).status).toBe(200);
});

test.each([
  [
    'the current password',
    { currentPassword: 'a guess', newPassword: 'my own choice' },
  ],
  ['the new password', { newPassword: 'is it this one' }],
])(
  'guessing at a change of password, through %s, shares the limit',
  async (_, change) => {
    const company = await startCompany();
    await guess(company, 8);

    expect(
      await countStatuses(5, () =>
        company.admin.post('/auth/password', change),
      ),
    ).toEqual({ 422: 2, 429: 3 });
  },
);

test('two processes share the limit', async () => {
  const company = await startHostedCompany();
  const servers = await Promise.all([addProcess(company), addProcess(company)]);

  expect(
    await countStatuses(20, turn =>
      trySignIn(servers[turn % 2], EMAIL, 'a guess'),
    ),
  ).toEqual({ 401: 10, 429: 10 });
});

test('with no trusted proxy, a forwarded address earns no more guesses', async () => {
  const server = await addProcess(await startHostedCompany());

  expect(
    await countStatuses(11, turn => guessFrom(server, `192.0.2.${turn}`)),
  ).toEqual({ 401: 10, 429: 1 });
});

test('behind a trusted proxy, a guesser locks out only their own address', async () => {
  const server = await addProcess(await startHostedCompany(), {
    TRUSTED_PROXIES: '127.0.0.1',
  });
  await countStatuses(10, () => guessFrom(server, '192.0.2.1'));

  expect((await guessFrom(server, '192.0.2.1')).status).toBe(429);
  expect((await guessFrom(server, '192.0.2.2')).status).toBe(401);
});

test('an unknown email costs one hash of the same strength as a wrong password', async () => {
  const company = await startCompany();
  const verify = jest.spyOn(argon2, 'verify');
  const hash = jest.spyOn(argon2, 'hash');
  const strengthOf = digest => digest.split('$').slice(1, 4);

  await guess(company, 1);
  await guess(company, 1, 'unknown@acme.test');

  expect(verify).toHaveBeenCalledTimes(1);
  expect(hash).toHaveBeenCalledTimes(1);
  expect(strengthOf(await hash.mock.results[0].value)).toEqual(
    strengthOf(verify.mock.calls[0][0]),
  );
});
