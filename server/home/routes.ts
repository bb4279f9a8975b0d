import { searchSchema } from '@installbay/domain/home/search';
import { noInput, route, type Route } from '../http/route';
import { getHome } from './getHome';
import { search } from './search';

export const homeRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/home',
    allow: 'staff',
    input: noInput,
    handle: getHome,
  }),
  route({
    method: 'GET',
    path: '/search',
    allow: 'staff',
    input: searchSchema,
    handle: (context, { input }) => search(context, input),
  }),
];
