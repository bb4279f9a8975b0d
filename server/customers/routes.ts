import { customerSchema } from '@installbay/domain/customers/schemas';
import { pageSchema } from '@installbay/domain/paging';
import { noInput, route, type Route } from '../http/route';
import { addCustomer } from './addCustomer';
import { getCustomer, listCustomers } from './queries';

export const customerRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/customers',
    allow: ['customers.view'],
    input: pageSchema,
    handle: (context, { input }) => listCustomers(context, input),
  }),
  route({
    method: 'GET',
    path: '/customers/:id',
    allow: ['customers.view'],
    input: noInput,
    handle: (context, { id }) => getCustomer(context, id),
  }),
  route({
    method: 'POST',
    path: '/customers',
    status: 201,
    allow: ['customers.write'],
    input: customerSchema,
    handle: (context, { input }) => addCustomer(context, input),
  }),
];
