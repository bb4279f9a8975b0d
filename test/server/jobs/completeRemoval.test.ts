import { BOTH_GOOD, changeStatus } from '../../support/jobs';
import { bookRemoval } from '../../support/records';
import { startCompany } from '../../support/server';

test('a removal is booked with the vehicle’s own device and SIM', async () => {
  const { job, units } = await bookRemoval(await startCompany());

  expect(job).toMatchObject(units);
});

test.each([
  ['good', 'in_stock'],
  ['faulty', 'faulty'],
  ['lost', 'lost'],
])(
  'a device that came out %s becomes %s, whatever became of the SIM',
  async (deviceOutcome, status) => {
    const { job, technician } = await bookRemoval(await startCompany());

    const completed = await technician.save(`/jobs/${job.id}/complete`, {
      ...BOTH_GOOD,
      deviceOutcome,
    });

    expect(completed).toMatchObject({
      device: { status, vehicleId: null },
      sim: { status: 'in_stock' },
    });
  },
);

test.each([
  ['good', 'suspended'],
  ['faulty', 'faulty'],
  ['lost', 'lost'],
])(
  'a suspended SIM that came out %s is %s, and in no vehicle',
  async (simOutcome, status) => {
    const company = await startCompany();
    const { job, technician, sim } = await bookRemoval(company);
    await changeStatus(company, sim, 'suspended');

    const completed = await technician.save(`/jobs/${job.id}/complete`, {
      ...BOTH_GOOD,
      simOutcome,
    });

    expect(completed.sim).toMatchObject({
      status,
      vehicleId: null,
      deviceId: null,
    });
  },
);

test('a removal leaves the vehicle removed, with no units and its expiry kept', async () => {
  const { job, technician, vehicle } = await bookRemoval(await startCompany());

  await technician.save(`/jobs/${job.id}/complete`, BOTH_GOOD);

  expect(await technician.read(`/vehicles/${vehicle.id}`)).toMatchObject({
    status: 'removed',
    deviceId: null,
    simId: null,
    renewalExpiry: '2028-01-07',
  });
});

test('a removal earns no commission', async () => {
  const { job, technician, install } = await bookRemoval(await startCompany());

  await technician.save(`/jobs/${job.id}/complete`, BOTH_GOOD);

  expect((await technician.read('/commissions')).items).toMatchObject([
    { sourceId: install.id },
  ]);
});
