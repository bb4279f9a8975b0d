import {
  newVehicleSchema,
  vehicleFilterSchema,
} from '@installbay/domain/vehicles/schemas';
import { noInput, route, type Route } from '../http/route';
import { addVehicle } from './addVehicle';
import { getVehicle, listVehicles } from './queries';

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
    handle: (context, { id }) => getVehicle(context, id),
  }),
  route({
    method: 'POST',
    path: '/vehicles',
    status: 201,
    allow: ['customers.write'],
    input: newVehicleSchema,
    handle: (context, { input }) => addVehicle(context, input),
  }),
];
