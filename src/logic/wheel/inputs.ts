import type { CalendarDate } from '../dates/calendarDate';
import type { Defaults } from '../forms/calculator';
import { COUNT, DAYS, POSITIVE_PRICE, PRICE, ROUND_AMOUNT } from '../forms/fields';
import type { Limits } from '../forms/limits';
import type { DatedQuote } from '../quote';

export const MAX_CYCLES = 52;
/** Cycles, dividends and share trades together. */
export const MAX_ENTRIES = 260;

export interface Outcome {
  kind: 'open' | 'expired' | 'boughtBack' | 'assigned';
  /** When it closed or, for an open option, when it expires. */
  date: CalendarDate | null;
  /** Where dates do not settle the order: entries with keys up to this one came first, as did lower marks. */
  after?: number | null;
  /** Whether an assigned put's shares are those that the typed basis stands for. */
  lot: 'same' | 'more' | null;
  contracts: number | null;
  buyback: number | null;
  fees: number | null;
}

/** An option cycle, a dividend or a share trade. The last two use `price` and `shares`. */
export interface Entry {
  /** Rises with each entry made, and stays with it when it moves. */
  key: number;
  type: 'put' | 'call' | 'dividend' | 'purchase' | 'sale';
  date: CalendarDate | null;
  outcomes: Outcome[];
  premium: number | null;
  strike: number | null;
  contracts: number | null;
  price: number | null;
  shares: number | null;
  fees: number | null;
}

export interface WheelInputs {
  ticker: string | null;
  underlyingPrice: number | null;
  quote: DatedQuote | null;
  costBasis: number | null;
  basisKind: 'paid' | 'broker';
  cycles: Entry[];
  contracts: number | null;
  dte: number | null;
  fees: number | null;
  nextStrike: number | null;
  nextPremium: number | null;
}

export const WHEEL_LIMITS: Limits<WheelInputs> = {
  underlyingPrice: POSITIVE_PRICE,
  costBasis: POSITIVE_PRICE,
  cycles: [
    {
      premium: PRICE,
      strike: ROUND_AMOUNT,
      contracts: COUNT,
      price: PRICE,
      shares: COUNT,
      fees: PRICE,
      outcomes: [{ contracts: COUNT, buyback: PRICE, fees: PRICE }],
    },
  ],
  contracts: COUNT,
  dte: DAYS,
  fees: PRICE,
  nextStrike: ROUND_AMOUNT,
  nextPremium: PRICE,
};

export const isCycle = <E extends Pick<Entry, 'type'>>(entry: E): entry is E & { type: 'put' | 'call' } =>
  entry.type === 'put' || entry.type === 'call';

export const blankWheel = (defaults: Defaults): WheelInputs => ({
  ticker: null,
  basisKind: 'paid',
  cycles: [],
  costBasis: null,
  underlyingPrice: null,
  dte: null,
  nextStrike: null,
  nextPremium: null,
  quote: null,
  contracts: defaults.defaultContracts,
  fees: defaults.defaultFees || null,
});
