import { pageSchema } from '@installbay/domain/paging';
import {
  expiryChangeSchema,
  followUpSchema,
  renewalFilterSchema,
} from '@installbay/domain/renewals/schemas';
import { noInput, route, type Route } from '../http/route';
import { addFollowUp } from './addFollowUp';
import { changeExpiry } from './changeExpiry';
import { getRenewalDetail } from './getRenewalDetail';
import { listFollowUps } from './listFollowUps';
import { listRenewals } from './queries';

/** A renewal's id is its vehicle's. */
export const renewalRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/renewals',
    allow: ['renewals.work'],
    input: renewalFilterSchema,
    handle: (context, { input }) => listRenewals(context, input),
  }),
  route({
    method: 'GET',
    path: '/renewals/:id',
    allow: ['renewals.work'],
    input: noInput,
    handle: (context, { id }) => getRenewalDetail(context, id),
  }),
  route({
    method: 'GET',
    path: '/renewals/:id/follow-ups',
    allow: ['renewals.work'],
    input: pageSchema,
    handle: (context, { id, input }) => listFollowUps(context, id, input),
  }),
  route({
    method: 'POST',
    path: '/renewals/:id/follow-ups',
    status: 201,
    allow: ['renewals.work'],
    input: followUpSchema,
    handle: (context, { id, input }) => addFollowUp(context, id, input),
  }),
  route({
    method: 'POST',
    path: '/renewals/:id/change-expiry',
    allow: ['renewals.work'],
    input: expiryChangeSchema,
    handle: (context, { id, input }) => changeExpiry(context, id, input),
  }),
];
