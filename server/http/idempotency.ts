import { LIMITS } from '@installbay/domain/limits';
import { refusal } from '@installbay/domain/refusals';
import type { FastifyRequest } from 'fastify';
import { hash } from 'node:crypto';
import type { Context } from '../context';
import { invalid, RefusedError } from './errors';

/**
 * Does the work once for each `Idempotency-Key`, and replays its reply after that.
 * The key is written in the work's own transaction, so a refusal stores nothing.
 */
export async function runOnce(
  context: Context,
  request: FastifyRequest,
  work: () => Promise<unknown>,
): Promise<unknown> {
  const key = request.headers['idempotency-key']?.toString();
  if (!key) {
    return work();
  }
  if (key.length > LIMITS.nameLength) {
    throw invalid(
      'Idempotency-Key',
      refusal('tooLong', { limit: LIMITS.nameLength }),
    );
  }
  const requestHash = hashOf(request);
  if (!(await claimKey(context, key, requestHash))) {
    return replay(context, key, requestHash);
  }
  const result = await work();
  await context.db
    .updateTable('idempotencyKeys')
    .set({ reply: withoutPassword(result ?? {}) })
    .where('staffId', '=', context.staff.id)
    .where('key', '=', key)
    .execute();
  return result;
}

function hashOf({ method, url, body }: FastifyRequest): string {
  try {
    return hash('sha256', JSON.stringify([method, url, body]));
  } catch {
    // JSON can be parsed to a depth at which it can no longer be written.
    throw new RefusedError(422, refusal('unreadableRequest'));
  }
}

/** If another request holds the key, this waits until that one commits or rolls back. */
async function claimKey(
  { db, staff, now }: Context,
  key: string,
  requestHash: string,
): Promise<boolean> {
  const claimed = await db
    .insertInto('idempotencyKeys')
    .values({ staffId: staff.id, key, requestHash, createdAt: now })
    .onConflict(taken => taken.doNothing())
    .returning('key')
    .executeTakeFirst();
  return claimed !== undefined;
}

async function replay(
  { db, staff }: Context,
  key: string,
  requestHash: string,
): Promise<unknown> {
  const first = await db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'reply'])
    .where('staffId', '=', staff.id)
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  if (first.requestHash !== requestHash) {
    throw new RefusedError(422, refusal('alreadySaved'));
  }
  return JSON.parse(first.reply ?? '{}');
}

function withoutPassword(reply: unknown): string {
  return JSON.stringify(reply, (field, content) =>
    field === 'oneTimePassword' ? undefined : content,
  );
}
