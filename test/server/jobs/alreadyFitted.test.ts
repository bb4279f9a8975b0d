import { attempt, refusal } from '../../support/jobs';
import { addVehicle, bookInstall } from '../../support/records';
import { startCompany } from '../../support/server';

const ALREADY_FITTED = { alreadyFitted: true, renewalExpiry: '2027-03-15' };

test('a tracker that was already fitted takes its real expiry', async () => {
  const company = await startCompany();
  const { job, units } = await bookInstall(company);

  const completed = await company.admin.save(`/jobs/${job.id}/complete`, {
    ...units,
    ...ALREADY_FITTED,
  });

  expect(completed).toMatchObject({
    renewalExpiry: '2027-03-15',
    device: { status: 'installed' },
  });
});

test('a tracker that was already fitted earns no commission', async () => {
  const company = await startCompany();
  const { job, units } = await bookInstall(company);

  await company.admin.save(`/jobs/${job.id}/complete`, {
    ...units,
    ...ALREADY_FITTED,
  });

  expect((await company.admin.read('/commissions')).items).toEqual([]);
});

test('a tracker that was already fitted is not counted as work done', async () => {
  const company = await startCompany();
  const { job, units, technician } = await bookInstall(company);

  await company.admin.save(`/jobs/${job.id}/complete`, {
    ...units,
    ...ALREADY_FITTED,
  });

  expect((await technician.read('/home')).work.doneToday).toBe(0);
});

test('a technician may not record a tracker as already fitted', async () => {
  const company = await startCompany();
  const { job, units, technician } = await bookInstall(company);

  expect(
    await attempt(company, technician, `/jobs/${job.id}/complete`, {
      ...units,
      ...ALREADY_FITTED,
    }),
  ).toMatchObject(refusal(403, 'Not allowed'));
});

test('already fitted is refused without the real expiry', async () => {
  const company = await startCompany();
  const { job, units } = await bookInstall(company);

  expect(
    await attempt(company, company.admin, `/jobs/${job.id}/complete`, {
      ...units,
      alreadyFitted: true,
    }),
  ).toMatchObject(refusal(422, 'renewalExpiry: This is needed'));
});

test('already fitted cannot overwrite an expiry that the vehicle has', async () => {
  const company = await startCompany();
  const vehicle = await addVehicle(company, { renewalExpiry: '2027-09-01' });
  const { job, units } = await bookInstall(company, { vehicle });

  expect(
    await attempt(company, company.admin, `/jobs/${job.id}/complete`, {
      ...units,
      ...ALREADY_FITTED,
    }),
  ).toMatchObject(refusal(409, 'already renews on 1 Sep'));
});
