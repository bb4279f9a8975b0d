import { pageSchema } from '@installbay/domain/paging';
import { roleSchema } from '@installbay/domain/staff/schemas';
import { noInput, route, type Route } from '../../http/route';
import { addRole } from './addRole';
import { deleteRole } from './deleteRole';
import { editRole } from './editRole';
import { getRole, listRoles } from './queries';

export const roleRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/roles',
    allow: ['staff.admin'],
    input: pageSchema,
    handle: (context, { input }) => listRoles(context, input),
  }),
  route({
    method: 'GET',
    path: '/roles/:id',
    allow: ['staff.admin'],
    input: noInput,
    handle: (context, { id }) => getRole(context, id),
  }),
  route({
    method: 'POST',
    path: '/roles',
    status: 201,
    allow: ['staff.admin'],
    input: roleSchema,
    handle: (context, { input }) => addRole(context, input),
  }),
  route({
    method: 'PUT',
    path: '/roles/:id',
    allow: ['staff.admin'],
    input: roleSchema,
    handle: (context, { id, input }) => editRole(context, id, input),
  }),
  route({
    method: 'DELETE',
    path: '/roles/:id',
    allow: ['staff.admin'],
    input: noInput,
    handle: (context, { id }) => deleteRole(context, id),
  }),
];
