import type { Rate } from '@contract/replies';

import type { CalendarDate } from '../dates/calendarDate';
import { startingTrade, type Defaults } from '../forms/calculator';
import type { FeeUnit } from '../forms/fees';
import { COUNT, DAYS, PRICE, RATE, ROUND_AMOUNT, type FieldRule } from '../forms/fields';
import type { Limits } from '../forms/limits';
import { DEFAULT_INDEX, type IndexName } from './indices';

/** The day of a price, with the fixing that was the latest then. */
export interface Priced {
  date: CalendarDate;
  fixing: Rate | null;
}

/** What saving fixes, and the box that it was fixed for. */
export interface Saved extends Priced {
  contract: string;
  premium: number | null;
  /** Saved by format 1, whose target was a rate before fees and over the days to expiry. */
  plainTarget: boolean;
}

export type Strikes = [low: number, high: number];

/** Another expiry's price for the same box. */
export interface BoxQuote {
  expiry: CalendarDate;
  points: number | null;
  priced: Priced | null;
  /** Those that it was typed for. One typed before there were any takes the form's. */
  strikes: Strikes | null;
}

export interface BoxInputs {
  index: IndexName;
  mode: 'credit' | 'debit' | 'inverse';
  premiumUnit: 'currency' | 'points';
  /** Inverse mode only: the other two modes are a side. */
  side: 'borrow' | 'lend';
  targetKind: 'rate' | 'spread';
  manualRefKind: 'overnight' | 'annual';
  /** Which of the two was typed last, and so sizes the order when both are given. */
  sizeBy: 'amount' | 'contracts';
  /** The user's own. Without it a box is dated by its price. */
  tradeDate: CalendarDate | null;
  /** The term is either this or `dte`. */
  expiry: CalendarDate | null;
  priced: Priced | null;
  saved: Saved | null;
  lowK: number | null;
  highK: number | null;
  dte: number | null;
  premium: number | null;
  targetRate: number | null;
  targetBps: number | null;
  contracts: number | null;
  fees: number | null;
  feeUnit: FeeUnit;
  amountWanted: number | null;
  manualRefRate: number | null;
  /** A Treasury's or a Bund's, as it is quoted. */
  bondYield: number | null;
  quotes: BoxQuote[];
  /** In points, and the day that it was typed. */
  closePrice: number | null;
  closeDate: CalendarDate | null;
}

export const MAX_QUOTES = 6;

export const MARGIN_RATE: FieldRule = { ...RATE, min: 'any' };

export const BOX_LIMITS: Limits<BoxInputs> = {
  lowK: ROUND_AMOUNT,
  highK: ROUND_AMOUNT,
  dte: DAYS,
  premium: PRICE,
  targetRate: RATE,
  targetBps: { kind: 'plain', min: -2500, max: 2500, places: 0 },
  contracts: COUNT,
  fees: PRICE,
  amountWanted: ROUND_AMOUNT,
  manualRefRate: RATE,
  bondYield: RATE,
  quotes: [{ points: PRICE }],
  closePrice: PRICE,
};

export type Side = BoxInputs['side'];

export const sideOf = ({ mode, side }: Pick<BoxInputs, 'mode' | 'side'>): Side =>
  mode === 'inverse' ? side : mode === 'credit' ? 'borrow' : 'lend';

export const blankBox = (defaults: Defaults): BoxInputs => ({
  index: DEFAULT_INDEX,
  mode: 'credit',
  premiumUnit: 'currency',
  side: 'borrow',
  targetKind: 'rate',
  manualRefKind: 'overnight',
  sizeBy: 'amount',
  tradeDate: null,
  expiry: null,
  priced: null,
  saved: null,
  lowK: null,
  highK: null,
  dte: null,
  premium: null,
  targetRate: null,
  targetBps: null,
  amountWanted: null,
  manualRefRate: null,
  bondYield: null,
  quotes: [],
  closePrice: null,
  closeDate: null,
  ...startingTrade(defaults),
});
