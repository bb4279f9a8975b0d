import type { Page } from '@installbay/domain/paging';
import { UNIT_PATHS } from '@installbay/domain/stock/labels';
import type {
  Batch,
  LookUp,
  ProductFilter,
  ProductInput,
  StatusChange,
  UnitEdit,
  UnitFilter,
  UnitInput,
} from '@installbay/domain/stock/schemas';
import type {
  BatchReceipt,
  Movement,
  Product,
  Unit,
  UnitDetail,
  UnitKind,
  UnitPage,
} from '@installbay/domain/stock/types';
import { api, list, read, write } from './api';

type UnitKey = Pick<Unit, 'kind' | 'id'>;

function pathOf({ kind, id }: UnitKey): string {
  return `${UNIT_PATHS[kind]}/${id}`;
}

export const stockService = api.injectEndpoints({
  endpoints: build => ({
    listUnits: list<UnitPage, UnitFilter & { kind: UnitKind }>(
      build,
      ({ kind, ...params }) => ({ url: UNIT_PATHS[kind], params }),
    ),
    getUnit: read<UnitDetail, UnitKey>(build, unit => ({ url: pathOf(unit) })),
    listMovements: list<Page<Movement>, UnitKey>(build, unit => ({
      url: `${pathOf(unit)}/movements`,
    })),
    // These two are declared as mutations so that their answers are never cached, saved or shared.
    lookUpUnits: build.mutation<Page<Unit>, LookUp>({
      query: params => ({ url: '/units', params }),
    }),
    checkBatch: build.mutation<{ known: Unit[] }, { identifiers: string[] }>({
      query: data => ({ method: 'POST', url: '/units/check', data }),
    }),
    receiveUnit: write<Unit, { kind: UnitKind; unit: UnitInput }>(
      build,
      ({ kind, unit }) => ({
        method: 'POST',
        url: UNIT_PATHS[kind],
        data: unit,
      }),
    ),
    receiveBatch: write<BatchReceipt, Batch & { kind: UnitKind }>(
      build,
      ({ kind, ...data }) => ({
        method: 'POST',
        url: `${UNIT_PATHS[kind]}/batch`,
        data,
      }),
    ),
    editUnit: write<UnitDetail, { unit: UnitKey; edit: UnitEdit }>(
      build,
      ({ unit, edit }) => ({ method: 'PUT', url: pathOf(unit), data: edit }),
    ),
    changeUnitStatus: write<UnitDetail, StatusChange & { unit: UnitKey }>(
      build,
      ({ unit, ...data }) => ({
        method: 'POST',
        url: `${pathOf(unit)}/status`,
        data,
      }),
    ),
    deleteUnit: write<object, UnitKey>(build, unit => ({
      method: 'DELETE',
      url: pathOf(unit),
    })),
    listProducts: list<Page<Product>, Partial<ProductFilter>>(
      build,
      params => ({ url: '/products', params }),
    ),
    editProduct: write<Product, ProductInput & { id: string }>(
      build,
      ({ id, ...data }) => ({ method: 'PUT', url: `/products/${id}`, data }),
    ),
  }),
}).endpoints;
