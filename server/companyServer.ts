import type { FastifyInstance } from 'fastify';
import { mountSignInRoutes } from './auth/signInRoutes';
import type { Books } from './context';
import { createHttpServer, type ServerOptions } from './http/createHttpServer';
import { mountRoute } from './http/mountRoute';
import { companyRoutes } from './routes';

/** Builds one company's server without listening, so that tests run the real one. */
export function buildCompanyServer(
  books: Books,
  { clock = () => new Date(), ...options }: ServerOptions = {},
): FastifyInstance {
  const server = createHttpServer(books.db, books.wording, options);
  mountSignInRoutes(server, books, clock);
  for (const route of companyRoutes) {
    mountRoute(server, books, clock, route);
  }
  return server;
}
