import { LIMITS } from '@installbay/domain/limits';
import type { Wording } from '@installbay/domain/wording';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import { sql, type Kysely } from 'kysely';
import { errorReply, toRefusedError } from './errorReply';
import { notFound } from './errors';
import type { Allowed } from './route';

declare module 'fastify' {
  interface FastifyContextConfig {
    allow?: Allowed | 'anyone';
  }
}

export const OPEN_TO_ANYONE = { config: { allow: 'anyone' } } as const;

/** What the company server and the registry share: limits, the error shape and `/health`. */
export function createHttpServer<Schema>(
  db: Kysely<Schema>,
  wording: Wording,
  options: FastifyServerOptions,
): FastifyInstance {
  function sendError(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const refused = toRefusedError(error);
    if (refused.status === 500) {
      request.log.error(error);
    }
    reply.status(refused.status).send(errorReply(refused, wording));
  }

  const server = Fastify({
    bodyLimit: LIMITS.requestBytes,
    frameworkErrors: sendError,
    ...options,
  });
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw notFound();
  });
  server.addHook('onRoute', route => {
    if (route.method !== 'OPTIONS' && !route.config?.allow) {
      throw new Error(`${route.method} ${route.url} declares no permission`);
    }
  });
  server.addHook('onRequest', async (_request, reply) => {
    // Android would otherwise keep replies on disk.
    reply.header('cache-control', 'no-store');
  });
  server.get('/health', OPEN_TO_ANYONE, async (_request, reply) => {
    try {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    } catch {
      return reply.status(503).send({ status: 'database unreachable' });
    }
  });
  return server;
}
