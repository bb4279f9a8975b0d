import {
  invoiceFilterSchema,
  invoiceSchema,
  paymentFilterSchema,
  paymentSchema,
} from '@installbay/domain/billing/schemas';
import { reasonSchema } from '@installbay/domain/fields';
import { noInput, route, type Route } from '../http/route';
import { editInvoice } from './editInvoice';
import { getReceivables } from './getReceivables';
import { getInvoice, listInvoices } from './invoiceQueries';
import { getPayment, listPayments } from './paymentQueries';
import { raiseInvoice } from './raiseInvoice';
import { recordPayment } from './recordPayment';
import { reversePayment } from './reversePayment';
import { voidInvoice } from './voidInvoice';

export const billingRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/receivables',
    allow: ['billing.view'],
    input: noInput,
    handle: getReceivables,
  }),
  route({
    method: 'GET',
    path: '/invoices',
    allow: ['billing.view'],
    input: invoiceFilterSchema,
    handle: (context, { input }) => listInvoices(context, input),
  }),
  route({
    method: 'GET',
    path: '/invoices/:id',
    allow: ['billing.view'],
    input: noInput,
    handle: (context, { id }) => getInvoice(context, id),
  }),
  route({
    method: 'POST',
    path: '/invoices',
    status: 201,
    allow: ['billing.write'],
    input: invoiceSchema,
    handle: (context, { input }) => raiseInvoice(context, input),
  }),
  route({
    method: 'PUT',
    path: '/invoices/:id',
    allow: ['billing.write'],
    input: invoiceSchema,
    handle: (context, { id, input }) => editInvoice(context, id, input),
  }),
  route({
    method: 'POST',
    path: '/invoices/:id/void',
    allow: ['staff.admin'],
    input: reasonSchema,
    handle: (context, { id, input }) => voidInvoice(context, id, input.reason),
  }),
  route({
    method: 'GET',
    path: '/payments',
    allow: ['billing.view'],
    input: paymentFilterSchema,
    handle: (context, { input }) => listPayments(context, input),
  }),
  route({
    method: 'GET',
    path: '/payments/:id',
    allow: ['billing.view'],
    input: noInput,
    handle: (context, { id }) => getPayment(context, id),
  }),
  route({
    method: 'POST',
    path: '/payments',
    status: 201,
    allow: ['billing.write'],
    input: paymentSchema,
    handle: (context, { input }) => recordPayment(context, input),
  }),
  route({
    method: 'POST',
    path: '/payments/:id/reverse',
    allow: ['staff.admin'],
    input: reasonSchema,
    handle: (context, { id, input }) =>
      reversePayment(context, id, input.reason),
  }),
];
