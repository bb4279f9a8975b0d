import { screen } from '@testing-library/react-native';
import { fill, launchAs, startCompany, tap } from '../support/app';
import { addVehicleExpiringIn } from '../support/renewals';

test('5. Renewal payment extends the expiry: it moves 12 months and the vehicle leaves Due', async () => {
  const company = await startCompany();
  await addVehicleExpiringIn(company, 10, {
    plate: 'KCU 660P',
    renewalFee: '100',
  });
  await launchAs(company, await company.addStaff('office'));
  await tap('Renewals');
  await tap(/KCU 660P/);
  await screen.findByLabelText('Expires: 17 Jan 2027');

  await tap('Record payment');
  await fill('Amount', '100');
  await tap('Save payment');

  expect(await screen.findByLabelText('Expires: 17 Jan 2028')).toBeVisible();
  await tap('Back');
  expect(await screen.findByText('Nothing is due')).toBeVisible();
});

test('6. Overdue renewal: a vehicle that expired yesterday appears under Overdue', async () => {
  const company = await startCompany();
  await addVehicleExpiringIn(company, -1, { plate: 'KCF 904L' });
  await launchAs(company, await company.addStaff('office'));

  await tap('Renewals');
  await tap('Overdue 1');

  expect(await screen.findByText('KCF 904L')).toBeVisible();
  expect(screen.getByText('1 day late')).toBeVisible();
});
