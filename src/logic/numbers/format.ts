import { given, roundHalfUp, type Amount } from './decimal';
import { MAX_PLACES } from './parse';
import type { Separators } from './separators';

export type Currency = '$' | '€';

type Blank<Value> = Value | null | undefined;

/** What a result shows while it cannot be computed. */
export const NO_FIGURE = '—';

export function createFormat(separators: Separators, currency: Currency = '$') {
  const marks = {
    decimalSeparator: separators.decimal,
    groupSeparator: separators.group,
    groupSize: 3,
    secondaryGroupSize: separators.lakhs ? 2 : 0,
  };
  const withCurrency = (digits: string) =>
    separators.decimal === ',' ? `${digits}\u00a0${currency}` : currency + digits;

  function write(
    value: Blank<Amount>,
    least: number,
    most: number,
    unit = (digits: string) => digits,
    plus = '',
  ) {
    if (value === null || value === undefined) return NO_FIGURE;
    const rounded = roundHalfUp(value, most);
    const sign = rounded.isZero() ? '' : rounded.isNegative() ? '−' : plus;
    return sign + unit(rounded.abs().toFormat(Math.max(least, rounded.decimalPlaces() ?? 0), marks));
  }

  return {
    separators,
    currency,
    /** Every digit of a typed value, padded to `least` decimals. */
    number: (value: Blank<Amount>, least = 0, most = MAX_PLACES) => write(value, least, most),
    money: (value: Blank<Amount>, places = 2) => write(value, places, places, withCurrency),
    /** Money with only the decimals that it needs, and a suffix such as "k" after the digits. */
    short: (value: Amount, suffix = '') => write(value, 0, 4, (digits) => withCurrency(digits + suffix)),
    /** Money that is never rounded, for typed prices and for lines that must add up. */
    exact: (value: Blank<Amount>) => write(value, 2, MAX_PLACES, withCurrency),
    /** Money that always shows its direction. */
    change: (value: Blank<Amount>, most = 2) => write(value, 2, most, withCurrency, '+'),
    /** Takes a fraction: 0.02 is 2.00%. */
    percent: (value: Blank<Amount>, least = 2, most = least) =>
      write(
        given([value ?? null], (fraction) => fraction.shiftedBy(2)),
        least,
        most,
        (digits) => `${digits}%`,
      ),
    basisPoints: (value: Blank<Amount>) => write(value, 1, 1, (digits) => `${digits}\u00a0bp`, '+'),
  };
}

export type Format = ReturnType<typeof createFormat>;
