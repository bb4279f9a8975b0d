import { screen } from '@testing-library/react-native';
import { launchAs, startCompany, tap } from '../../support/app';
import { addInvoice } from '../../support/billing';
import { NOW } from '../../support/company';
import { fitTracker } from '../../support/records';
import { openReport } from './openReport';

test('a report opens on this month, with its figures and bars', async () => {
  const company = await startCompany();
  await fitTracker(company);

  await openReport(company, 'Commissions');

  expect(await screen.findByText('By staff member')).toBeVisible();
  expect(screen.getByText('1 Jan 2027 – 31 Jan 2027')).toBeVisible();
  expect(screen.getByText('Tom Technician')).toBeVisible();
  expect(screen.getAllByText('Ksh 500.00')).toHaveLength(3);
});

test('a latest row opens its record', async () => {
  const company = await startCompany();
  const { job } = await fitTracker(company);
  await openReport(company, 'Commissions');

  await tap(new RegExp(job.number));

  expect(await screen.findByText('Rift Valley Dairies')).toBeVisible();
});

test('a range with nothing in it says so', async () => {
  const company = await startCompany();
  await fitTracker(company);
  await openReport(company, 'Commissions');

  await tap('Last month');

  expect(await screen.findByText('Nothing in these dates')).toBeVisible();
  expect(screen.getByText('1 Dec 2026 – 31 Dec 2026')).toBeVisible();
});

test('a custom range shows the days that were picked', async () => {
  const company = await startCompany();
  await fitTracker(company);
  const phone = await openReport(company, 'Commissions');

  await tap('Custom');
  await tap(/^First day/);
  await phone.pickDate('2027-01-08T12:00:00Z');
  await tap('Show report');

  expect(await screen.findByText('Nothing in these dates')).toBeVisible();
  expect(screen.getByText('8 Jan 2027 – 31 Jan 2027')).toBeVisible();
});

test('a custom range cannot end before it starts', async () => {
  const phone = await openReport(await startCompany(), 'Commissions');

  await tap('Custom');
  await tap(/^Last day/);
  await phone.pickDate('2026-12-31T12:00:00Z');
  await tap('Show report');

  expect(
    screen.getByText('The last day cannot be before the first'),
  ).toBeVisible();
});

test('someone without reports.view has no Reports in More', async () => {
  const company = await startCompany();
  await launchAs(company, await company.addStaff('office'));

  await tap('More');

  expect(await screen.findByText('Sign out')).toBeVisible();
  expect(screen.queryByText('Reports')).toBeNull();
});

test('Receivables opens on all dates, so that an old debt counts as it does on Home', async () => {
  const company = await startCompany({ now: '2026-12-20T06:00:00Z' });
  const invoice = await addInvoice(company);
  await company.setTime(NOW);

  await openReport(company, 'Receivables');

  expect(await screen.findByText(new RegExp(invoice.number))).toBeVisible();
});
