import { BigNumber } from 'bignumber.js';

export type Decimal = BigNumber;
export type Amount = Decimal | number;

export const decimal = (value: Amount): Decimal => (typeof value === 'number' ? new BigNumber(value) : value);

export const ZERO = decimal(0);

export const sum = (values: readonly Amount[]): Decimal =>
  values.reduce<Decimal>((total, value) => total.plus(value), ZERO);

export const larger = (a: Amount, b: Amount): Decimal => BigNumber.max(a, b);

export const roundHalfUp = (value: Amount, places: number): Decimal =>
  decimal(value).decimalPlaces(places, BigNumber.ROUND_HALF_UP);

export const roundToStep = (value: Decimal, step: number, direction: 'up' | 'down'): Decimal =>
  value
    .div(step)
    .integerValue(direction === 'up' ? BigNumber.ROUND_CEIL : BigNumber.ROUND_FLOOR)
    .times(step);

/** Computes only when no value is blank, which is how partial input gives partial results. */
export function given<const Values extends readonly (Amount | null)[], Result>(
  values: Values,
  compute: (...known: { -readonly [Index in keyof Values]: Decimal }) => Result,
): Result | null {
  if (values.includes(null)) return null;
  return compute(...((values as readonly Amount[]).map(decimal) as Parameters<typeof compute>));
}

/** Null for a zero divisor, where bignumber.js would answer Infinity. */
export const ratio = (top: Amount | null, bottom: Amount | null): Decimal | null =>
  given([top, bottom], (a, b) => (b.isZero() ? null : a.div(b)));
