import { screen, waitFor } from '@testing-library/react-native';
import { launchAs, startCompany, tap } from '../../support/app';
import { bookInstall, fitTracker } from '../../support/records';

async function openJobs(company, person) {
  await launchAs(company, person);
  await tap('Jobs');
}

test('Completed lists the finished jobs in place of the scheduled ones', async () => {
  const company = await startCompany();
  const scheduled = await bookInstall(company);
  const completed = await fitTracker(company);
  await openJobs(company, await company.addStaff('office'));

  await tap(/^Completed/);

  expect(await screen.findByText(completed.vehicle.plate)).toBeVisible();
  expect(screen.queryByText(scheduled.vehicle.plate)).toBeNull();
});

test('the office narrows the list to one technician', async () => {
  const company = await startCompany();
  const toms = await bookInstall(company);
  const graces = await bookInstall(company, {
    technician: await company.addStaff('technician', { name: 'Grace Njeri' }),
  });
  await openJobs(company, await company.addStaff('office'));
  await screen.findByText(toms.vehicle.plate);

  await tap('Filter by technician');
  await tap(/Grace Njeri/);

  await waitFor(() =>
    expect(screen.queryByText(toms.vehicle.plate)).toBeNull(),
  );
  expect(await screen.findByText(graces.vehicle.plate)).toBeVisible();
});

test('a technician is not offered the technician filter', async () => {
  const company = await startCompany();

  await openJobs(company, await company.addStaff('technician'));

  await screen.findByText('Your installs and removals');
  expect(
    screen.queryByRole('button', { name: 'Filter by technician' }),
  ).toBeNull();
});
