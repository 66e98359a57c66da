import type { CalendarDate } from '../dates/calendarDate';
import { startingTrade, type Defaults } from '../forms/calculator';
import type { FeeUnit } from '../forms/fees';
import { COUNT, DAYS, POSITIVE_PRICE, PRICE, ROUND_AMOUNT } from '../forms/fields';
import type { Limits } from '../forms/limits';
import type { OptionType } from '../payoff/position';
import type { DatedQuote } from '../quote';
import { LEG_ROLES, type Strategy } from './strategy';

export interface Leg {
  side: 'sell' | 'buy';
  type: OptionType;
  strike: number | null;
  premium: number | null;
}

export interface StrategyInputs {
  ticker: string | null;
  underlyingPrice: number | null;
  quote: DatedQuote | null;
  /** What a covered call's shares cost, where they were bought earlier. */
  costBasis: number | null;
  legs: Leg[];
  contracts: number | null;
  dte: number | null;
  /** The date that `dte` was filled in from. */
  expiry: CalendarDate | null;
  fees: number | null;
  feeUnit: FeeUnit;
  margin: number | null;
  /** The count that the margin was typed for, once the count has been changed. Otherwise 0. */
  marginWasFor: number;
}

export const STRATEGY_LIMITS: Limits<StrategyInputs> = {
  underlyingPrice: POSITIVE_PRICE,
  costBasis: POSITIVE_PRICE,
  legs: [{ strike: ROUND_AMOUNT, premium: PRICE }],
  contracts: COUNT,
  dte: DAYS,
  fees: PRICE,
  margin: ROUND_AMOUNT,
};

export const blankStrategy = (strategy: Strategy, defaults: Defaults): StrategyInputs => ({
  ticker: null,
  underlyingPrice: null,
  quote: null,
  legs: strategy.legs.map(({ role }) => ({ ...LEG_ROLES[role], strike: null, premium: null })),
  costBasis: null,
  dte: null,
  expiry: null,
  margin: null,
  marginWasFor: 0,
  ...startingTrade(defaults),
});
