import type {
  InvoiceFilter,
  InvoiceInput,
  PaymentFilter,
  PaymentInput,
} from '@installbay/domain/billing/schemas';
import type {
  Invoice,
  InvoiceDetail,
  Payment,
  PaymentDetail,
  Receivables,
} from '@installbay/domain/billing/types';
import type { ReasonInput } from '@installbay/domain/fields';
import type { Page } from '@installbay/domain/paging';
import { MEDIA_TYPES } from '@installbay/domain/reports/files';
import { api, list, read, write } from './api';
import type { FileRequest } from './downloadFile';

export const billingService = api.injectEndpoints({
  endpoints: build => ({
    getReceivables: read<Receivables, undefined>(build, () => ({
      url: '/receivables',
    })),
    listInvoices: list<Page<Invoice>, InvoiceFilter>(build, params => ({
      url: '/invoices',
      params,
    })),
    getInvoice: read<InvoiceDetail, string>(build, id => ({
      url: `/invoices/${id}`,
    })),
    raiseInvoice: write<InvoiceDetail, InvoiceInput>(build, data => ({
      method: 'POST',
      url: '/invoices',
      data,
    })),
    editInvoice: write<InvoiceDetail, InvoiceInput & { id: string }>(
      build,
      ({ id, ...data }) => ({ method: 'PUT', url: `/invoices/${id}`, data }),
    ),
    voidInvoice: write<InvoiceDetail, ReasonInput & { id: string }>(
      build,
      ({ id, ...data }) => ({
        method: 'POST',
        url: `/invoices/${id}/void`,
        data,
      }),
    ),
    listPayments: list<Page<Payment>, PaymentFilter>(build, params => ({
      url: '/payments',
      params,
    })),
    getPayment: read<PaymentDetail, string>(build, id => ({
      url: `/payments/${id}`,
    })),
    recordPayment: write<PaymentDetail, PaymentInput>(build, data => ({
      method: 'POST',
      url: '/payments',
      data,
    })),
    reversePayment: write<PaymentDetail, ReasonInput & { id: string }>(
      build,
      ({ id, ...data }) => ({
        method: 'POST',
        url: `/payments/${id}/reverse`,
        data,
      }),
    ),
  }),
}).endpoints;

/** For `useDownload`. */
export function invoiceFile({ id, number }: Invoice): FileRequest {
  return {
    path: `/invoices/${id}/pdf`,
    name: `${number}.pdf`,
    type: MEDIA_TYPES.pdf,
  };
}
