import { quoteRequestSchema } from '@installbay/domain/quotes/schemas';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  createHttpServer,
  OPEN_TO_ANYONE,
  type ServerOptions,
} from '../http/createHttpServer';
import { english } from '../http/english';
import { parseOrRefuse } from '../http/errors';
import { countAttempt, type Attempt } from '../throttle/attempts';
import { clientAddress } from '../throttle/clientAddress';
import { getCompany } from './companies';
import { addQuoteRequest } from './quoteRequests';
import type { RegistryDatabase } from './tables';

export function buildRegistryServer(
  db: RegistryDatabase,
  { clock = () => new Date(), ...options }: ServerOptions = {},
): FastifyInstance {
  function count(
    throttle: Attempt['throttle'],
    request: FastifyRequest,
  ): Promise<void> {
    const address = clientAddress(request);
    return countAttempt(db, { throttle, address, now: clock() });
  }

  const server = createHttpServer(db, english, options);
  server.get<{ Params: { code: string } }>(
    '/companies/:code',
    OPEN_TO_ANYONE,
    async request => {
      await count('tooManyLookUps', request);
      return getCompany(db, request.params.code);
    },
  );
  server.post('/quote-requests', OPEN_TO_ANYONE, async (request, reply) => {
    const quote = parseOrRefuse(quoteRequestSchema, request.body ?? {});
    await count('tooManyQuotes', request);
    const saved = await addQuoteRequest(
      db,
      quote,
      clock(),
      request.headers['idempotency-key']?.toString(),
    );
    return reply.status(201).send(saved);
  });
  return server;
}
