import { addressOfOpen, runScript } from '../../support/commands';
import { startCompany } from '../../support/server';
import { QUOTE } from '../../support/staff';

async function listed({ registryDb }, ...options) {
  const REGISTRY_DATABASE_URL = await addressOfOpen(registryDb);
  return (await runScript('quotes:list', options, { REGISTRY_DATABASE_URL }))
    .stdout;
}

test('with no quote requests, it says so', async () => {
  expect(await listed(await startCompany())).toBe('No quote requests.\n');
});

test('it prints every field of a request', async () => {
  const company = await startCompany();
  await company.registry.save('/quote-requests', QUOTE);

  expect(await listed(company)).toMatch(
    /2027-01-07.*Andes GPS.*ana@andes\.test.*1200.*Perú/s,
  );
});

test('--since leaves out earlier requests', async () => {
  const company = await startCompany();
  await company.registry.save('/quote-requests', QUOTE);
  await company.setTime('2027-02-01T00:00:00Z');
  await company.registry.save('/quote-requests', {
    ...QUOTE,
    company: 'Later Ltd',
  });

  const output = await listed(company, '--since', '2027-02-01');

  expect(output).toContain('Later Ltd');
  expect(output).not.toContain(QUOTE.company);
});

test('control characters in a request do not reach the terminal', async () => {
  const company = await startCompany();
  await company.registry.save('/quote-requests', {
    ...QUOTE,
    company: 'A\u001b[2JB\u009bC\u202eD\r\nE',
  });

  expect(await listed(company)).toContain('A\ufffd[2JB\ufffdC\ufffdD E\n');
});
