import { addDueVehicle, payRenewal } from '../../support/billing';
import { addClerk, addDeletedCustomer } from '../../support/customers';
import { addCustomer, addVehicle, fitTracker } from '../../support/records';
import { startCompany } from '../../support/server';

test.each([
  ['2027-06-01', 'active'],
  [null, 'pending'],
])(
  'a vehicle entered with the expiry %s starts %s',
  async (renewalExpiry, status) => {
    const vehicle = await addVehicle(await startCompany(), { renewalExpiry });

    expect(vehicle).toMatchObject({ renewalExpiry, status });
  },
);

test('a plate that differs only in case, spaces or hyphens is refused, naming its owner', async () => {
  const company = await startCompany();
  const { customerId } = await addVehicle(company, { plate: 'KDA 733B' });

  const reply = await company.admin.post('/vehicles', {
    customerId,
    plate: 'kda-733 b',
  });

  expect(reply).toMatchObject({
    status: 409,
    body: {
      fields: {
        plate: 'KDA 733B is already registered to Rift Valley Dairies',
      },
    },
  });
});

test("a deleted customer's plate is refused, saying where to find the vehicle", async () => {
  const company = await startCompany();
  const { plate, customerId: sellerId } = await addVehicle(company);
  const buyer = await addCustomer(company, { name: 'Amani' });
  await company.admin.delete(`/customers/${sellerId}`);

  const reply = await company.admin.post('/vehicles', {
    customerId: buyer.id,
    plate,
  });

  expect(reply.body.fields.plate).toContain(
    'Rift Valley Dairies, a deleted customer',
  );
});

test('a deleted customer cannot be given a new vehicle', async () => {
  const company = await startCompany();
  const { id: customerId } = await addDeletedCustomer(company);

  const reply = await company.admin.post('/vehicles', {
    customerId,
    plate: 'KDA 733B',
  });

  expect(reply.body.code).toBe('customerDeleted');
});

test.each([{ renewalFee: '100' }, { renewalExpiry: '2027-06-01' }])(
  'a new vehicle with %j needs the renewals permission',
  async renewal => {
    const company = await startCompany();
    const { id: customerId } = await addCustomer(company);
    const clerk = await addClerk(company);

    const reply = await clerk.post('/vehicles', {
      customerId,
      plate: 'KDA 733B',
      ...renewal,
    });

    expect(reply.status).toBe(403);
  },
);

test('an edited vehicle is found by its new plate', async () => {
  const company = await startCompany();
  const { id } = await addDueVehicle(company);

  await company.admin.put(`/vehicles/${id}`, {
    plate: 'kcu 660p',
    make: 'Isuzu',
    renewalFee: '6000',
  });

  expect((await company.admin.read('/vehicles?q=u-660')).items).toMatchObject([
    { id, plate: 'KCU 660P', make: 'Isuzu', renewalFee: '6000.00' },
  ]);
});

test("a vehicle cannot be edited to another's plate", async () => {
  const company = await startCompany();
  const { plate } = await addVehicle(company);
  const { id } = await addVehicle(company);

  const reply = await company.admin.put(`/vehicles/${id}`, { plate });

  expect(reply.body.code).toBe('plateTaken');
});

test('saving a stale form does not erase a paid year', async () => {
  const company = await startCompany();
  const stale = await addDueVehicle(company, { renewalExpiry: '2027-01-17' });
  await payRenewal(company, stale);

  const reply = await company.admin.put(`/vehicles/${stale.id}`, stale);

  expect(reply.body.renewalExpiry).toBe('2028-01-17');
});

test('an edit that leaves out the fee keeps it', async () => {
  const company = await startCompany();
  const { id } = await addDueVehicle(company, { renewalFee: '100' });
  const clerk = await addClerk(company);

  await clerk.put(`/vehicles/${id}`, { plate: 'KCU 660P' });

  expect(await company.admin.read(`/vehicles/${id}`)).toMatchObject({
    plate: 'KCU 660P',
    renewalFee: '100.00',
  });
});

test('changing the fee needs the renewals permission', async () => {
  const company = await startCompany();
  const { id, plate } = await addDueVehicle(company);
  const clerk = await addClerk(company);

  const reply = await clerk.put(`/vehicles/${id}`, { plate, renewalFee: '0' });

  expect(reply.status).toBe(403);
});

test('a vehicle comes with its device and then its SIM', async () => {
  const company = await startCompany();
  const { vehicle, device, sim } = await fitTracker(company);

  const { units } = await company.admin.read(`/vehicles/${vehicle.id}`);

  expect(units).toMatchObject([{ imei: device.imei }, { iccid: sim.iccid }]);
});
