import { noInput, route, type Route } from '../http/route';
import { describeMe } from './describeMe';

export const authRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/auth/me',
    allow: 'newStaff',
    input: noInput,
    handle: async context => describeMe(context),
  }),
];
