import { noInput, route, type Route } from '../http/route';
import { getHome } from './getHome';

export const homeRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/home',
    allow: 'staff',
    input: noInput,
    handle: getHome,
  }),
];
