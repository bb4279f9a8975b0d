import type { FastifyInstance } from 'fastify';

/** Serves until told to stop, then finishes the requests in hand. */
export async function listen(
  server: FastifyInstance,
  db: { destroy(): Promise<void> },
  defaultPort: number,
): Promise<void> {
  server.addHook('onClose', () => db.destroy());
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close());
  }
  await server.listen({
    host: process.env.HOST ?? 'localhost',
    port: Number(process.env.PORT ?? defaultPort),
  });
}
