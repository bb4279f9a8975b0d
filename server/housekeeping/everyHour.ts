import type { FastifyInstance } from 'fastify';
import { describeFault } from '../http/logging';

const HOUR_MILLISECONDS = 60 * 60 * 1000;

/** Runs a chore when the server starts to listen, and then hourly until it closes. */
export function everyHour(
  server: FastifyInstance,
  chore: (now: Date) => Promise<void>,
): void {
  function run(): Promise<void> {
    return chore(new Date()).catch(error =>
      server.log.error({ fault: describeFault(error) }, 'housekeeping failed'),
    );
  }

  const timer = setInterval(run, HOUR_MILLISECONDS);
  server.addHook('onListen', run);
  server.addHook('onClose', async () => clearInterval(timer));
}
