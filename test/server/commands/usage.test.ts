import { failureWith, runScript } from '../../support/commands';

test.each([
  ['company:create', '--admin-email'],
  ['quotes:list', '--since'],
  ['admin:reset-password', '--email'],
])('%s --help describes %s', async (command, option) => {
  expect(await runScript(command, ['--help'])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining(option),
  });
});

test.each([
  ['quotes:list', [], 'set REGISTRY_DATABASE_URL first'],
  [
    'quotes:list',
    ['--since', '2027-02-30'],
    '--since: That date does not exist',
  ],
  [
    'admin:reset-password',
    ['--email', 'a@acme.test'],
    'set DATABASE_URL first',
  ],
])('%s %j fails with "%s"', async (command, options, message) => {
  expect(await runScript(command, options)).toEqual(failureWith(message));
});
