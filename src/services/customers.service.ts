import type { Customer } from '@installbay/domain/customers/types';
import type { Page, PageRequest } from '@installbay/domain/paging';
import { api, list } from './api';

export const customersService = api.injectEndpoints({
  endpoints: build => ({
    listCustomers: list<Page<Customer>, PageRequest>(build, params => ({
      url: '/customers',
      params,
    })),
  }),
}).endpoints;
