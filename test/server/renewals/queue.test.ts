import { addCustomer, addVehicle, bookRemoval } from '../../support/records';
import { addVehicleExpiringIn } from '../../support/renewals';
import { startCompany } from '../../support/server';

async function platesIn({ admin }, query) {
  const { items } = await admin.read(`/renewals?${query}`);
  return items.map(renewal => renewal.plate);
}

test('Due holds day 0 to day 30, soonest first', async () => {
  const company = await startCompany();
  await addVehicleExpiringIn(company, 31, { plate: 'DAY 31' });
  await addVehicleExpiringIn(company, 30, { plate: 'DAY 30' });
  await addVehicleExpiringIn(company, 0, { plate: 'TODAY' });
  await addVehicleExpiringIn(company, -1, { plate: 'YESTERDAY' });

  expect(await platesIn(company, 'state=due')).toEqual(['TODAY', 'DAY 30']);
});

test('Overdue holds what expired before today, oldest first', async () => {
  const company = await startCompany();
  await addVehicleExpiringIn(company, 0, { plate: 'TODAY' });
  await addVehicleExpiringIn(company, -1, { plate: 'YESTERDAY' });
  await addVehicleExpiringIn(company, -400, { plate: 'LONG AGO' });

  expect(await platesIn(company, 'state=overdue')).toEqual([
    'LONG AGO',
    'YESTERDAY',
  ]);
});

test('a renewal turns overdue at the company’s midnight, not at UTC’s', async () => {
  const company = await startCompany({ now: '2027-01-07T23:50:00+03:00' });
  await addVehicleExpiringIn(company, 0, { plate: 'KDA 733B' });
  expect(await platesIn(company, 'state=overdue')).toEqual([]);

  await company.setTime('2027-01-08T00:00:00+03:00');

  expect(await platesIn(company, 'state=overdue')).toEqual(['KDA 733B']);
});

test('either tab carries the count and the fees of both', async () => {
  const company = await startCompany();
  await addVehicleExpiringIn(company, 0, { renewalFee: '0.10' });
  await addVehicleExpiringIn(company, 30, { renewalFee: '0.20' });
  await addVehicleExpiringIn(company, 31, { renewalFee: '5000' });

  const { totals } = await company.admin.read('/renewals?state=overdue');

  expect(totals).toEqual({
    due: { count: 2, fees: '0.30' },
    overdue: { count: 0, fees: '0.00' },
  });
});

test.each(['kcu-660', 'JOSE', '722 118'])(
  'searching for %s narrows the list and its totals',
  async search => {
    const company = await startCompany();
    const owner = await addCustomer(company, {
      name: 'José Kamau',
      phone: '0722118999',
    });
    await addVehicleExpiringIn(company, 5, {
      plate: 'KCU 660P',
      customerId: owner.id,
    });
    await addVehicleExpiringIn(company, 5);

    const found = await company.admin.read(`/renewals?state=due&q=${search}`);

    expect(found).toMatchObject({
      items: [{ plate: 'KCU 660P' }],
      totals: { due: { count: 1, fees: '100.00' } },
    });
  },
);

test('pages neither skip nor repeat vehicles that expire on the same day', async () => {
  const company = await startCompany();
  for (const plate of ['A', 'B', 'C']) {
    await addVehicleExpiringIn(company, 5, { plate });
  }

  const first = await company.admin.read('/renewals?state=due&limit=2');
  const rest = await platesIn(company, `state=due&cursor=${first.nextCursor}`);

  const plates = [...first.items.map(renewal => renewal.plate), ...rest];
  expect(plates.sort()).toEqual(['A', 'B', 'C']);
});

test('a vehicle leaves the queue when its tracker is removed', async () => {
  const company = await startCompany();
  const vehicle = await addVehicleExpiringIn(company, 5);
  const { job } = await bookRemoval(company, { vehicle });

  await company.admin.save(`/jobs/${job.id}/complete`, {
    deviceOutcome: 'good',
    simOutcome: 'good',
  });

  expect(await platesIn(company, 'state=due')).toEqual([]);
});

test('the renewal of a vehicle outside the queue can still be read', async () => {
  const company = await startCompany();
  const { id } = await addVehicle(company);

  expect(await company.admin.read(`/renewals/${id}`)).toMatchObject({
    status: 'pending',
    renewalExpiry: null,
    lastFollowUp: null,
  });
});
