import type { Receivables } from '@installbay/domain/billing/types';
import type { Money } from '@installbay/domain/money';
import type { Context } from '../context';

/** What all customers owe, deleted ones included. */
export async function getReceivables({ db }: Context): Promise<Receivables> {
  const { total, invoiceCount } = await db
    .selectFrom('invoices')
    .select(({ fn }) => [
      fn.sum<Money | null>('balance').as('total'),
      fn.countAll<number>().as('invoiceCount'),
    ])
    .where('balance', '>', '0')
    .executeTakeFirstOrThrow();
  return { total: total ?? '0.00', invoiceCount };
}
