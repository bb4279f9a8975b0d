import { screen } from '@testing-library/react-native';
import { fill, launchApp, startCompany, tap } from '../../support/app';
import { breakServer, NO_CONNECTION } from '../../support/onPhone';

async function enterCode(code) {
  await fill('Company code', code);
  await tap('Continue');
}

test.each(['ABC', 'A'.repeat(21)])(
  'the code %s is told the length that a code has',
  async code => {
    await launchApp(await startCompany());

    await enterCode(code);

    expect(
      await screen.findByText('A company code has 4 to 20 characters'),
    ).toBeVisible();
  },
);

test('a code entered with no signal goes through on Retry', async () => {
  const phone = await launchApp(await startCompany());
  await phone.setOnline(false);
  await enterCode('acme');
  await screen.findByText(NO_CONNECTION);

  await phone.setOnline(true);
  await tap('Retry');

  expect(await screen.findByText('Sign in to Acme Trackers')).toBeVisible();
});

test.each([
  ['a time-out', 'timeOut'],
  ['a dropped connection', 'loseReply'],
  ['a 503', 'refuse'],
])(
  '%s at the registry shows the offline notice with Retry',
  async (_, fault) => {
    const company = await startCompany();
    await launchApp(company);
    await breakServer(company, fault);

    await enterCode('acme');

    expect(await screen.findByText(NO_CONNECTION)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  },
);
