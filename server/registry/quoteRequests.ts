import type { Instant } from '@installbay/domain/days';
import type {
  QuoteInput,
  QuoteRequest,
} from '@installbay/domain/quotes/schemas';
import { hash, randomUUID } from 'node:crypto';
import type { RegistryDatabase } from './tables';

const COLUMNS = [
  'id',
  'company',
  'contact',
  'fleetSize',
  'country',
  'createdAt',
] as const;

/** A retry is stored once. One that was corrected first is stored too, so that sales see the correction. */
export async function addQuoteRequest(
  db: RegistryDatabase,
  input: QuoteInput,
  now: Date,
  idempotencyKey?: string,
): Promise<QuoteRequest> {
  const requestHash = hash(
    'sha256',
    JSON.stringify([idempotencyKey || randomUUID(), input]),
  );
  await db
    .insertInto('quoteRequests')
    .values({ ...input, createdAt: now.toISOString(), requestHash })
    .onConflict(retry => retry.doNothing())
    .execute();
  return db
    .selectFrom('quoteRequests')
    .select(COLUMNS)
    .where('requestHash', '=', requestHash)
    .executeTakeFirstOrThrow();
}

/** Oldest first. */
export function listQuoteRequests(
  db: RegistryDatabase,
  since?: Instant,
): Promise<QuoteRequest[]> {
  const all = db
    .selectFrom('quoteRequests')
    .select(COLUMNS)
    .orderBy('createdAt');
  return (since ? all.where('createdAt', '>=', since) : all).execute();
}
