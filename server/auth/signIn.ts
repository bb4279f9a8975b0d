import { refusal } from '@installbay/domain/refusals';
import type { SignInInput } from '@installbay/domain/staff/schemas';
import type { SignedIn } from '@installbay/domain/staff/types';
import { contextFor, type Books } from '../context';
import type { Database } from '../database/connect';
import { RefusedError } from '../http/errors';
import { selectPeople, toPerson } from '../staff/people';
import { describeMe } from './describeMe';
import { isPassword } from './passwords';
import { openSession } from './sessions';

export async function signIn(
  books: Books,
  credentials: SignInInput,
  now: Date,
): Promise<SignedIn> {
  const account = await findAccount(books.db, credentials);
  return books.db.transaction().execute(async db => {
    // Checking a password is slow. A reset or deactivation in that time must still hold.
    const row = await selectPeople(db)
      .where('staff.id', '=', account.id)
      .where('staff.passwordHash', '=', account.passwordHash)
      .where('staff.active', '=', true)
      .forShare('staff')
      .executeTakeFirstOrThrow(wrongCredentials);
    const session = await openSession(db, account.id, now);
    return { ...session, ...describeMe(contextFor(books, toPerson(row), now)) };
  });
}

async function findAccount(
  db: Database,
  { email, password }: SignInInput,
): Promise<{ id: string; passwordHash: string }> {
  const account = await db
    .selectFrom('staff')
    .select(['id', 'passwordHash', 'mustChangePassword'])
    .where('email', '=', email)
    .executeTakeFirst();
  // A one-time password is read out or pasted, so its case and the spaces around it are forgiven.
  const meant = account?.mustChangePassword
    ? password.trim().toLowerCase()
    : password;
  const isRight = await isPassword(meant, account?.passwordHash);
  if (!account || !isRight) {
    throw wrongCredentials();
  }
  return account;
}

function wrongCredentials(): RefusedError {
  return new RefusedError(401, refusal('wrongCredentials'));
}
