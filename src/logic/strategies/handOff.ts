import type { CalendarDate } from '../dates/calendarDate';
import type { OptionType } from '../payoff/position';
import type { DatedQuote } from '../quote';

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
