import { addDays } from '@installbay/domain/days';
import fc from 'fast-check';
import { renewalPaymentFor } from '../../support/billing';
import { TODAY } from '../../support/company';
import { addCustomer } from '../../support/records';
import { addVehicleExpiringIn, expiryChangeFor } from '../../support/renewals';
import { startCompany } from '../../support/server';

// Many steps are refused, such as deleting a vehicle with a history. That is part of what is tried.
const STEPS = {
  addCustomer: ({ admin }) =>
    admin.post('/customers', { name: 'Amani', phone: '0711 555 118' }),
  editCustomer: ({ admin, customer }) =>
    admin.put(`/customers/${customer.id}`, { ...customer, name: 'Baraka' }),
  deleteCustomer: ({ admin, customer }) =>
    admin.delete(`/customers/${customer.id}`),
  restoreCustomer: ({ admin, customer }) =>
    admin.post(`/customers/${customer.id}/restore`),
  restoreOwner: ({ admin, vehicle }) =>
    admin.post(`/customers/${vehicle.customerId}/restore`),
  addVehicle: ({ admin, customer, plate, fee, expiry }) =>
    admin.post('/vehicles', {
      customerId: customer.id,
      plate,
      renewalFee: fee,
      renewalExpiry: expiry,
    }),
  editVehicle: ({ admin, vehicle, plate, fee }) =>
    admin.put(`/vehicles/${vehicle.id}`, { plate, renewalFee: fee }),
  moveVehicle: ({ admin, vehicle, customer }) =>
    admin.post(`/vehicles/${vehicle.id}/move`, { customerId: customer.id }),
  markRemoved: ({ admin, vehicle }) =>
    admin.post(`/vehicles/${vehicle.id}/mark-removed`),
  deleteVehicle: ({ admin, vehicle }) =>
    admin.delete(`/vehicles/${vehicle.id}`),
  changeExpiry: ({ admin, vehicle, expiry }) =>
    admin.post(
      `/renewals/${vehicle.id}/change-expiry`,
      expiryChangeFor(vehicle, { expiryAfter: expiry }),
    ),
  payRenewal: ({ admin, vehicle }) =>
    admin.post('/payments', renewalPaymentFor(vehicle)),
};

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  whichCustomer: fc.nat(),
  whichVehicle: fc.nat(),
  plate: fc.nat(20).map(number => `KDA ${number}`),
  fee: fc.constantFrom('0', '0.10', '100', '6000.55'),
  expiry: fc.constantFrom(-9, -1, 0, 30, 31).map(days => addDays(TODAY, days)),
});

/** The steps of one moment are sent together. */
const anyMoments = fc.array(fc.array(anyStep, { minLength: 1, maxLength: 6 }), {
  minLength: 10,
  maxLength: 12,
});

async function addThreeSmallFleets(company) {
  for (const name of ['Coast Cargo', 'Lake Cargo', 'Hill Cargo']) {
    const { id: customerId } = await addCustomer(company, { name });
    for (const days of [-1, 0, 30]) {
      await addVehicleExpiringIn(company, days, { customerId });
    }
  }
}

async function readRows({ db }) {
  const rowsOf = (table, order) =>
    db.selectFrom(table).selectAll().orderBy(order).execute();
  return {
    customers: await rowsOf('customers', 'createdAt'),
    vehicles: await rowsOf('vehicles', 'plateKey'),
  };
}

async function takeTogether(company, steps) {
  const { customers, vehicles } = await readRows(company);
  return Promise.all(
    steps.map(step =>
      STEPS[step.name]({
        ...step,
        admin: company.admin,
        customer: customers[step.whichCustomer % customers.length],
        vehicle: vehicles[step.whichVehicle % vehicles.length],
      }),
    ),
  );
}

/** It counts in whole cents, so that it shares no arithmetic with the server. */
function addUp(vehicles) {
  const cents = vehicles
    .map(vehicle => Number(vehicle.renewalFee.replace('.', '')))
    .reduce((total, fee) => total + fee, 0);
  return { count: vehicles.length, fees: (cents / 100).toFixed(2) };
}

async function figuresFromRows(company) {
  const { customers, vehicles } = await readRows(company);
  const currentIds = customers.filter(row => !row.deletedAt).map(row => row.id);
  const queue = vehicles.filter(
    ({ status, customerId, renewalExpiry }) =>
      status === 'active' &&
      currentIds.includes(customerId) &&
      renewalExpiry <= addDays(TODAY, 30),
  );
  return {
    customerCount: currentIds.length,
    queueLength: queue.length,
    due: addUp(queue.filter(vehicle => vehicle.renewalExpiry >= TODAY)),
    overdue: addUp(queue.filter(vehicle => vehicle.renewalExpiry < TODAY)),
  };
}

async function figuresShown({ admin }) {
  const customers = await admin.read('/customers');
  const queue = await admin.read('/renewals?limit=100');
  return {
    customerCount: customers.count,
    queueLength: queue.items.length,
    ...queue.totals,
  };
}

test("the queue's counts and fees, and the customer count, equal their rows after any run of office work", async () => {
  await fc.assert(
    fc.asyncProperty(fc.noBias(anyMoments), async moments => {
      const company = await startCompany();
      await addThreeSmallFleets(company);
      for (const steps of moments) {
        const replies = await takeTogether(company, steps);

        expect(replies.filter(reply => reply.status >= 500)).toEqual([]);
        expect(await figuresShown(company)).toEqual(
          await figuresFromRows(company),
        );
      }
    }),
    { seed: 20270107, numRuns: 8, endOnFailure: true },
  );
});
