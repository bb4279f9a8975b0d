import { bookInstall, bookRemoval } from '../../support/records';
import { startCompany } from '../../support/server';

test('each job ahead is exactly what its own page gives, the earliest first', async () => {
  const company = await startCompany();
  const { technician, job: removal } = await bookRemoval(company);
  const booking = { scheduledAt: '2027-01-05T07:30:00.000Z' };
  const { job: install } = await bookInstall(company, { technician, booking });

  const { items } = await technician.read('/jobs/ahead');

  expect(items).toEqual([
    await technician.read(`/jobs/${install.id}`),
    await technician.read(`/jobs/${removal.id}`),
  ]);
});

test('someone who may see every job still gets only their own', async () => {
  const company = await startCompany();
  await bookInstall(company);

  expect((await company.admin.read('/jobs/ahead')).items).toEqual([]);
});
