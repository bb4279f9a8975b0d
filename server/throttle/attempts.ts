import dayjs from 'dayjs';
import { sql, type Kysely } from 'kysely';
import { hash } from 'node:crypto';
import { ThrottledError } from '../http/errors';
import type { ThrottleTables } from './tables';

/** Keyed by the refusal that each one gives. The minutes run from the first attempt. */
const THROTTLES = {
  tooManyPasswords: { most: 10, minutes: 15 },
  tooManyLookUps: { most: 120, minutes: 1 },
  tooManyQuotes: { most: 10, minutes: 60 },
};

export interface Attempt {
  throttle: keyof typeof THROTTLES;
  address: string;
  email?: string;
  now: Date;
}

function keyHashOf({ throttle, address, email }: Attempt): string {
  return hash('sha256', JSON.stringify([throttle, address, email]));
}

/** Counts and checks in one statement, so that no two attempts get the same place. */
export async function countAttempt<Schema extends ThrottleTables>(
  db: Kysely<Schema>,
  attempt: Attempt,
): Promise<void> {
  const { throttle, now } = attempt;
  const { most, minutes } = THROTTLES[throttle];
  const keyHash = keyHashOf(attempt);
  const expiresAt = dayjs(now).add(minutes, 'minute').toDate();
  const startsOver = sql`(old.count = 0 or old.expires_at <= ${now})`;
  const { numAffectedRows } = await sql`
    insert into attempts as old (key_hash, count, expires_at)
    values (${keyHash}, 1, ${expiresAt})
    on conflict (key_hash) do update set
      count = case when ${startsOver} then 1 else old.count + 1 end,
      expires_at = case when ${startsOver} then excluded.expires_at else old.expires_at end
    where ${startsOver} or old.count < ${most}`.execute(db);
  if (!numAffectedRows) {
    throw new ThrottledError(throttle, await secondsLeft(db, attempt));
  }
}

export async function takeAttemptBack<Schema extends ThrottleTables>(
  db: Kysely<Schema>,
  attempt: Attempt,
): Promise<void> {
  await sql`
    update attempts set count = count - 1
    where key_hash = ${keyHashOf(attempt)} and count > 0`.execute(db);
}

async function secondsLeft<Schema extends ThrottleTables>(
  db: Kysely<Schema>,
  attempt: Attempt,
): Promise<number> {
  const { rows } = await sql<ThrottleTables['attempts']>`
    select * from attempts where key_hash = ${keyHashOf(attempt)}`.execute(db);
  const end = dayjs(rows[0]?.expiresAt ?? attempt.now);
  return Math.max(1, Math.ceil(end.diff(attempt.now, 'second', true)));
}
