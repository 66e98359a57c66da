import { totalFees } from '../forms/fees';
import { roundHalfUp, type Decimal } from '../numbers/decimal';
import { DAYS_PER_YEAR } from '../numbers/yields';
import type { BoxInputs, Side } from './inputs';
import { effectiveToOvernight, growth, MONEY_MARKET_YEAR, rateOrNull, simpleRate } from './rates';
import type { Reference } from './reference';
import type { Term } from './term';

/** Everything about a box but its price and its term. */
export interface Size {
  side: Side;
  /** What one box settles for, in currency. */
  width: Decimal;
  contracts: number;
  /** For all of the contracts. */
  fees: Decimal;
}

export interface Terms extends Size {
  term: Term;
  reference: Reference | null;
}

export type Deal = NonNullable<ReturnType<typeof priceDeal>>;

const LEGS = 4;
/** What a weekend between the expiry and its settlement adds to a loan. */
const SETTLEMENT_SLACK = 2;

export const boxFees = (inputs: Pick<BoxInputs, 'fees' | 'feeUnit'>, contracts: number): Decimal =>
  totalFees(inputs, LEGS * contracts);

/** Fees come out of what a borrower receives, and add to what a lender pays. */
export const signedFees = (side: Side, fees: Decimal): Decimal => (side === 'borrow' ? fees.negated() : fees);

/** The money that changes hands, which does not depend on the term. */
export function cashFlows(premium: Decimal, { side, width, contracts, fees }: Size) {
  const cashToday = premium.times(contracts).plus(signedFees(side, fees));
  const cashAtExpiry = width.times(contracts);
  return { cashToday, cashAtExpiry, interest: cashAtExpiry.minus(cashToday) };
}

/** The same cash over the same days at another effective rate. */
export function against(
  rate: number,
  loan: { cashToday: Decimal; interest: Decimal; allInRate: number },
  { side, term }: Pick<Terms, 'side' | 'term'>,
) {
  const interestAtRate = loan.cashToday.times(growth(rate, term.loanDays).minus(1));
  return {
    spreadBps: (loan.allInRate - rate) * 10_000,
    interestAtRate,
    /** Money over the term: positive when the box is the better deal for this side. */
    advantage: loan.interest.minus(interestAtRate).times(side === 'borrow' ? -1 : 1),
  };
}

export type Verdict = 'better' | 'worse' | 'level' | 'tooClose';

export function verdictOf(advantage: Decimal): Exclude<Verdict, 'tooClose'> {
  const cents = roundHalfUp(advantage, 2);
  return cents.isZero() ? 'level' : cents.isNegative() ? 'worse' : 'better';
}

function compare(loan: Parameters<typeof against>[1], terms: Terms, { effective }: Reference) {
  const { term } = terms;
  const compared = against(effective, loan, terms);
  const verdict = verdictOf(compared.advantage);
  const longer = { ...terms, term: { ...term, loanDays: term.loanDays + SETTLEMENT_SLACK } };
  const turns =
    !term.settles && verdict !== 'level' && verdictOf(against(effective, loan, longer).advantage) !== verdict;
  return { ...compared, verdict: (turns ? 'tooClose' : verdict) as Verdict };
}

/** The loan that one price makes, or null when it has no rate that can be shown. Rates are fractions. */
export function priceDeal(premium: Decimal, terms: Terms) {
  const { width, term, reference } = terms;
  const cash = cashFlows(premium, terms);
  const { cashToday, cashAtExpiry } = cash;
  const rate = rateOrNull(premium, width, term.days);
  const rateAfterFees = rateOrNull(cashToday, cashAtExpiry, term.days);
  const allInRate = rateOrNull(cashToday, cashAtExpiry, term.loanDays);
  if (rate === null || rateAfterFees === null || allInRate === null) return null;

  return {
    ...cash,
    premium,
    rate,
    rateAfterFees,
    /** After fees, over the days that the cash is out. */
    allInRate,
    breakEvenRef: effectiveToOvernight(allInRate),
    simple365: simpleRate(cashToday, cashAtExpiry, term.loanDays, DAYS_PER_YEAR),
    simple360: simpleRate(cashToday, cashAtExpiry, term.loanDays, MONEY_MARKET_YEAR),
    comparison: reference && compare({ ...cash, allInRate }, terms, reference),
  };
}
