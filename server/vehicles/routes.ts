import { pageSchema } from '@installbay/domain/paging';
import {
  newVehicleSchema,
  ownerSchema,
  vehicleFilterSchema,
  vehicleSchema,
} from '@installbay/domain/vehicles/schemas';
import { noInput, route, type Route } from '../http/route';
import { listTimeline } from '../timeline/queries';
import { addVehicle } from './addVehicle';
import { deleteVehicle } from './deleteVehicle';
import { editVehicle } from './editVehicle';
import { getVehicleDetail } from './getVehicleDetail';
import { markVehicleRemoved } from './markVehicleRemoved';
import { moveVehicle } from './moveVehicle';
import { listVehicles } from './queries';

export const vehicleRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/vehicles',
    allow: ['customers.view'],
    input: vehicleFilterSchema,
    handle: (context, { input }) => listVehicles(context, input),
  }),
  route({
    method: 'GET',
    path: '/vehicles/:id',
    allow: ['customers.view'],
    input: noInput,
    handle: (context, { id }) => getVehicleDetail(context, id),
  }),
  route({
    method: 'GET',
    path: '/vehicles/:id/timeline',
    allow: ['customers.view'],
    input: pageSchema,
    handle: (context, { id, input }) =>
      listTimeline(context, { kind: 'vehicle', id }, input),
  }),
  route({
    method: 'POST',
    path: '/vehicles',
    status: 201,
    allow: ['customers.write'],
    input: newVehicleSchema,
    handle: (context, { input }) => addVehicle(context, input),
  }),
  route({
    method: 'PUT',
    path: '/vehicles/:id',
    allow: ['customers.write'],
    input: vehicleSchema,
    handle: (context, { id, input }) => editVehicle(context, id, input),
  }),
  route({
    method: 'DELETE',
    path: '/vehicles/:id',
    allow: ['customers.write'],
    input: noInput,
    handle: (context, { id }) => deleteVehicle(context, id),
  }),
  route({
    method: 'POST',
    path: '/vehicles/:id/move',
    allow: ['customers.write'],
    input: ownerSchema,
    handle: (context, { id, input }) =>
      moveVehicle(context, id, input.customerId),
  }),
  route({
    method: 'POST',
    path: '/vehicles/:id/mark-removed',
    allow: ['customers.write'],
    input: noInput,
    handle: (context, { id }) => markVehicleRemoved(context, id),
  }),
];
