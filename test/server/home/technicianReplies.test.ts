import { companyRoutes } from '../../../server/routes';
import {
  addDueVehicle,
  addInvoice,
  payInvoice,
  payRenewal,
} from '../../support/billing';
import { fitTracker } from '../../support/records';
import { addFollowUp, expiryChangeFor } from '../../support/renewals';
import { startCompany } from '../../support/server';

// Every amount below, and every sum of them, is in the hundreds of thousands. No commission is.
const SIGNS_OF_MONEY =
  /\d{6}\.\d\d|INV-|RCT-|balance|fees?"\s*:|invoice|payment|receivable/i;

/** A customer with a tracker and every kind of money record. Gives each address that could show them. */
async function addCustomerWithMoney(company) {
  const vehicle = await addDueVehicle(company, { renewalFee: '300000' });
  const { customerId } = vehicle;
  const { technician, job, device, sim } = await fitTracker(company, {
    vehicle,
  });
  await addFollowUp(company, vehicle, { note: 'Will pay 300000.00' });
  await company.admin.save(
    `/renewals/${vehicle.id}/change-expiry`,
    expiryChangeFor(vehicle, { reason: 'Paid 150000.00 last year' }),
  );
  const invoice = await addInvoice(company, { customerId, total: '500000' });
  const payment = await payInvoice(company, invoice, { amount: '100000' });
  const paidYear = await payRenewal(company, vehicle);

  const records = [vehicle, job, device, sim, invoice, payment, paidYear];
  const ids = [customerId, technician.id, ...records.map(({ id }) => id)];
  const queries = [
    '',
    '?q=dairies',
    `?q=${vehicle.plate}`,
    `?q=${invoice.number}`,
    `?customerId=${customerId}`,
    `?staffId=${company.admin.id}`,
  ];
  return { technician, addresses: everyAddress(ids, queries) };
}

function everyAddress(ids, queries) {
  return companyRoutes
    .filter(route => route.method === 'GET')
    .flatMap(({ path }) =>
      path.includes(':id')
        ? ids.map(id => path.replace(':id', id))
        : queries.map(query => path + query),
    );
}

/** A file always counts, since its bytes cannot be searched. A field that is null never does. */
function showsMoney(body) {
  const withoutNulls = JSON.stringify(
    body,
    (_key, value) => value ?? undefined,
  );
  return Buffer.isBuffer(body) || SIGNS_OF_MONEY.test(withoutNulls);
}

async function thoseShowingMoney(person, addresses) {
  const showing = [];
  for (const address of addresses) {
    const { body } = await person.get(address);
    if (showsMoney(body)) {
      showing.push(address);
    }
  }
  return showing;
}

test('no GET route shows a technician the balances, fees, invoices or payments that it shows an admin', async () => {
  const company = await startCompany();
  const { technician, addresses } = await addCustomerWithMoney(company);

  expect(await thoseShowingMoney(technician, addresses)).toEqual([]);
  expect(await thoseShowingMoney(company.admin, addresses)).toEqual(
    expect.arrayContaining(['/home', '/vehicles', '/search?q=dairies']),
  );
});
