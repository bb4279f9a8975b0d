import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { addFaults, type FaultSwitch } from './faults';

/** Listens on this machine only, behind the fault switch. Port 0 takes any free one. */
export async function serveLocally(
  server: FastifyInstance,
  faults: FaultSwitch,
  port: number,
): Promise<string> {
  // Only the browser preview needs this.
  server.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
  });
  server.after(() => addFaults(server, faults));
  return server.listen({ host: '127.0.0.1', port });
}
