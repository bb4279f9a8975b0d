import type { InvoiceInput } from '@installbay/domain/billing/schemas';
import type { InvoiceDetail } from '@installbay/domain/billing/types';
import { nextNumber } from '../company/numbers';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { checkCanBeInvoiced, checkedTotal } from './checkInvoice';
import { getInvoice } from './invoiceQueries';

export async function raiseInvoice(
  context: Context,
  input: InvoiceInput,
): Promise<InvoiceDetail> {
  const { db, staff, now } = context;
  await lockRows(db, 'customers', [input.customerId]);
  await checkCanBeInvoiced(context, input.customerId);
  const total = checkedTotal(input);

  const { id } = await db
    .insertInto('invoices')
    .values({
      ...input,
      lines: JSON.stringify(input.lines),
      total,
      number: await nextNumber(db, 'INV'),
      createdAt: now,
      createdBy: staff.id,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getInvoice(context, id);
}
