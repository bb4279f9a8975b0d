import { screen } from '@testing-library/react-native';
import {
  fill,
  launchApp,
  signInAs,
  startCompany,
  tap,
} from '../../support/app';
import { trySignIn } from '../../support/staff';

async function repeat(times, send) {
  for (let turn = 0; turn < times; turn += 1) {
    await send();
  }
}

test('after ten wrong passwords, Sign in says how long to wait', async () => {
  const company = await startCompany();
  await launchApp(company);
  await fill('Company code', 'acme');
  await tap('Continue');
  await repeat(10, () => trySignIn(company, 'admin@acme.test', 'a guess'));

  await signInAs(company.admin);

  expect(
    await screen.findByText(
      'Too many wrong passwords. Try again in 15 minutes.',
    ),
  ).toBeVisible();
});

test('after too many look-ups, the company code screen says to wait', async () => {
  const company = await startCompany();
  await launchApp(company);
  await fill('Company code', 'acme');
  await repeat(120, () => company.registry.get('/companies/NOBODY'));

  await tap('Continue');

  expect(await screen.findByText(/^Too many company codes/)).toBeVisible();
});
