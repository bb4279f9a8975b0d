import { pageSchema } from '@installbay/domain/paging';
import { UNIT_PATHS } from '@installbay/domain/stock/labels';
import {
  batchCheckSchema,
  batchSchema,
  lookUpSchema,
  productFilterSchema,
  productSchema,
  statusChangeSchema,
  UNIT_EDIT_SCHEMAS,
  UNIT_SCHEMAS,
  unitFilterSchema,
} from '@installbay/domain/stock/schemas';
import { UNIT_KINDS, type UnitKind } from '@installbay/domain/stock/types';
import { noInput, route, type Route } from '../http/route';
import { changeStatus } from './changeStatus';
import { deleteUnit } from './deleteUnit';
import { editProduct } from './editProduct';
import { editUnit } from './editUnit';
import { getUnitDetail } from './getUnitDetail';
import { listMovements } from './movements';
import { listProducts } from './products';
import { findUnits, listUnits, lookUpUnits } from './queries';
import { receiveBatch } from './receiveBatch';
import { receiveUnit } from './receiveUnit';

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
      handle: (context, { id }) => getUnitDetail(context, kind, id),
    }),
    route({
      method: 'GET',
      path: `${path}/:id/movements`,
      allow: ['stock.view'],
      input: pageSchema,
      handle: (context, { id, input }) =>
        listMovements(context, kind, id, input),
    }),
    route({
      method: 'POST',
      path,
      status: 201,
      allow: ['stock.receive'],
      input: UNIT_SCHEMAS[kind],
      handle: (context, { input }) => receiveUnit(context, kind, input),
    }),
    route({
      method: 'POST',
      path: `${path}/batch`,
      status: 201,
      allow: ['stock.receive'],
      input: batchSchema(kind),
      handle: (context, { input }) => receiveBatch(context, kind, input),
    }),
    route({
      method: 'PUT',
      path: `${path}/:id`,
      allow: ['stock.write'],
      input: UNIT_EDIT_SCHEMAS[kind],
      handle: (context, { id, input }) => editUnit(context, kind, id, input),
    }),
    route({
      method: 'POST',
      path: `${path}/:id/status`,
      allow: ['stock.write'],
      input: statusChangeSchema,
      handle: (context, { id, input }) =>
        changeStatus(context, kind, id, input),
    }),
    route({
      method: 'DELETE',
      path: `${path}/:id`,
      allow: ['stock.write'],
      input: noInput,
      handle: (context, { id }) => deleteUnit(context, kind, id),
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
  // It only reads, but a thousand identifiers do not fit in an address.
  route({
    method: 'POST',
    path: '/units/check',
    allow: ['stock.view'],
    input: batchCheckSchema,
    handle: async (context, { input }) => ({
      known: await findUnits(context, 'units.identifier', input.identifiers),
    }),
  }),
  route({
    method: 'GET',
    path: '/products',
    allow: ['stock.view'],
    input: productFilterSchema,
    handle: (context, { input }) => listProducts(context, input),
  }),
  route({
    method: 'PUT',
    path: '/products/:id',
    allow: ['stock.write'],
    input: productSchema,
    handle: (context, { id, input }) => editProduct(context, id, input),
  }),
];
