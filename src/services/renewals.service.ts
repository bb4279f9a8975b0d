import type { Page } from '@installbay/domain/paging';
import type {
  ExpiryChangeInput,
  FollowUpInput,
  RenewalFilter,
} from '@installbay/domain/renewals/schemas';
import type {
  FollowUp,
  Renewal,
  RenewalDetail,
  RenewalPage,
} from '@installbay/domain/renewals/types';
import { api, list, read, write } from './api';

export const renewalsService = api.injectEndpoints({
  endpoints: build => ({
    listRenewals: list<RenewalPage, RenewalFilter>(build, params => ({
      url: '/renewals',
      params,
    })),
    getRenewal: read<RenewalDetail, string>(build, id => ({
      url: `/renewals/${id}`,
    })),
    listFollowUps: list<Page<FollowUp>, string>(build, id => ({
      url: `/renewals/${id}/follow-ups`,
    })),
    addFollowUp: write<FollowUp, FollowUpInput & { id: string }>(
      build,
      ({ id, ...data }) => ({
        method: 'POST',
        url: `/renewals/${id}/follow-ups`,
        data,
      }),
    ),
    changeExpiry: write<Renewal, ExpiryChangeInput & { id: string }>(
      build,
      ({ id, ...data }) => ({
        method: 'POST',
        url: `/renewals/${id}/change-expiry`,
        data,
      }),
    ),
  }),
}).endpoints;
