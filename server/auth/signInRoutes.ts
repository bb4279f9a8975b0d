import { signInSchema } from '@installbay/domain/staff/schemas';
import type { FastifyInstance } from 'fastify';
import type { Books } from '../context';
import { OPEN_TO_ANYONE } from '../http/createHttpServer';
import { parseOrRefuse } from '../http/errors';
import { closeSession } from './sessions';
import { signIn } from './signIn';

/** The two routes that work without a valid sign-in. */
export function mountSignInRoutes(
  server: FastifyInstance,
  books: Books,
  clock: () => Date,
): void {
  server.post('/auth/login', OPEN_TO_ANYONE, request =>
    signIn(books, parseOrRefuse(signInSchema, request.body ?? {}), clock()),
  );
  server.post('/auth/logout', OPEN_TO_ANYONE, async request => {
    await closeSession(books.db, request.headers.authorization);
    return {};
  });
}
