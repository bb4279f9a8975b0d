import { addDueVehicle, addInvoice } from '../../../support/billing';
import { addCustomer, addVehicle } from '../../../support/records';
import { on, only, PAGE, REASON, unique } from './examples';
import { OFFICE, OFFICE_AND_FITTERS } from './who';

const CUSTOMER = {
  name: 'Lakeside Haulage',
  phone: '0700 118 118',
  email: 'fleet@lakeside.test',
  address: 'Kisumu',
};
const FOLLOW_UP = {
  outcome: 'other',
  note: 'Travelling',
  nextDate: '2027-01-12',
};
const NEW_EXPIRY = {
  ...REASON,
  expiryBefore: '2027-01-17',
  expiryAfter: '2028-01-17',
};

function vehicleDetails() {
  return {
    plate: `KDB ${unique()}`,
    make: 'Isuzu',
    model: 'NQR',
    renewalFee: '4500',
  };
}

export const customerRows = [
  [
    'GET /customers',
    OFFICE_AND_FITTERS,
    only({ ...PAGE, deleted: 'false', phone: '' }),
  ],
  ['GET /customers/:id', OFFICE_AND_FITTERS, on(addCustomer)],
  ['GET /customers/:id/timeline', OFFICE_AND_FITTERS, on(addCustomer, PAGE)],
  ['POST /customers', OFFICE, only(CUSTOMER)],
  ['PUT /customers/:id', OFFICE, on(addCustomer, CUSTOMER)],
  ['DELETE /customers/:id', OFFICE, on(addCustomer)],
  [
    'POST /customers/:id/restore',
    OFFICE,
    async company => {
      const { customerId } = await addInvoice(company);
      await company.admin.delete(`/customers/${customerId}`);
      return { id: customerId, input: {} };
    },
  ],
  ['GET /vehicles', OFFICE_AND_FITTERS, only({ ...PAGE, customerId: '' })],
  ['GET /vehicles/:id', OFFICE_AND_FITTERS, on(addVehicle)],
  ['GET /vehicles/:id/timeline', OFFICE_AND_FITTERS, on(addVehicle, PAGE)],
  [
    'POST /vehicles',
    OFFICE,
    async company => ({
      input: {
        ...vehicleDetails(),
        customerId: (await addCustomer(company)).id,
        renewalExpiry: '2027-06-30',
      },
    }),
  ],
  [
    'PUT /vehicles/:id',
    OFFICE,
    company => on(addVehicle, vehicleDetails())(company),
  ],
  ['DELETE /vehicles/:id', OFFICE, on(addVehicle)],
  [
    'POST /vehicles/:id/move',
    OFFICE,
    async company => ({
      id: (await addVehicle(company)).id,
      input: { customerId: (await addCustomer(company)).id },
    }),
  ],
  ['POST /vehicles/:id/mark-removed', OFFICE, on(addDueVehicle)],
  ['GET /renewals', OFFICE, only({ ...PAGE, state: 'due' })],
  ['GET /renewals/:id', OFFICE, on(addDueVehicle)],
  ['GET /renewals/:id/follow-ups', OFFICE, on(addDueVehicle, PAGE)],
  ['POST /renewals/:id/follow-ups', OFFICE, on(addDueVehicle, FOLLOW_UP)],
  ['POST /renewals/:id/change-expiry', OFFICE, on(addDueVehicle, NEW_EXPIRY)],
];
