import { multiply, percentOf, sumOf, type Money } from '../money';
import type { InvoiceLine } from './types';

export type PricedLine = Pick<InvoiceLine, 'qty' | 'unitPrice'>;

export interface Priced {
  lines: PricedLine[];
  taxPct: string;
}

export interface Totals {
  subtotal: Money;
  tax: Money;
  total: Money;
}

export function lineAmount({ unitPrice, qty }: PricedLine): Money {
  return multiply(unitPrice, qty);
}

/** Tax is rounded once, on the subtotal. */
export function totalsOf(invoice: Priced): Totals {
  const subtotal = sumOf(invoice.lines.map(lineAmount));
  const tax = percentOf(subtotal, invoice.taxPct);
  return { subtotal, tax, total: sumOf([subtotal, tax]) };
}
