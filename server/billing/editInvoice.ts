import {
  whyNotChangeCustomer,
  whyNotEdit,
} from '@installbay/domain/billing/invoiceRules';
import type { InvoiceInput } from '@installbay/domain/billing/schemas';
import type { InvoiceDetail } from '@installbay/domain/billing/types';
import type { Context } from '../context';
import { lockRows } from '../database/locks';
import { refuseIf } from '../http/errors';
import { checkCanBeInvoiced, checkedTotal } from './checkInvoice';
import { getInvoice } from './invoiceQueries';

export async function editInvoice(
  context: Context,
  id: string,
  input: InvoiceInput,
): Promise<InvoiceDetail> {
  const { db, role } = context;
  await lockRows(db, 'customers', [input.customerId]);
  await lockRows(db, 'invoices', [id]);
  const invoice = await getInvoice(context, id);
  refuseIf(whyNotEdit(invoice, role));
  if (input.customerId !== invoice.customerId) {
    refuseIf(whyNotChangeCustomer(invoice), 'customerId');
    await checkCanBeInvoiced(context, input.customerId);
  }
  const total = checkedTotal(input, invoice.paid);

  await db
    .updateTable('invoices')
    .set({ ...input, lines: JSON.stringify(input.lines), total })
    .where('id', '=', id)
    .execute();
  return getInvoice(context, id);
}
