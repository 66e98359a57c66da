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

/** The money that changes hands, which does not depend on the term. */
export function cashFlows(premium: Decimal, { side, width, contracts, fees }: Omit<Terms, 'days'>) {
  const cashToday = premium.times(contracts).plus(side === 'borrow' ? -fees : fees);
  const cashAtExpiry = width.times(contracts);
  return { cashToday, cashAtExpiry, interest: cashAtExpiry.minus(cashToday) };
}

/** The loan that one price makes, or null when it has no rate that can be shown. */
export function priceDeal(premium: Decimal, terms: Terms) {
  const { side, width, days, reference } = terms;
  const { cashToday, cashAtExpiry, interest } = cashFlows(premium, terms);
  if (premium.lte(0) || cashToday.lte(0)) return null;

  const rate = effectiveRate(premium, width, days);
  const rateAfterFees = effectiveRate(cashToday, cashAtExpiry, days);
  if (!(Math.max(rate, rateAfterFees) < LARGEST_RATE)) return null;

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
