import type { FastifyInstance } from 'fastify';
import type { ServerOptions } from '../companyServer';
import { createHttpServer, OPEN_TO_ANYONE } from '../http/createHttpServer';
import { english } from '../http/english';
import { getCompany } from './companies';
import type { RegistryDatabase } from './tables';

export function buildRegistryServer(
  db: RegistryDatabase,
  options: ServerOptions = {},
): FastifyInstance {
  const server = createHttpServer(db, english, options);
  server.get<{ Params: { code: string } }>(
    '/companies/:code',
    OPEN_TO_ANYONE,
    request => getCompany(db, request.params.code),
  );
  return server;
}
