import type { Page } from '@installbay/domain/paging';
import { UNIT_PATHS } from '@installbay/domain/stock/labels';
import type {
  DeviceInput,
  LookUp,
  SimInput,
  UnitFilter,
} from '@installbay/domain/stock/schemas';
import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import { api, list, write } from './api';

export const stockService = api.injectEndpoints({
  endpoints: build => ({
    listUnits: list<Page<Unit>, UnitFilter & { kind: UnitKind }>(
      build,
      ({ kind, ...params }) => ({ url: UNIT_PATHS[kind], params }),
    ),
    // Declared as a mutation so that its answer is never cached, saved or shared.
    lookUpUnits: build.mutation<Page<Unit>, LookUp>({
      query: params => ({ url: '/units', params }),
    }),
    receiveUnit: write<Unit, { kind: UnitKind; unit: DeviceInput | SimInput }>(
      build,
      ({ kind, unit }) => ({
        method: 'POST',
        url: UNIT_PATHS[kind],
        data: unit,
      }),
    ),
  }),
}).endpoints;
