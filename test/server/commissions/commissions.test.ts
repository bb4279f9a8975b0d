import { bookInstall, fitTracker } from '../../support/records';
import { startCompany } from '../../support/server';

test('a technician’s list holds only their own commission', async () => {
  const company = await startCompany();
  const { technician, vehicle } = await fitTracker(company);
  await fitTracker(company);

  expect((await technician.read('/commissions')).items).toMatchObject([
    { jobNumber: 'JOB-0001', plate: vehicle.plate, amount: '500.00' },
  ]);
});

test.each(['/commissions', '/commissions/months'])(
  '%s of someone else needs the reports permission',
  async path => {
    const company = await startCompany();
    const { technician } = await fitTracker(company);
    const office = await company.addStaff('office');

    expect((await office.get(`${path}?staffId=${technician.id}`)).status).toBe(
      403,
    );
  },
);

test('the office does not see a technician’s rate on a job', async () => {
  const company = await startCompany();
  const { job } = await bookInstall(company);
  const office = await company.addStaff('office');

  expect(await office.read(`/jobs/${job.id}`)).not.toHaveProperty('commission');
});

test('a month ends at the company’s midnight', async () => {
  const company = await startCompany({
    timeZone: 'Asia/Karachi',
    now: '2028-01-31T20:30:00Z',
  });
  const { technician } = await fitTracker(company);

  const [february, january] = (await technician.read('/commissions/months'))
    .items;

  expect([february, january]).toMatchObject([
    { month: '2028-02-01', total: '500.00', installs: 1 },
    { month: '2028-01-01', total: '0.00', installs: 0 },
  ]);
});

test('an undo lowers the total of its own month, not of the month already paid', async () => {
  const company = await startCompany();
  const { technician, job } = await fitTracker(company);
  await company.setTime('2027-02-02T09:00:00Z');
  await company.admin.save(`/jobs/${job.id}/undo`, { reason: 'Wrong vehicle' });

  const [february, january] = (await technician.read('/commissions/months'))
    .items;

  expect([february.total, january.total]).toEqual(['-500.00', '500.00']);
});
