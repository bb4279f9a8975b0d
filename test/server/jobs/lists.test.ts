import {
  addCustomer,
  addVehicle,
  bookInstall,
  fitTracker,
} from '../../support/records';
import { startCompany } from '../../support/server';

function numbersIn(page) {
  return page.items.map(job => job.number);
}

test('a technician’s list holds only their own jobs', async () => {
  const company = await startCompany();
  const { technician } = await bookInstall(company);
  await bookInstall(company);

  expect(numbersIn(await technician.read('/jobs'))).toEqual(['JOB-0001']);
});

test('the office can filter by technician', async () => {
  const company = await startCompany();
  await bookInstall(company);
  const { technician } = await bookInstall(company);

  expect(
    numbersIn(await company.admin.read(`/jobs?technicianId=${technician.id}`)),
  ).toEqual(['JOB-0002']);
});

test('scheduled jobs start with the most urgent', async () => {
  const company = await startCompany();
  await bookInstall(company, {
    booking: { scheduledAt: '2027-01-09T08:00:00Z' },
  });
  await bookInstall(company, {
    booking: { scheduledAt: '2027-01-05T08:00:00Z' },
  });
  await fitTracker(company);

  expect(numbersIn(await company.admin.read('/jobs?status=scheduled'))).toEqual(
    ['JOB-0002', 'JOB-0001'],
  );
});

test.each(['kdg-482', 'PEREZ', 'job 2', 'JOB-0002'])(
  'searching for “%s” finds the job',
  async search => {
    const company = await startCompany();
    await bookInstall(company);
    const customer = await addCustomer(company, { name: 'José Pérez' });
    await bookInstall(company, {
      vehicle: await addVehicle(company, {
        customerId: customer.id,
        plate: 'KDG 482M',
      }),
    });

    expect(numbersIn(await company.admin.read(`/jobs?q=${search}`))).toEqual([
      'JOB-0002',
    ]);
  },
);

test('a percent sign in a search is text, not a wildcard', async () => {
  const company = await startCompany();
  await bookInstall(company);

  expect(numbersIn(await company.admin.read('/jobs?q=%25'))).toEqual([]);
});

test('a day filter follows the company’s midnight', async () => {
  const company = await startCompany({ timeZone: 'Africa/Nairobi' });
  await bookInstall(company, {
    booking: { scheduledAt: '2027-01-07T20:59:00Z' },
  });
  await bookInstall(company, {
    booking: { scheduledAt: '2027-01-07T21:00:00Z' },
  });

  expect(numbersIn(await company.admin.read('/jobs?day=2027-01-08'))).toEqual([
    'JOB-0002',
  ]);
});

test('a day’s completed jobs are those that Home counts, without the already fitted', async () => {
  const company = await startCompany();
  await fitTracker(company);
  const { job, units } = await bookInstall(company);
  await company.admin.save(`/jobs/${job.id}/complete`, {
    ...units,
    alreadyFitted: true,
    renewalExpiry: '2027-03-15',
  });

  const page = await company.admin.read(
    '/jobs?day=2027-01-07&status=completed',
  );

  const { jobsToday } = await company.admin.read('/home');
  expect(page).toMatchObject({
    items: [{ number: 'JOB-0001' }],
    completedCount: jobsToday.completed,
  });
});

test('paging neither skips nor repeats jobs that share a time', async () => {
  const company = await startCompany();
  await Promise.all(
    [1, 2, 3].map(() => bookInstall(company, { technician: company.admin })),
  );

  const first = await company.admin.read('/jobs?limit=2');
  const second = await company.admin.read(
    `/jobs?limit=2&cursor=${first.nextCursor}`,
  );

  expect([...numbersIn(first), ...numbersIn(second)].sort()).toEqual([
    'JOB-0001',
    'JOB-0002',
    'JOB-0003',
  ]);
});

test('the list of technicians shows each one’s load on the day', async () => {
  const company = await startCompany();
  const { technician } = await bookInstall(company);
  await bookInstall(company, {
    technician,
    booking: { scheduledAt: '2027-01-09T08:00:00Z' },
  });
  const office = await company.addStaff('office');

  expect((await office.read('/technicians?day=2027-01-09')).items).toEqual([
    { id: company.admin.id, name: 'Alice Admin', jobCount: 0 },
    { id: technician.id, name: 'Tom Technician', jobCount: 1 },
  ]);
});

test('the next job is today’s first, ahead of a late one', async () => {
  const company = await startCompany();
  const { technician } = await bookInstall(company, {
    booking: { scheduledAt: '2027-01-06T08:00:00Z' },
  });
  await bookInstall(company, { technician });

  expect((await technician.read('/home')).work).toMatchObject({
    nextJob: { number: 'JOB-0002' },
    toDo: 2,
    late: 1,
  });
});

test('on Home, jobs that share a time stay in the order of booking', async () => {
  const company = await startCompany();
  const { job, technician } = await bookInstall(company);
  await bookInstall(company, { technician });
  await bookInstall(company, { technician });
  await technician.put(`/jobs/${job.id}`, { notes: 'Edited last' });

  const { work } = await technician.read('/home');

  expect(work.jobs.map(({ number }) => number)).toEqual([
    'JOB-0001',
    'JOB-0002',
    'JOB-0003',
  ]);
});
