import type { Decimal } from '../numbers/decimal';
import { DAYS_PER_YEAR } from '../numbers/yields';
import type { Side } from './inputs';
import { compound, effectiveRate, MONEY_MARKET_YEAR, simpleRate } from './rates';
import type { Reference } from './reference';

/** Everything about a box but its price. */
export interface Terms {
  side: Side;
  /** What one box settles for, in currency. */
  width: Decimal;
  days: number;
  contracts: number;
  fees: number;
  reference: Reference | null;
}

export type Deal = NonNullable<ReturnType<typeof priceDeal>>;

/** Rates are fractions. Beyond this one, a figure says nothing. */
const LARGEST_RATE = 10_000;

export const cashTodayFor = (premium: Decimal, { side, contracts, fees }: Terms): Decimal =>
  premium.times(contracts).plus(side === 'borrow' ? -fees : fees);

/** The loan that one price makes, or null when it has no rate that can be shown. */
export function priceDeal(premium: Decimal, terms: Terms) {
  const { side, width, days, contracts, reference } = terms;
  const cashToday = cashTodayFor(premium, terms);
  if (premium.lte(0) || cashToday.lte(0)) return null;

  const cashAtExpiry = width.times(contracts);
  const rate = effectiveRate(premium, width, days);
  const rateAfterFees = effectiveRate(cashToday, cashAtExpiry, days);
  if (!(Math.max(rate, rateAfterFees) < LARGEST_RATE)) return null;

  const interest = cashAtExpiry.minus(cashToday);
  const interestAtReference =
    reference && cashToday.times(compound(reference.effective, days / DAYS_PER_YEAR));
  return {
    premium,
    rate,
    rateAfterFees,
    cashToday,
    cashAtExpiry,
    interest,
    simple365: simpleRate(cashToday, cashAtExpiry, days, DAYS_PER_YEAR),
    simple360: simpleRate(cashToday, cashAtExpiry, days, MONEY_MARKET_YEAR),
    comparison:
      reference && interestAtReference
        ? {
            spreadBps: (rateAfterFees - reference.effective) * 10_000,
            interestAtReference,
            /** Money over the term: positive when the box is the better deal for this side. */
            advantage: interest.minus(interestAtReference).times(side === 'borrow' ? -1 : 1),
          }
        : null,
  };
}
