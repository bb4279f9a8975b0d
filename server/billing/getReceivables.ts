import type { Receivables } from '@installbay/domain/billing/types';
import { selectTotal } from '../company/selectTotal';
import type { Context } from '../context';

/** What all customers owe, deleted ones included. */
export async function getReceivables({ db }: Context): Promise<Receivables> {
  const { amount, count } = await selectTotal(
    db,
    'unpaid',
  ).executeTakeFirstOrThrow();
  return { total: amount, invoiceCount: count };
}
