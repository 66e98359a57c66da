import { decimal, type Decimal } from '../numbers/decimal';
import { DAYS_PER_YEAR } from '../numbers/yields';

export const MONEY_MARKET_YEAR = 360;

/** What one unit gains when `rate` compounds `times` over. bignumber.js has no fractional powers. */
export const compound = (rate: number, times: number): number => Math.expm1(Math.log1p(rate) * times);

/** A published overnight rate (simple, ACT/360) as an effective annual one (ACT/365). In percent. */
export const overnightToEffective = (ratePct: number): number =>
  100 * compound(ratePct / 100 / MONEY_MARKET_YEAR, DAYS_PER_YEAR);

/** What an overnight rate must average to come to this effective annual one. Both are fractions. */
export const effectiveToOvernight = (rate: number): number =>
  MONEY_MARKET_YEAR * compound(rate, 1 / DAYS_PER_YEAR);

/** The effective annual rate at which `today` grows to `atExpiry`. Infinite when it overflows. */
function effectiveRate(today: Decimal, atExpiry: Decimal, days: number): number {
  const gain = atExpiry.minus(today).div(today);
  // Over exactly a year the rate is the gain itself, and need not pass through a logarithm.
  return days === DAYS_PER_YEAR ? gain.toNumber() : compound(gain.toNumber(), DAYS_PER_YEAR / days);
}

/** What one unit grows to at an effective annual rate. */
export const growth = (rate: number, days: number): Decimal =>
  decimal(compound(rate, days / DAYS_PER_YEAR)).plus(1);

export const simpleRate = (today: Decimal, atExpiry: Decimal, days: number, year: number): Decimal =>
  atExpiry.minus(today).times(year).div(today.times(days));

/** Beyond this rate, a figure says nothing. */
const LARGEST_RATE = 10_000;

/** As `effectiveRate`, but null where there is none to show. */
export function rateOrNull(today: Decimal, atExpiry: Decimal, days: number): number | null {
  const rate = today.gt(0) && atExpiry.gt(0) && days > 0 ? effectiveRate(today, atExpiry, days) : NaN;
  return rate < LARGEST_RATE ? rate : null;
}
