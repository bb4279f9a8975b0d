import { whyNotVoid } from '@installbay/domain/billing/invoiceRules';
import type { InvoiceDetail } from '@installbay/domain/billing/types';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { refuseIf } from '../http/errors';
import { getInvoice } from './invoiceQueries';

export async function voidInvoice(
  context: Context,
  id: string,
  reason: string,
): Promise<InvoiceDetail> {
  const { db, staff, now } = context;
  await lockRows(db, 'invoices', [id]);
  refuseIf(whyNotVoid(await getInvoice(context, id)));

  await db
    .updateTable('invoices')
    .set({ voidedAt: now, voidedBy: staff.id, voidReason: reason })
    .where('id', '=', id)
    .execute();
  return getInvoice(context, id);
}
