import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fill, launchApp, startCompany, tap } from '../../support/app';

const watchLinks = () =>
  jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue();

async function fillQuote(company) {
  const phone = await launchApp(company);
  await tap('Explore the product');
  await tap('Request a quote');
  await fill('Company', 'Andes GPS');
  await fill('Contact', 'Ana, ana@andes.test');
  await fill('Fleet size', '1 200');
  await fill('Country', 'Peru');
  return phone;
}

test('Company code points people who track their own vehicle to the tracking app', async () => {
  const opened = watchLinks();
  await launchApp(await startCompany());

  await tap(/Tracking your own vehicle/);

  expect(opened).toHaveBeenCalledWith('https://installbay.example/track');
});

test.each([
  ['View demo', 'https://installbay.example/demo'],
  ['Message sales', 'https://installbay.example/sales'],
  ['Tracking your own vehicle', 'https://installbay.example/track'],
])('on Explore, "%s" opens %s', async (label, address) => {
  const opened = watchLinks();
  await launchApp(await startCompany());
  await tap('Explore the product');

  await tap(new RegExp(label));

  expect(opened).toHaveBeenCalledWith(address);
});

test('a quote request is confirmed with what the registry stored', async () => {
  await fillQuote(await startCompany());

  await tap('Send request');

  expect(await screen.findByText('Request sent')).toBeVisible();
  expect(screen.getByText('Andes GPS')).toBeVisible();
  expect(screen.getByText('1,200')).toBeVisible();
});

test('a quote request needs a way to reach the sender', async () => {
  await fillQuote(await startCompany());
  await fill('Contact', 'Ana');

  await tap('Send request');

  expect(
    await screen.findByText('Include an email address or a phone number'),
  ).toBeVisible();
});

test('a quote request made offline is sent with one tap when the signal returns', async () => {
  const phone = await fillQuote(await startCompany());
  await phone.setOnline(false);
  await tap('Send request');
  await screen.findByText('No connection – try again');
  await phone.setOnline(true);

  await tap('Retry');

  expect(await screen.findByText('Request sent')).toBeVisible();
});
