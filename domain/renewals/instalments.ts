import { isMoreThan, subtract, sumOf, type Money } from '../money';

interface InstalmentProgress {
  paid: Money;
  left: Money;
  isCovered: boolean;
}

export function progressOf(
  partPayments: { amount: Money }[],
  fee: Money,
): InstalmentProgress {
  const paid = sumOf(partPayments.map(payment => payment.amount));
  const isCovered = !isMoreThan(fee, paid);
  return { paid, left: isCovered ? '0.00' : subtract(fee, paid), isCovered };
}
