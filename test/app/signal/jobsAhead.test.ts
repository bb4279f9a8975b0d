import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { launchAs, startCompany, tap } from '../../support/app';
import { BANNER, technicianAtHome, untilStored } from '../../support/onPhone';
import { bookInstall, bookRemoval } from '../../support/records';

const NEXT_WEEK = { scheduledAt: '2027-01-14T07:30:00.000Z' };

test('a job that was never opened, in a list that was never opened, opens with no signal', async () => {
  const company = await startCompany();
  const { technician, job } = await bookInstall(company, {
    booking: NEXT_WEEK,
  });
  const phone = await launchAs(company, technician);
  await untilStored(phone, job.id);
  await phone.setOnline(false);

  await tap('Jobs');
  await tap(new RegExp(job.plate));

  expect(screen.getByText('Complete install')).toBeVisible();
  expect(await screen.findByText(BANNER)).toBeVisible();
});

test('all the jobs are saved with one request', async () => {
  const company = await startCompany();
  const { technician, job: install } = await bookInstall(company);
  const { job: removal } = await bookRemoval(company, { technician });
  await company.takeRequests();

  const phone = await launchAs(company, technician);
  await untilStored(phone, install.id);
  await untilStored(phone, removal.id);

  const requests = await company.takeRequests();
  expect(requests.filter(line => line.includes('/jobs'))).toEqual([
    'GET /jobs/ahead',
  ]);
});

test('a job that a pull on Home brings in is saved too', async () => {
  const { company, phone, technician } = await technicianAtHome();
  const { job } = await bookRemoval(company, { technician });

  await act(async () =>
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
  );
  await screen.findAllByText(new RegExp(job.plate));
  await untilStored(phone, job.id);
  await phone.setOnline(false);
  await tap(/Removal · /);

  expect(screen.getByText('Complete removal')).toBeVisible();
});
