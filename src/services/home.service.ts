import type { Home } from '@installbay/domain/home/types';
import { api, read } from './api';

export const homeService = api.injectEndpoints({
  endpoints: build => ({
    getHome: read<Home, void>(build, () => ({ url: '/home' })),
  }),
}).endpoints;
