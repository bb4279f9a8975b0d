import type {
  QuoteInput,
  QuoteRequest,
} from '@installbay/domain/quotes/schemas';
import { api, write } from './api';

export const quotesService = api.injectEndpoints({
  endpoints: build => ({
    requestQuote: write<QuoteRequest, QuoteInput>(build, data => ({
      server: 'registry',
      method: 'POST',
      url: '/quote-requests',
      data,
    })),
  }),
}).endpoints;
