import type { CommissionFilter } from '@installbay/domain/commissions/schemas';
import type {
  Commission,
  CommissionMonth,
} from '@installbay/domain/commissions/types';
import type { Page } from '@installbay/domain/paging';
import { api, list, read } from './api';

export const commissionsService = api.injectEndpoints({
  endpoints: build => ({
    listCommissions: list<Page<Commission>, CommissionFilter>(
      build,
      params => ({ url: '/commissions', params }),
    ),
    listCommissionMonths: read<Page<CommissionMonth>, string>(
      build,
      staffId => ({ url: '/commissions/months', params: { staffId } }),
    ),
  }),
}).endpoints;
