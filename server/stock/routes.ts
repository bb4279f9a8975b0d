import { UNIT_PATHS } from '@installbay/domain/stock/labels';
import {
  deviceSchema,
  lookUpSchema,
  simSchema,
  unitFilterSchema,
} from '@installbay/domain/stock/schemas';
import { UNIT_KINDS, type UnitKind } from '@installbay/domain/stock/types';
import { noInput, route, type Route } from '../http/route';
import { getUnit, listUnits, lookUpUnits } from './queries';
import { receiveDevice, receiveSim } from './receiveUnit';

function routesOfKind(kind: UnitKind): Route[] {
  const path = UNIT_PATHS[kind];
  return [
    route({
      method: 'GET',
      path,
      allow: ['stock.view'],
      input: unitFilterSchema,
      handle: (context, { input }) => listUnits(context, kind, input),
    }),
    route({
      method: 'GET',
      path: `${path}/:id`,
      allow: ['stock.view'],
      input: noInput,
      handle: (context, { id }) => getUnit(context, kind, id),
    }),
  ];
}

export const stockRoutes: Route[] = [
  ...UNIT_KINDS.flatMap(routesOfKind),
  route({
    method: 'GET',
    path: '/units',
    allow: ['stock.view'],
    input: lookUpSchema,
    handle: (context, { input }) => lookUpUnits(context, input),
  }),
  route({
    method: 'POST',
    path: '/devices',
    status: 201,
    allow: ['stock.receive'],
    input: deviceSchema,
    handle: (context, { input }) => receiveDevice(context, input),
  }),
  route({
    method: 'POST',
    path: '/sims',
    status: 201,
    allow: ['stock.receive'],
    input: simSchema,
    handle: (context, { input }) => receiveSim(context, input),
  }),
];
