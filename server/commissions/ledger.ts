import { subtract, type Money } from '@installbay/domain/money';
import type { Context } from '../context';

interface Credit {
  staffId: string;
  sourceType: 'job' | 'payment';
  sourceId: string;
  amount: Money;
}

export async function creditCommission(
  { db, now }: Context,
  credit: Credit,
): Promise<void> {
  await db
    .insertInto('commissions')
    .values({ ...credit, takenBack: false, createdAt: now })
    .execute();
}

/** Adds the opposite row, dated today, so that months already paid out stay as they were. */
export async function takeBackCommission(
  { db, now }: Context,
  sourceId: string,
): Promise<void> {
  const credit = await db
    .selectFrom('commissions')
    .select(['staffId', 'sourceType', 'sourceId', 'amount'])
    .where('sourceId', '=', sourceId)
    .where('takenBack', '=', false)
    .executeTakeFirst();
  if (!credit) {
    return;
  }
  await db
    .insertInto('commissions')
    .values({
      ...credit,
      amount: subtract('0', credit.amount),
      takenBack: true,
      createdAt: now,
    })
    .execute();
}
