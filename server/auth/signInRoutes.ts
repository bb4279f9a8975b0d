import {
  passwordChangeSchema,
  signInSchema,
} from '@installbay/domain/staff/schemas';
import type { FastifyInstance } from 'fastify';
import { contextFor, inTransaction, type Books } from '../context';
import { OPEN_TO_ANYONE } from '../http/createHttpServer';
import { parseOrRefuse } from '../http/errors';
import { clientAddress } from '../throttle/clientAddress';
import { changePassword } from './changePassword';
import { closeSession, findSignedInPerson } from './sessions';
import { signIn } from './signIn';
import { throttleGuesses } from './throttleGuesses';

/**
 * The routes that open and close sign-ins. They ignore an idempotency key: no password is
 * stored with one, so a replay could confirm a password other than the one that was saved.
 */
export function mountSignInRoutes(
  server: FastifyInstance,
  books: Books,
  clock: () => Date,
): void {
  server.post('/auth/login', OPEN_TO_ANYONE, request => {
    const now = clock();
    const credentials = parseOrRefuse(signInSchema, request.body ?? {});
    return throttleGuesses(
      books.db,
      { address: clientAddress(request), email: credentials.email, now },
      () => signIn(books, credentials, now),
    );
  });
  server.post('/auth/logout', OPEN_TO_ANYONE, async request => {
    await closeSession(books.db, request.headers.authorization);
    return {};
  });
  server.post(
    '/auth/password',
    { config: { allow: 'newStaff' } },
    async request => {
      const now = clock();
      const { authorization } = request.headers;
      const person = await findSignedInPerson(books.db, authorization, now);
      const change = parseOrRefuse(passwordChangeSchema, request.body ?? {});
      return throttleGuesses(
        books.db,
        { address: clientAddress(request), email: person.staff.email, now },
        () =>
          inTransaction(contextFor(books, person, now), context =>
            changePassword(context, authorization, change),
          ),
      );
    },
  );
}
