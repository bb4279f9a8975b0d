import type {
  SearchRequest,
  SearchResults,
} from '@installbay/domain/home/search';
import type { Home } from '@installbay/domain/home/types';
import { api, list, read } from './api';

export const homeService = api.injectEndpoints({
  endpoints: build => ({
    getHome: read<Home, void>(build, () => ({ url: '/home' })),
    search: list<SearchResults, SearchRequest>(build, params => ({
      url: '/search',
      params,
    })),
  }),
}).endpoints;
