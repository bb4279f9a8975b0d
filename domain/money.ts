import Big from 'big.js';

/** A decimal string with two places, such as `1500.00`. */
export type Money = string;

/** Rounds half up to two places. */
export function toMoney(amount: Big | string): Money {
  return new Big(amount).toFixed(2, Big.roundHalfUp);
}

export function sumOf(amounts: Money[]): Money {
  return toMoney(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));
}

export function subtract(amount: Money, taken: Money): Money {
  return toMoney(new Big(amount).minus(taken));
}

export function multiply(amount: Money, quantity: number): Money {
  return toMoney(new Big(amount).times(quantity));
}

export function percentOf(amount: Money, percent: string): Money {
  return toMoney(new Big(amount).times(percent).div(100));
}

export function isMoreThan(amount: Money, other: Money): boolean {
  return new Big(amount).gt(other);
}
