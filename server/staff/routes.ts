import {
  staffFilterSchema,
  staffSchema,
} from '@installbay/domain/staff/schemas';
import { noInput, route, type Route } from '../http/route';
import { addStaff } from './addStaff';
import { editStaff } from './editStaff';
import { getStaffDetail, listStaff } from './queries';
import { resetPassword } from './resetPassword';
import { roleRoutes } from './roles/routes';

export const staffRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/staff',
    allow: ['staff.admin'],
    input: staffFilterSchema,
    handle: (context, { input }) => listStaff(context, input),
  }),
  route({
    method: 'GET',
    path: '/staff/:id',
    allow: ['staff.admin'],
    input: noInput,
    handle: (context, { id }) => getStaffDetail(context, id),
  }),
  route({
    method: 'POST',
    path: '/staff',
    status: 201,
    allow: ['staff.admin'],
    input: staffSchema,
    handle: (context, { input }) => addStaff(context, input),
  }),
  route({
    method: 'PUT',
    path: '/staff/:id',
    allow: ['staff.admin'],
    input: staffSchema,
    handle: (context, { id, input }) => editStaff(context, id, input),
  }),
  route({
    method: 'POST',
    path: '/staff/:id/reset-password',
    allow: ['staff.admin'],
    input: noInput,
    handle: (context, { id }) => resetPassword(context, id),
  }),
  ...roleRoutes,
];
