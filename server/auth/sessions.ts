import type { Instant } from '@installbay/domain/days';
import dayjs from 'dayjs';
import { hash, randomBytes } from 'node:crypto';
import type { Person } from '../context';
import type { Database } from '../database/connect';
import { notSignedIn } from '../http/errors';
import { selectPeople, toPerson } from '../staff/people';

export const SESSION_DAYS = 30;

function tokenHashIn(authorization = ''): string {
  return hash('sha256', authorization.replace(/^Bearer +/i, ''));
}

export async function openSession(
  db: Database,
  staffId: string,
  now: Date,
): Promise<{ token: string; expiresAt: Instant }> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = dayjs(now).add(SESSION_DAYS, 'day').toISOString();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hash('sha256', token), staffId, expiresAt })
    .execute();
  return { token, expiresAt };
}

export async function closeSession(
  db: Database,
  authorization: string | undefined,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('tokenHash', '=', tokenHashIn(authorization))
    .execute();
}

/** Signs a person out everywhere, but for the one sign-in that `keptAuthorization` holds. */
export async function closeSessionsOf(
  db: Database,
  staffId: string,
  keptAuthorization?: string,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('staffId', '=', staffId)
    .where('tokenHash', '!=', tokenHashIn(keptAuthorization))
    .execute();
}

/** Read on every request, so that a change of role or a deactivation holds at once. */
export async function findSignedInPerson(
  db: Database,
  authorization: string | undefined,
  now: Date,
): Promise<Person> {
  const row = await selectPeople(db)
    .innerJoin('sessions', 'sessions.staffId', 'staff.id')
    .where('sessions.tokenHash', '=', tokenHashIn(authorization))
    .where('sessions.expiresAt', '>', now.toISOString())
    .where('staff.active', '=', true)
    .executeTakeFirstOrThrow(notSignedIn);
  return toPerson(row);
}
