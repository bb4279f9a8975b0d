import * as v from 'valibot';
import {
  day,
  id,
  instant,
  money,
  name,
  optional,
  percent,
  positiveMoney,
  shortText,
} from '../fields';
import { LIMITS } from '../limits';
import { pageSchema } from '../paging';
import { because } from '../refusals';
import { INVOICE_STATUSES, PAYMENT_METHODS } from './types';

const LARGEST_QUANTITY = 1_000_000;

const lineSchema = v.object({
  description: name,
  qty: v.pipe(
    v.number(because('notAQuantity')),
    v.integer(because('notAQuantity')),
    v.minValue(1, because('notAQuantity')),
    v.maxValue(LARGEST_QUANTITY, because('tooLarge')),
  ),
  unitPrice: money,
});

export const invoiceSchema = v.object({
  customerId: id,
  // The lines are counted before any is read, so that too many are refused at once.
  lines: v.pipe(
    v.array(v.unknown()),
    v.nonEmpty(because('required')),
    v.maxLength(LIMITS.invoiceLines, because('tooManyLines')),
    v.array(lineSchema),
  ),
  taxPct: v.nullish(percent, '0'),
  dueDate: day,
});

export type InvoiceInput = v.InferOutput<typeof invoiceSchema>;

export const invoiceFilterSchema = v.object({
  ...pageSchema.entries,
  customerId: v.optional(id),
  /** `unpaid` is open or partial, and `pastDue` is those of them whose due date has gone. */
  status: v.optional(v.picklist([...INVOICE_STATUSES, 'unpaid', 'pastDue'])),
});

export type InvoiceFilter = v.InferOutput<typeof invoiceFilterSchema>;

const dayOrInstant = v.lazy(input =>
  String(input).includes('T') ? instant : day,
);

export const paymentSchema = v.object({
  /** Taken from the vehicle or the invoice when it is left out. */
  customerId: optional(id),
  invoiceId: optional(id),
  vehicleId: optional(id),
  amount: positiveMoney,
  method: v.picklist(PAYMENT_METHODS),
  /** Now, when it is left out. */
  paidAt: optional(dayOrInstant),
  reference: v.nullish(shortText, ''),
});

export type PaymentInput = v.InferOutput<typeof paymentSchema>;

export const paymentFilterSchema = v.object({
  ...pageSchema.entries,
  customerId: v.optional(id),
  vehicleId: v.optional(id),
  invoiceId: v.optional(id),
});

export type PaymentFilter = v.InferOutput<typeof paymentFilterSchema>;
