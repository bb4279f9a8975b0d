import * as fields from '@installbay/domain/fields';
import { can } from '@installbay/domain/permissions';
import { refusal } from '@installbay/domain/refusals';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { findSignedInPerson } from '../auth/sessions';
import {
  contextFor,
  inTransaction,
  type Books,
  type Context,
  type Person,
} from '../context';
import { notAllowed, notFound, RefusedError } from './errors';
import { runOnce } from './idempotency';
import { FileReply, type Allowed, type Route } from './route';

type Request = FastifyRequest<{ Params: { id?: string } }>;

export function mountRoute(
  server: FastifyInstance,
  books: Books,
  clock: () => Date,
  route: Route,
): void {
  server.route({
    method: route.method,
    url: route.path,
    config: { allow: route.allow },
    async handler(request: Request, reply) {
      const now = clock();
      const person = await findSignedInPerson(
        books.db,
        request.headers.authorization,
        now,
      );
      checkAllowed(person, route.allow);
      const result = await run(route, contextFor(books, person, now), request);
      return send(reply.status(route.status ?? 200), result);
    },
  });
}

function checkAllowed({ staff, role }: Person, allow: Allowed): void {
  if (staff.mustChangePassword && allow !== 'newStaff') {
    throw new RefusedError(403, refusal('choosePasswordFirst'));
  }
  if (Array.isArray(allow) && !can(role, ...allow)) {
    throw notAllowed();
  }
}

function run(
  route: Route,
  context: Context,
  request: Request,
): Promise<unknown> {
  const id = request.params.id?.toLowerCase() ?? '';
  if (route.path.includes(':id') && !v.is(fields.id, id)) {
    throw notFound();
  }
  if (route.method === 'GET') {
    return route.run(context, id, withoutBlanks(request.query));
  }
  return inTransaction(context, writing =>
    runOnce(writing, request, () => route.run(writing, id, request.body ?? {})),
  );
}

/** `?q=&status=` asks for no filter. */
function withoutBlanks(query: unknown): object {
  return Object.fromEntries(
    Object.entries(query ?? {}).filter(([, value]) => value !== ''),
  );
}

function send(reply: FastifyReply, result: unknown): FastifyReply {
  if (result instanceof FileReply) {
    return reply
      .type(result.type)
      .header('content-disposition', `attachment; filename="${result.name}"`)
      .send(result.content);
  }
  // Always JSON, so that the app can tell our reply from a Wi-Fi sign-in page.
  return reply.send(result ?? {});
}
