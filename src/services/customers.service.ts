import type {
  CustomerFilter,
  CustomerInput,
} from '@installbay/domain/customers/schemas';
import type {
  Customer,
  CustomerDetail,
  CustomerPage,
} from '@installbay/domain/customers/types';
import type { Page } from '@installbay/domain/paging';
import type {
  TimelineItem,
  TimelineSubject,
} from '@installbay/domain/timeline/types';
import { api, list, read, write } from './api';

export const customersService = api.injectEndpoints({
  endpoints: build => ({
    listCustomers: list<CustomerPage, CustomerFilter>(build, params => ({
      url: '/customers',
      params,
    })),
    getCustomer: read<CustomerDetail, string>(build, id => ({
      url: `/customers/${id}`,
    })),
    listTimeline: list<Page<TimelineItem>, TimelineSubject>(
      build,
      ({ kind, id }) => ({ url: `/${kind}s/${id}/timeline` }),
    ),
    addCustomer: write<Customer, CustomerInput>(build, data => ({
      method: 'POST',
      url: '/customers',
      data,
    })),
    editCustomer: write<Customer, CustomerInput & { id: string }>(
      build,
      ({ id, ...data }) => ({ method: 'PUT', url: `/customers/${id}`, data }),
    ),
    deleteCustomer: write<object, string>(build, id => ({
      method: 'DELETE',
      url: `/customers/${id}`,
    })),
    restoreCustomer: write<Customer, string>(build, id => ({
      method: 'POST',
      url: `/customers/${id}/restore`,
    })),
  }),
}).endpoints;
