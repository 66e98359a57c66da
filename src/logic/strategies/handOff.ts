import type { CalendarDate } from '../dates/calendarDate';
import type { Answer } from '../forms/calculator';
import { given, ratio, roundToStep, type Amount } from '../numbers/decimal';
import { SHARES_PER_CONTRACT } from '../numbers/yields';
import type { OptionType } from '../payoff/position';
import type { DatedQuote } from '../quote';
import type { StrategyResult } from './calculator';
import type { StrategyInputs } from './inputs';
import { netCredit, shortStrikes, widestWing } from './legs';
import { countBehindMargin, marginFor } from './margin';
import type { Strategy } from './strategy';
import { termEnd, termStart } from './term';

/** The shares under an option, as every calculator that looks up a price holds them. */
export interface Underlying {
  ticker: string | null;
  underlyingPrice: number | null;
  quote: DatedQuote | null;
}

/** A put or covered call that starts a wheel. */
export interface SoldOption extends Underlying {
  type: OptionType;
  strike: number | null;
  premium: number | null;
  contracts: number | null;
  /** For all its contracts. */
  fees: number | null;
  date: CalendarDate;
  expiry: CalendarDate | null;
  /** What each of a covered call's shares cost. */
  costBasis: number | null;
}

export function soldOption(
  { capital }: Strategy,
  { inputs, result }: Answer<StrategyInputs, StrategyResult>,
  today: CalendarDate,
): SoldOption {
  const { ticker, underlyingPrice, quote, contracts, costBasis, expiry } = inputs;
  const { type, strike, premium } = inputs.legs[0]!;
  const term = { days: inputs.dte, expiry };
  return {
    ...{ ticker, underlyingPrice, quote, type, strike, premium, contracts },
    fees: inputs.fees === null ? null : (result.fees?.toNumber() ?? null),
    date: termStart(term, today),
    expiry: termEnd(term, today),
    costBasis: capital === 'shares' ? (costBasis ?? underlyingPrice) : null,
  };
}

/** What one contract ties up, and the strike at which it would be assigned. Fees are no margin. */
export function sizingFor({ capital }: Strategy, inputs: StrategyInputs) {
  const { legs, underlyingPrice, margin } = inputs;
  const [strike = null] = shortStrikes(legs);
  const perContract = (perShare: Amount | null) =>
    given([perShare], (each) => each.times(SHARES_PER_CONTRACT));
  const tiedUp = {
    shares: () => perContract(underlyingPrice),
    strike: () => perContract(strike),
    margin: () => ratio(margin, countBehindMargin(inputs)),
    maxLoss: () =>
      perContract(given([widestWing(legs), netCredit(legs)], (width, credit) => width.minus(credit))),
  }[capital]();
  return { strike, marginPerContract: tiedUp && roundToStep(tiedUp, 0.01, 'up').toNumber() };
}

/** The trade at the size that Sizing found. A total margin follows the count. */
export const resized = (
  { capital }: Strategy,
  contracts: number,
  marginPerContract: number,
): Partial<StrategyInputs> =>
  capital === 'margin'
    ? { contracts, margin: marginFor(marginPerContract, 1, contracts), marginWasFor: 0 }
    : { contracts };
