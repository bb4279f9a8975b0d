import { amountOrZero } from '@installbay/domain/amounts';
import { whyNotTotal } from '@installbay/domain/billing/invoiceRules';
import {
  invoiceSchema,
  type InvoiceInput,
} from '@installbay/domain/billing/schemas';
import {
  totalsOf,
  type Priced,
  type PricedLine,
} from '@installbay/domain/billing/totals';
import type { Invoice } from '@installbay/domain/billing/types';
import type { Day } from '@installbay/domain/days';
import type { Format } from '@installbay/domain/format';
import type { Money } from '@installbay/domain/money';
import type { FieldRefusals } from '@installbay/domain/validation';
import type { Choice } from '@/components';
import type { FormRules } from '@/hooks/useFormCheck';

/** As typed. */
export interface LineValues {
  description: string;
  qty: string;
  unitPrice: string;
}

export interface InvoiceValues {
  customer: Choice | null;
  dueDate: Day;
  lines: LineValues[];
  taxPct: string;
}

export function blankLine(): LineValues {
  return { description: '', qty: '1', unitPrice: '' };
}

export function valuesOf(invoice: Invoice, format: Format): InvoiceValues {
  return {
    customer: { id: invoice.customerId, name: invoice.customerName },
    dueDate: invoice.dueDate,
    lines: invoice.lines.map(line => ({
      description: line.description,
      qty: String(line.qty),
      unitPrice: format.amount(line.unitPrice),
    })),
    taxPct: format.number(invoice.taxPct),
  };
}

/** Blank lines are left out, unless all are blank: then the first says what it lacks. */
export function linesToSend(lines: LineValues[]): LineValues[] {
  const filled = lines.filter(
    line => line.description.trim() || line.unitPrice.trim(),
  );
  return filled.length > 0 ? filled : lines.slice(0, 1);
}

/** A quantity that is not a whole number counts as zero, which the schema refuses. */
export function priceLine(line: LineValues, locale: string): PricedLine {
  const qty = Number(amountOrZero(line.qty, locale));
  return {
    qty: Number.isInteger(qty) ? qty : 0,
    unitPrice: amountOrZero(line.unitPrice, locale),
  };
}

export function priceInvoice(values: InvoiceValues, locale: string): Priced {
  return {
    lines: values.lines.map(line => priceLine(line, locale)),
    taxPct: amountOrZero(values.taxPct, locale),
  };
}

export function invoiceFormRules(
  locale: string,
  paid?: Money,
): FormRules<InvoiceValues, InvoiceInput> {
  return {
    schema: invoiceSchema,
    toInput: (values, amountIn) => ({
      customerId: values.customer?.id,
      dueDate: values.dueDate,
      lines: linesToSend(values.lines).map((line, index) => ({
        description: line.description,
        qty: priceLine(line, locale).qty,
        unitPrice: amountIn(`lines.${index}.unitPrice`, line.unitPrice),
      })),
      taxPct: amountIn('taxPct', values.taxPct) || '0',
    }),
    refusalsOf(input): FieldRefusals {
      const reason = whyNotTotal(totalsOf(input).total, paid);
      return reason ? { lines: reason } : {};
    },
  };
}
