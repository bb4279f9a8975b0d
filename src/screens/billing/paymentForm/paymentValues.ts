import {
  whyNotAmount,
  whyNotPaidOn,
} from '@installbay/domain/billing/paymentRules';
import {
  paymentSchema,
  type PaymentInput,
} from '@installbay/domain/billing/schemas';
import type { Invoice, PaymentMethod } from '@installbay/domain/billing/types';
import type { Day } from '@installbay/domain/days';
import type { Money } from '@installbay/domain/money';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import type { FormRules } from '@/hooks/useFormCheck';

/** What the form was opened for: an invoice, or a vehicle's renewal. */
export type Payable = Invoice | Vehicle;

export interface PaymentValues {
  /** As typed. */
  amount: string;
  method: PaymentMethod;
  paidAt: Day;
  reference: string;
  /** The invoice being paid, or the one that a renewal also settles. */
  invoice: Invoice | null;
  printsReceipt: boolean;
}

export function isRenewal(payable: Payable): payable is Vehicle {
  return 'plate' in payable;
}

export function owedOn(payable: Payable): Money {
  return isRenewal(payable) ? (payable.renewalFee ?? '0') : payable.balance;
}

export function paymentFormRules(
  payable: Payable,
  today: Day,
): FormRules<PaymentValues, PaymentInput> {
  return {
    schema: paymentSchema,
    toInput: (values, amountIn) => ({
      ...values,
      customerId: payable.customerId,
      vehicleId: isRenewal(payable) ? payable.id : null,
      invoiceId: values.invoice?.id,
      amount: amountIn('amount', values.amount),
    }),
    refusalsOf(input, values) {
      const amount =
        values.invoice && whyNotAmount(values.invoice, input.amount);
      const paidAt = whyNotPaidOn(values.paidAt, today);
      return { ...(amount && { amount }), ...(paidAt && { paidAt }) };
    },
  };
}
