import type { QuoteRequest } from '@installbay/domain/quotes/schemas';

export type AccessRoutes = {
  CompanyCode: undefined;
  Explore: undefined;
  QuoteForm: undefined;
  QuoteSent: { request: QuoteRequest };
  SignIn: undefined;
  ChoosePassword: undefined;
};
