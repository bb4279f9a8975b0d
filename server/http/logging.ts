import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

type Fault = Error & { code?: string; constraint?: string };

/** Says what failed and where. An error's message and detail quote values, so they stay out. */
export function describeFault(error: Fault): object {
  const frames = error.stack
    ?.replace(error.message, '')
    .match(/(?<=^ +at ).+/gm);
  return {
    type: error.constructor.name,
    code: error.code,
    constraint: error.constraint,
    at: frames ?? [],
  };
}

/** Names the route by its pattern, since an address holds search terms and identifiers. */
function describeRequest(request: FastifyRequest, reply: FastifyReply): object {
  return {
    route: `${request.method} ${request.routeOptions.url ?? '(unknown)'}`,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  };
}

export function logFault(
  error: Fault,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  request.log.error({
    ...describeRequest(request, reply),
    fault: describeFault(error),
  });
}

/** Takes the place of Fastify's two lines a request, which hold the whole address. */
export class OneLineLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    _error: unknown,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    // A 500 has had its line, from `logFault`.
    if (reply.statusCode !== 500) {
      request.log.info(describeRequest(request, reply));
    }
  }

  override streamError(
    error: Fault,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const readerHungUp = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!readerHungUp) {
      logFault(error, request, reply);
    }
  }
}
