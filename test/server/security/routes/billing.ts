import {
  addDueVehicle,
  addInvoice,
  invoiceFor,
  payInvoice,
  paymentFor,
  payRenewal,
} from '../../../support/billing';
import { TODAY } from '../../../support/company';
import { addCustomer } from '../../../support/records';
import { on, only, PAGE, REASON } from './examples';
import { ADMIN, ALL_STAFF, OFFICE } from './who';

const LEDGER = { ...PAGE, staffId: '', month: TODAY };
const RANGE = { from: '2027-01-01', to: '2027-01-31', format: '' };

export const billingRows = [
  ['GET /receivables', OFFICE, only()],
  [
    'GET /invoices',
    OFFICE,
    only({ ...PAGE, customerId: '', status: 'unpaid' }),
  ],
  ['GET /invoices/:id', OFFICE, on(addInvoice)],
  ['GET /invoices/:id/pdf', OFFICE, on(addInvoice)],
  [
    'POST /invoices',
    OFFICE,
    async company => ({ input: invoiceFor((await addCustomer(company)).id) }),
  ],
  [
    'PUT /invoices/:id',
    OFFICE,
    async company => {
      const { id, customerId } = await addInvoice(company);
      return { id, input: invoiceFor(customerId, { taxPct: '16' }) };
    },
  ],
  ['POST /invoices/:id/void', ADMIN, on(addInvoice, REASON)],
  [
    'GET /payments',
    OFFICE,
    only({ ...PAGE, customerId: '', vehicleId: '', invoiceId: '' }),
  ],
  [
    'GET /payments/:id',
    OFFICE,
    on(async company => payInvoice(company, await addInvoice(company))),
  ],
  [
    'POST /payments',
    OFFICE,
    async company => {
      const { id: vehicleId, customerId } = await addDueVehicle(company);
      const invoice = await addInvoice(company, { customerId });
      return {
        input: paymentFor(invoice, {
          vehicleId,
          paidAt: TODAY,
          reference: 'QX12',
        }),
      };
    },
  ],
  [
    'POST /payments/:id/reverse',
    ADMIN,
    on(
      async company => payRenewal(company, await addDueVehicle(company)),
      REASON,
    ),
  ],
  ['GET /commissions', ALL_STAFF, only(LEDGER)],
  ['GET /commissions/months', ALL_STAFF, only(LEDGER)],
  ['GET /reports/renewals', ADMIN, only(RANGE)],
  ['GET /reports/receivables', ADMIN, only({ ...RANGE, format: 'csv' })],
  ['GET /reports/stock', ADMIN, only(RANGE)],
  ['GET /reports/jobs', ADMIN, only(RANGE)],
  ['GET /reports/commissions', ADMIN, only({ ...RANGE, format: 'pdf' })],
];
