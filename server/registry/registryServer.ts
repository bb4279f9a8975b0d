import { quoteRequestSchema } from '@installbay/domain/quotes/schemas';
import type { FastifyInstance } from 'fastify';
import type { ServerOptions } from '../companyServer';
import { createHttpServer, OPEN_TO_ANYONE } from '../http/createHttpServer';
import { english } from '../http/english';
import { parseOrRefuse } from '../http/errors';
import { getCompany } from './companies';
import { addQuoteRequest } from './quoteRequests';
import type { RegistryDatabase } from './tables';

export function buildRegistryServer(
  db: RegistryDatabase,
  { clock = () => new Date(), ...options }: ServerOptions = {},
): FastifyInstance {
  const server = createHttpServer(db, english, options);
  server.get<{ Params: { code: string } }>(
    '/companies/:code',
    OPEN_TO_ANYONE,
    request => getCompany(db, request.params.code),
  );
  server.post('/quote-requests', OPEN_TO_ANYONE, async (request, reply) => {
    const saved = await addQuoteRequest(
      db,
      parseOrRefuse(quoteRequestSchema, request.body ?? {}),
      clock(),
      request.headers['idempotency-key']?.toString(),
    );
    return reply.status(201).send(saved);
  });
  return server;
}
