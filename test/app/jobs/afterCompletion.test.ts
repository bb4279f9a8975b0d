import { screen } from '@testing-library/react-native';
import { fill, launchAs, startCompany, tap } from '../../support/app';
import {
  addCustomer,
  addDevice,
  addVehicle,
  fitTracker,
} from '../../support/records';
import { GROUPED_IMEI, IMEI } from './openJob';

async function openCompletedJob(company, person) {
  const phone = await launchAs(company, person);
  await tap(/^Jobs$/);
  await tap('Completed');
  await tap(/Toyota Hilux/);
  await screen.findByText('What moved');
  return phone;
}

async function printedSlip(company, given = {}) {
  const { technician } = await fitTracker(company, given);
  const phone = await openCompletedJob(company, technician);
  await tap('Print job slip');
  return phone.printed[0].html;
}

test('the slip holds what a customer needs to keep', async () => {
  const company = await startCompany();
  const vehicle = await addVehicle(company, { plate: 'KDG 482M' });

  const slip = await printedSlip(company, {
    vehicle,
    device: await addDevice(company, { imei: IMEI }),
  });

  const wanted = [
    'Acme Trackers',
    'JOB-0001',
    'KDG 482M',
    GROUPED_IMEI,
    '7 Jan 2028',
    'Tom Technician',
    'Customer’s signature',
  ];
  expect(wanted.filter(text => !slip.includes(text))).toEqual([]);
});

test('the slip shows no commission', async () => {
  expect(await printedSlip(await startCompany())).not.toMatch(
    /commission|500\.00/i,
  );
});

test('a customer’s name stays text on the slip', async () => {
  const company = await startCompany();
  const customer = await addCustomer(company, { name: "<b>O'Neil & Sons</b>" });

  const slip = await printedSlip(company, {
    vehicle: await addVehicle(company, { customerId: customer.id }),
  });

  expect(slip).toContain('&lt;b&gt;O&#39;Neil &amp; Sons&lt;/b&gt;');
});

test('a failed print says so', async () => {
  const company = await startCompany();
  const { technician } = await fitTracker(company);
  const phone = await openCompletedJob(company, technician);
  jest
    .spyOn(phone.platform.printer, 'print')
    .mockRejectedValue(new Error('No printer'));

  await tap('Print job slip');

  expect(await screen.findByText(/Printing failed/)).toBeVisible();
});

test('an admin can undo a completed job', async () => {
  const company = await startCompany();
  await fitTracker(company);
  await openCompletedJob(company, company.admin);

  await tap('More actions');
  await tap(/Undo job/);
  await fill('Reason', 'Wrong vehicle');
  await tap('Undo job');

  expect(await screen.findByText(/Undone by Alice Admin/)).toBeVisible();
});

test('a technician is not offered undo', async () => {
  const company = await startCompany();
  const { technician } = await fitTracker(company);

  await openCompletedJob(company, technician);

  expect(screen.queryByLabelText('More actions')).toBeNull();
});

test('My commission totals the month', async () => {
  const company = await startCompany();
  const { technician } = await fitTracker(company);
  await fitTracker(company, { technician });
  await launchAs(company, technician);

  await tap(/2 installs in January/);

  expect(await screen.findByLabelText('Earned: Ksh 1,000.00')).toBeVisible();
});

test('a line of an earlier month’s commission opens its job', async () => {
  const company = await startCompany();
  const { technician } = await fitTracker(company);
  await company.setTime('2027-02-02T09:00:00Z');
  await launchAs(company, technician);
  await tap(/0 installs in February/);

  await tap(/^January 2027/);
  await tap(/JOB-0001/);

  expect(await screen.findByText('Install · JOB-0001')).toBeVisible();
});
