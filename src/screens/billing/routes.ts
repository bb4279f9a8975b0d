import type { Choice } from '@/components';

export type BillingRoutes = {
  InvoiceList: { status?: 'unpaid' } | undefined;
  Invoice: { id: string };
  NewInvoice: { customer?: Choice } | undefined;
  EditInvoice: { id: string };
  PaymentList: undefined;
  Payment: { id: string };
  NewPayment: { invoiceId: string } | { vehicleId: string };
};
