import { LIMITS } from '@installbay/domain/limits';
import type { Wording } from '@installbay/domain/wording';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import type { Kysely } from 'kysely';
import { errorReply, toRefusedError } from './errorReply';
import { notFound, ThrottledError } from './errors';
import { isAnswering } from './health';
import { logFault, OneLineLog } from './logging';
import type { Allowed } from './route';

declare module 'fastify' {
  interface FastifyContextConfig {
    allow?: Allowed | 'anyone';
  }
}

export interface ServerOptions extends FastifyServerOptions {
  clock?: () => Date;
}

/** How long a phone may take to send its request. */
const SENDING_MILLISECONDS = 120_000;

export const OPEN_TO_ANYONE = { config: { allow: 'anyone' } } as const;

/** What the company server and the registry share: limits, the error shape, the log and `/health`. */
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
    reply.status(refused.status);
    if (refused.status === 500) {
      logFault(error, request, reply);
    }
    if (refused instanceof ThrottledError) {
      reply.header('retry-after', refused.secondsLeft);
    }
    reply.send(errorReply(refused, wording));
  }

  const server = Fastify({
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: SENDING_MILLISECONDS,
    // A HEAD of a report would make the whole file and throw it away.
    exposeHeadRoutes: false,
    logController: new OneLineLog(),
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
  server.get(
    '/health',
    { ...OPEN_TO_ANYONE, exposeHeadRoute: true },
    async (_request, reply) =>
      (await isAnswering(db))
        ? { status: 'ok' }
        : reply.status(503).send({ status: 'database unreachable' }),
  );
  return server;
}
