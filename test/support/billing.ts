import type { TestCompany } from './company';
import { addCustomer, addVehicle } from './records';

/** The body of an untaxed invoice of one line, due in two weeks. `total` sets that line's price. */
export function invoiceFor(
  customerId: string,
  { total = '250', ...invoice } = {},
) {
  return {
    customerId,
    lines: [{ description: 'GPS tracker', qty: 1, unitPrice: total }],
    taxPct: '0',
    dueDate: '2027-01-21',
    ...invoice,
  };
}

export async function addInvoice(company: TestCompany, invoice = {}) {
  const customerId = invoice.customerId ?? (await addCustomer(company)).id;
  return company.admin.save('/invoices', invoiceFor(customerId, invoice));
}

/** An active vehicle with a fee of 100 that expires in ten days. */
export function addDueVehicle(company: TestCompany, vehicle = {}) {
  return addVehicle(company, {
    renewalFee: '100',
    renewalExpiry: '2027-01-17',
    ...vehicle,
  });
}

/** The body that pays an invoice's balance in cash. */
export function paymentFor(invoice, payment = {}) {
  return {
    customerId: invoice.customerId,
    invoiceId: invoice.id,
    amount: invoice.balance,
    method: 'cash',
    ...payment,
  };
}

/** The body that pays a vehicle's renewal fee in cash. */
export function renewalPaymentFor(vehicle, payment = {}) {
  return {
    customerId: vehicle.customerId,
    vehicleId: vehicle.id,
    amount: vehicle.renewalFee,
    method: 'cash',
    ...payment,
  };
}

export function payInvoice({ admin }: TestCompany, invoice, payment = {}) {
  return admin.save('/payments', paymentFor(invoice, payment));
}

export function payRenewal({ admin }: TestCompany, vehicle, payment = {}) {
  return admin.save('/payments', renewalPaymentFor(vehicle, payment));
}

export function voidInvoice({ admin }: TestCompany, invoice) {
  return admin.save(`/invoices/${invoice.id}/void`, { reason: 'Raised twice' });
}

export function reversePayment({ admin }: TestCompany, payment) {
  return admin.save(`/payments/${payment.id}/reverse`, {
    reason: 'The cheque bounced',
  });
}
