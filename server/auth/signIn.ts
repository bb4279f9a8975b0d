import { refusal } from '@installbay/domain/refusals';
import type { SignInInput } from '@installbay/domain/staff/schemas';
import type { SignedIn } from '@installbay/domain/staff/types';
import { contextFor, type Books } from '../context';
import { RefusedError } from '../http/errors';
import { getPerson } from '../staff/people';
import { describeMe } from './describeMe';
import { isPassword } from './passwords';
import { openSession } from './sessions';

export async function signIn(
  books: Books,
  { email, password }: SignInInput,
  now: Date,
): Promise<SignedIn> {
  const account = await books.db
    .selectFrom('staff')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .where('active', '=', true)
    .executeTakeFirst();
  const isRight = await isPassword(password, account?.passwordHash);
  if (!account || !isRight) {
    throw new RefusedError(401, refusal('wrongCredentials'));
  }
  const session = await openSession(books.db, account.id, now);
  const person = await getPerson(books.db, account.id);
  return { ...session, ...describeMe(contextFor(books, person, now)) };
}
