import type { FastifyInstance, FastifyRequest } from 'fastify';
import { setTimeout } from 'node:timers/promises';
import type { FaultMode } from './faultModes';

const DELAY_MILLISECONDS = 3000;

export interface FaultSwitch {
  mode: FaultMode;
}

/** Puts a bad network in front of a real server. */
export function addFaults(server: FastifyInstance, faults: FaultSwitch): void {
  function modeFor(request: FastifyRequest): FaultMode {
    const isExempt =
      request.method === 'OPTIONS' || request.url.startsWith('/dev/');
    return isExempt ? 'none' : faults.mode;
  }

  server.addHook('onRequest', async (request, reply) => {
    switch (modeFor(request)) {
      case 'delay':
        return setTimeout(DELAY_MILLISECONDS);
      case 'timeOut':
        reply.hijack();
        return;
      case 'refuse':
        return reply.status(503).send({
          code: 'serverFault',
          message: 'Refused by the fault switch',
        });
      case 'signInPage':
        return reply
          .type('text/html')
          .send('<h1>Sign in to use this Wi-Fi</h1>');
    }
  });
  server.addHook('onSend', async request => {
    if (modeFor(request) === 'loseReply') {
      request.socket.destroy();
    }
  });
}
