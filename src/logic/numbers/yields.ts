import { given, ratio, type Amount, type Decimal } from './decimal';

export const SHARES_PER_CONTRACT = 100;
export const DAYS_PER_YEAR = 365;

/** One division, so that a result ending in an exact half still rounds up. */
export const annualYield = (
  gain: Amount | null,
  capital: Amount | null,
  days: number | null,
): Decimal | null => given([gain, capital, days], (g, c, d) => ratio(g.times(DAYS_PER_YEAR), c.times(d)));
