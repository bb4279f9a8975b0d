import {
  customerFilterSchema,
  customerSchema,
} from '@installbay/domain/customers/schemas';
import { pageSchema } from '@installbay/domain/paging';
import { noInput, route, type Route } from '../http/route';
import { listTimeline } from '../timeline/queries';
import { addCustomer } from './addCustomer';
import { deleteCustomer } from './deleteCustomer';
import { editCustomer } from './editCustomer';
import { getCustomerDetail } from './getCustomerDetail';
import { listCustomers } from './queries';
import { restoreCustomer } from './restoreCustomer';

export const customerRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/customers',
    allow: ['customers.view'],
    input: customerFilterSchema,
    handle: (context, { input }) => listCustomers(context, input),
  }),
  route({
    method: 'GET',
    path: '/customers/:id',
    allow: ['customers.view'],
    input: noInput,
    handle: (context, { id }) => getCustomerDetail(context, id),
  }),
  route({
    method: 'GET',
    path: '/customers/:id/timeline',
    allow: ['customers.view'],
    input: pageSchema,
    handle: (context, { id, input }) =>
      listTimeline(context, { kind: 'customer', id }, input),
  }),
  route({
    method: 'POST',
    path: '/customers',
    status: 201,
    allow: ['customers.write'],
    input: customerSchema,
    handle: (context, { input }) => addCustomer(context, input),
  }),
  route({
    method: 'PUT',
    path: '/customers/:id',
    allow: ['customers.write'],
    input: customerSchema,
    handle: (context, { id, input }) => editCustomer(context, id, input),
  }),
  route({
    method: 'DELETE',
    path: '/customers/:id',
    allow: ['customers.write'],
    input: noInput,
    handle: (context, { id }) => deleteCustomer(context, id),
  }),
  route({
    method: 'POST',
    path: '/customers/:id/restore',
    allow: ['customers.write'],
    input: noInput,
    handle: (context, { id }) => restoreCustomer(context, id),
  }),
];
