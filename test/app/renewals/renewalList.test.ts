import { screen } from '@testing-library/react-native';
import { fill, startCompany } from '../../support/app';
import { payRenewal } from '../../support/billing';
import { openRenewals } from '../../support/renewalPages';
import { addFollowUp, addVehicleExpiringIn } from '../../support/renewals';

test('the header adds up the fees of the open tab', async () => {
  const company = await startCompany();
  await addVehicleExpiringIn(company, 0, { renewalFee: '6000' });
  await addVehicleExpiringIn(company, 30, { renewalFee: '4500.50' });
  await addVehicleExpiringIn(company, -1);

  await openRenewals(company);

  expect(await screen.findByText('Ksh 10,500.50 due in 30 days')).toBeVisible();
});

test('a search keeps only the matching vehicles', async () => {
  const company = await startCompany();
  await addVehicleExpiringIn(company, 5, { plate: 'KCU 660P' });
  await addVehicleExpiringIn(company, 5, { plate: 'KDE 118A' });
  await openRenewals(company);

  await fill('Customer or plate', 'kcu660');

  await screen.findByText('Due 1');
  expect(screen.getByText('KCU 660P')).toBeVisible();
  expect(screen.queryByText('KDE 118A')).toBeNull();
});

test.each([
  ['2027-01-08', 'Promised · Call again on 9 Jan'],
  ['2027-01-09', 'Promised · Call again today'],
  ['2027-01-10', 'Promised · Call was due on 9 Jan'],
])('on %s, a call set for 9 January reads "%s"', async (today, summary) => {
  const company = await startCompany();
  const vehicle = await addVehicleExpiringIn(company, 20);
  await addFollowUp(company, vehicle, { nextDate: '2027-01-09' });
  await company.setTime(`${today}T09:00:00+03:00`);

  await openRenewals(company);

  expect(await screen.findByText(summary)).toBeVisible();
});

test('a promise that was kept is not a missed call a year later', async () => {
  const company = await startCompany();
  const vehicle = await addVehicleExpiringIn(company, 10);
  await addFollowUp(company, vehicle, { nextDate: '2027-01-09' });
  await payRenewal(company, vehicle);
  await company.setTime('2028-01-07T09:00:00+03:00');

  await openRenewals(company);

  expect(await screen.findByText('No follow-up yet')).toBeVisible();
});

// These zones are the first and the last to reach midnight, so a phone anywhere else is on another day.
test.each([
  ['Pacific/Kiritimati', '2027-01-07T00:00:30+14:00'],
  ['Pacific/Pago_Pago', '2027-01-07T23:55:00-11:00'],
])(
  'near midnight in %s, today is the company’s and not the phone’s',
  async (timeZone, now) => {
    const company = await startCompany({ timeZone, now });
    await addVehicleExpiringIn(company, 0);

    await openRenewals(company);

    expect(await screen.findByText('Expires today')).toBeVisible();
  },
);

test('the queue stays readable when the signal goes', async () => {
  const company = await startCompany();
  await addVehicleExpiringIn(company, 5, { plate: 'KCU 660P' });
  const phone = await openRenewals(company);
  await screen.findByText('KCU 660P');

  await phone.setOnline(false);

  expect(await screen.findByText('Viewing saved data')).toBeVisible();
  expect(screen.getByText('KCU 660P')).toBeVisible();
});
