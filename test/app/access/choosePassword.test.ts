import { screen } from '@testing-library/react-native';
import {
  fill,
  launchApp,
  restartApp,
  signInAs,
  startCompany,
  tap,
} from '../../support/app';
import { addNewcomer } from '../../support/staff';

async function signInForTheFirstTime(company) {
  const newcomer = await addNewcomer(company);
  const phone = await launchApp(company);
  await fill('Company code', 'acme');
  await tap('Continue');
  await signInAs(newcomer);
  await screen.findByText('Choose your password');
  return phone;
}

async function choose(password) {
  await fill('New password', password);
  await fill('Repeat new password', password);
  await tap('Save password');
}

async function chooseAndLoseTheReply(company, password) {
  await company.setFault('loseReply');
  await choose(password);
  await screen.findByText('No connection – try again');
  await company.setFault('none');
}

test('a newcomer reaches Home by choosing a password', async () => {
  await signInForTheFirstTime(await startCompany());

  await choose('my own phrase');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a newcomer can sign out without choosing one', async () => {
  await signInForTheFirstTime(await startCompany());

  await tap('Sign out');

  expect(await screen.findByText('Sign in to Acme Trackers')).toBeVisible();
});

test('after a lost reply and a restart, the same password leads on to Home', async () => {
  const company = await startCompany();
  const phone = await signInForTheFirstTime(company);
  await chooseAndLoseTheReply(company, 'my own phrase');
  await restartApp(company, phone);

  await choose('my own phrase');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

test('after a lost reply, another password is told that the first was saved', async () => {
  const company = await startCompany();
  await signInForTheFirstTime(company);
  await chooseAndLoseTheReply(company, 'my own phrase');

  await choose('second thoughts');

  expect(await screen.findByText(/already chosen a password/)).toBeVisible();
});
