import type { FastifyInstance, FastifyServerOptions } from 'fastify';

const STOPPING_MILLISECONDS = 25_000;

/** `X-Forwarded-For` is believed only from the proxies that the host has named. */
export function hostedOptions(): FastifyServerOptions {
  return {
    logger: true,
    trustProxy: process.env.TRUSTED_PROXIES?.trim() || false,
  };
}

/** Serves until told to stop, then finishes the requests in hand. */
export async function listen(
  server: FastifyInstance,
  db: { destroy(): Promise<void> },
  defaultPort: number,
): Promise<void> {
  server.addHook('onClose', () => db.destroy());
  // Not `once`: npm passes on a signal that the whole process group has already had.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => stop(server));
  }
  await server.listen({
    host: process.env.HOST?.trim() || '127.0.0.1',
    port: Number(process.env.PORT?.trim() || defaultPort),
  });
}

function stop(server: FastifyInstance): void {
  // A connection that was busy would otherwise be kept alive after its reply.
  setInterval(() => server.server.closeIdleConnections(), 100).unref();
  // A slow download or a hung database cannot hold the process for ever.
  setTimeout(() => process.exit(1), STOPPING_MILLISECONDS).unref();
  server.close();
}
