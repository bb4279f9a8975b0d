import { usualDueDate } from '@installbay/domain/billing/invoiceRules';
import type { PaymentInput } from '@installbay/domain/billing/schemas';
import type {
  Invoice,
  InvoiceLine,
  Payment,
} from '@installbay/domain/billing/types';
import { percentOf, subtract, type Money } from '@installbay/domain/money';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import { raiseInvoice } from '../../server/billing/raiseInvoice';
import { recordPayment } from '../../server/billing/recordPayment';
import { reversePayment } from '../../server/billing/reversePayment';
import { voidInvoice } from '../../server/billing/voidInvoice';
import type { Context } from '../../server/context';
import type { Story } from './Story';
import type { Product } from './types';

const METHODS = [
  'mobile',
  'mobile',
  'mobile',
  'bank',
  'bank',
  'cash',
  'card',
] as const;

export function invoiceVehicle(
  story: Story,
  context: Context,
  vehicle: Vehicle,
  products: Product[],
): Promise<Invoice> {
  const lines = products.map(({ description, unitPrice }): InvoiceLine => ({
    description: description.replace('{plate}', vehicle.plate),
    qty: 1,
    unitPrice,
  }));
  return raiseInvoice(context, {
    customerId: vehicle.customerId,
    lines,
    taxPct: story.business.billing.taxPct,
    dueDate: usualDueDate(context.today),
  });
}

export function takePayment(
  { dice, business }: Story,
  context: Context,
  payment: Pick<PaymentInput, 'invoiceId' | 'vehicleId' | 'amount'>,
): Promise<Payment> {
  const method = dice.pick(METHODS);
  return recordPayment(context, {
    ...payment,
    customerId: null,
    method,
    paidAt: context.now,
    reference: dice.fill(business.billing.referencePatterns[method]),
  });
}

/** The invoice for a new tracker, and what became of it. */
export function planSale(story: Story, vehicle: Vehicle, day: number): void {
  const { dice } = story;
  const { sale, extras, voidReason } = story.business.billing;
  const products = dice.chance(35) ? [...sale, dice.pick(extras)] : sale;

  story.untilToday(day, 17, 'office', async context => {
    planSettling(
      story,
      await invoiceVehicle(story, context, vehicle, products),
      day,
    );
    if (dice.chance(4)) {
      const { id } = await invoiceVehicle(story, context, vehicle, products);
      story.untilToday(day + 1, 9, 'admin', later =>
        voidInvoice(later, id, voidReason),
      );
    }
  });
}

function planSettling(story: Story, invoice: Invoice, raisedOn: number): void {
  const { dice, business } = story;

  function pay(
    daysAfter: number,
    amount: Money,
    then?: (payment: Payment) => void,
  ): void {
    story.untilToday(
      raisedOn + daysAfter,
      dice.between(8, 16),
      'office',
      async context => {
        const payment = await takePayment(story, context, {
          invoiceId: invoice.id,
          vehicleId: null,
          amount,
        });
        then?.(payment);
      },
    );
  }

  if (dice.chance(4)) {
    pay(2, invoice.total, ({ id }) =>
      story.untilToday(raisedOn + 5, 10, 'admin', context =>
        reversePayment(context, id, business.billing.reverseReason),
      ),
    );
    pay(dice.between(10, 30), invoice.total);
  } else if (dice.chance(25)) {
    const deposit = percentOf(invoice.total, '50');
    pay(dice.between(1, 4), deposit);
    pay(dice.between(30, 90), subtract(invoice.total, deposit));
  } else {
    pay(
      dice.chance(30) ? dice.between(30, 120) : dice.between(1, 14),
      invoice.total,
    );
  }
}
