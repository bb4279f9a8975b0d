import dayjs from 'dayjs';
import { SESSION_DAYS } from '../auth/sessions';
import type { Database } from '../database/connect';
import type { RegistryDatabase } from '../registry/tables';

// A phone keeps a draft's key for a whole sign-in, and the draft returns at the next one.
const IDEMPOTENCY_KEY_DAYS = 3 * SESSION_DAYS;

export async function clearExpiredInCompany(
  db: Database,
  now: Date,
): Promise<void> {
  for (const table of ['sessions', 'attempts'] as const) {
    await db
      .deleteFrom(table)
      .where('expiresAt', '<=', now.toISOString())
      .execute();
  }
  const oldestKept = dayjs(now).subtract(IDEMPOTENCY_KEY_DAYS, 'day');
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', oldestKept.toISOString())
    .execute();
}

export async function clearExpiredInRegistry(
  db: RegistryDatabase,
  now: Date,
): Promise<void> {
  await db
    .deleteFrom('attempts')
    .where('expiresAt', '<=', now.toISOString())
    .execute();
}
