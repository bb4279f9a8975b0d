import { screen } from '@testing-library/react-native';
import {
  fill,
  launchApp,
  signInAs,
  startCompany,
  tap,
} from '../../support/app';

async function openSignIn() {
  const company = await startCompany();
  await launchApp(company);
  await fill('Company code', 'acme');
  await tap('Continue');
  return company;
}

test('a wrong password says so, and keeps the email', async () => {
  const { admin } = await openSignIn();

  await signInAs({ ...admin, password: 'a wrong guess' });

  expect(await screen.findByText('Wrong email or password')).toBeVisible();
  expect(screen.getByDisplayValue(admin.staff.email)).toBeVisible();
});

test('Switch company leads from Sign in back to Company code', async () => {
  await openSignIn();

  await tap('Switch company');

  expect(await screen.findByText('Explore the product')).toBeVisible();
});
