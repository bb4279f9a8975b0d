import { whyNotTotal } from '@installbay/domain/billing/invoiceRules';
import type { InvoiceInput } from '@installbay/domain/billing/schemas';
import { totalsOf } from '@installbay/domain/billing/totals';
import type { Money } from '@installbay/domain/money';
import { refusal } from '@installbay/domain/refusals';
import type { Context } from '../context';
import { getCustomer } from '../customers/queries';
import { conflict, invalid } from '../http/errors';

export async function checkCanBeInvoiced(
  context: Context,
  customerId: string,
): Promise<void> {
  const { name, deletedAt } = await getCustomer(context, customerId);
  if (deletedAt) {
    throw conflict(
      refusal('customerDeleted', { customer: name }),
      'customerId',
    );
  }
}

export function checkedTotal(input: InvoiceInput, paid?: Money): Money {
  const { total } = totalsOf(input);
  const reason = whyNotTotal(total, paid);
  if (reason) {
    throw invalid('lines', reason);
  }
  return total;
}
