import type { CalendarDate } from '../dates/calendarDate';
import type { Defaults } from '../forms/calculator';
import type { FeeUnit } from '../forms/fees';
import { COUNT, DAYS, POSITIVE_PRICE, PRICE, ROUND_AMOUNT, type FieldRule } from '../forms/fields';
import type { Limits } from '../forms/limits';
import type { OptionType } from '../payoff/position';
import type { DatedQuote } from '../quote';

/** Of one wheel. A longer campaign continues in linked wheels. */
export const MAX_CYCLES = 52;
/** Of a whole campaign: cycles, dividends, share trades and the rest together. */
export const MAX_ENTRIES = 2000;

/** 'put' and 'call' are sold options, the cycles. An 'event' is something that the ledger cannot model. */
export const ENTRY_TYPES = [
  'put',
  'call',
  'boughtPut',
  'boughtCall',
  'dividend',
  'purchase',
  'sale',
  'split',
  'cash',
  'event',
] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

/** For a bought option, 'boughtBack' is its sale and 'assigned' its exercise. */
export const OUTCOME_KINDS = ['open', 'expired', 'boughtBack', 'assigned'] as const;
export type OutcomeKind = (typeof OUTCOME_KINDS)[number];

/** What an import could not tell about an entry. The last four are the reasons of an 'event'. */
export const MARKS = [
  'heldBefore',
  'transferred',
  'openedBefore',
  'adjusted',
  'merger',
  'adjustedOption',
  'shortShares',
  'other',
] as const;
export type Mark = (typeof MARKS)[number];

/** How some of an option's contracts ended. `Figure` is a number in a record, and text in a form. */
export interface Outcome<Figure = number | null> {
  kind: OutcomeKind;
  /** When it closed. */
  date: CalendarDate | null;
  /** Without a date of its own, it closed on the option's expiry, and moves with that. */
  atExpiry: boolean;
  /**
   * Its place among the entries' keys, for when dates do not settle the order. Sell put 1, sell put 2, then
   * expire put 1: its mark is 3, so both puts were open at once. With 0 it closes before the next entry.
   */
  after: number;
  /** The mark was chosen, so it also holds on one day, where closings otherwise come before openings. */
  ordered: boolean;
  /** The key of the option that this buyback was rolled into, which takes its date. Otherwise 0. */
  rolledTo: number;
  /** Whether an assigned put's shares are those that the typed basis stands for. */
  lot: 'same' | 'more' | null;
  /** For a closing, as the broker counted them on that day: after 2 for 1, twice as many as were sold. */
  contracts: Figure;
  buyback: Figure;
  fees: Figure;
  feeUnit: FeeUnit;
}

export interface Entry<Figure = number | null> {
  /** Rises with each entry made, and stays with it when it moves. */
  key: number;
  type: EntryType;
  date: CalendarDate | null;
  fees: Figure;
  /** Per contract applies to options only. */
  feeUnit: FeeUnit;

  // An option.
  strike: Figure;
  premium: Figure;
  expiry: CalendarDate | null;
  contracts: Figure;
  /** What blank contracts follow: the wheel's count, the hundreds that no call covers, or the roll's buyback. */
  sizedBy: 'wheel' | 'shares' | 'roll';
  outcomes: Outcome<Figure>[];

  // A share trade, or a dividend by the share.
  price: Figure;
  shares: Figure;
  /** Other cash, negative when paid; or a dividend as a total, in place of its price and shares. */
  amount: Figure;

  // A split: 8 old shares to 1 new.
  splitFrom: Figure;
  splitTo: Figure;
  /** The underlying price that is from before this split, or 0. The split applies to it until another is typed. */
  priceBefore: number;

  /** The importer's id for it. Null for an entry made by hand. */
  source: string | null;
  mark: Mark | null;
}

export interface WheelInputs {
  ticker: string | null;
  /** As typed or looked up. Figures use `priceNow`, which follows splits. */
  underlyingPrice: number | null;
  quote: DatedQuote | null;
  costBasis: number | null;
  basisKind: 'paid' | 'broker';
  /** Every entry of the campaign, those of its linked wheels too. */
  cycles: Entry[];
  contracts: number | null;
  dte: number | null;
  fees: number | null;
  nextStrike: number | null;
  nextPremium: number | null;
  /** The importer's note of what it has taken in. */
  imported: string | null;
  /** Whether it counts in the totals over all wheels: false for a what-if, and null until that is said. */
  counted: boolean | null;
}

const SIGNED: FieldRule = { ...PRICE, min: -PRICE.max };
const SHARES: FieldRule = { kind: 'plain', min: 'positive', max: 1e9, places: 0 };

export const WHEEL_LIMITS: Limits<WheelInputs> = {
  underlyingPrice: POSITIVE_PRICE,
  costBasis: POSITIVE_PRICE,
  cycles: [
    {
      premium: PRICE,
      strike: ROUND_AMOUNT,
      contracts: COUNT,
      price: PRICE,
      shares: SHARES,
      amount: SIGNED,
      splitFrom: SHARES,
      splitTo: SHARES,
      fees: SIGNED,
      outcomes: [{ contracts: COUNT, buyback: PRICE, fees: SIGNED }],
    },
  ],
  contracts: COUNT,
  dte: DAYS,
  fees: SIGNED,
  nextStrike: ROUND_AMOUNT,
  nextPremium: PRICE,
};

type Typed = { type: EntryType };

export const isCycle = ({ type }: Typed): boolean => type === 'put' || type === 'call';
export const isBought = ({ type }: Typed): boolean => type === 'boughtPut' || type === 'boughtCall';
export const isOption = (entry: Typed): boolean => isCycle(entry) || isBought(entry);
export const optionTypeOf = ({ type }: Typed): OptionType =>
  type === 'put' || type === 'boughtPut' ? 'put' : 'call';

/** A cycle that is little more than its premium, as the quick form has them. */
export const isQuick = (entry: Typed & { outcomes: readonly unknown[] }): boolean =>
  isCycle(entry) && entry.outcomes.length === 0;

/** `blank` is an empty figure: null for a record, '' for a form. */
export const blankOutcome = <Figure>(kind: OutcomeKind, blank: Figure): Outcome<Figure> => ({
  kind,
  date: null,
  atExpiry: false,
  after: 0,
  ordered: false,
  rolledTo: 0,
  lot: null,
  contracts: blank,
  buyback: blank,
  fees: blank,
  feeUnit: 'total',
});

export const blankEntry = <Figure>(key: number, type: EntryType, blank: Figure): Entry<Figure> => ({
  key,
  type,
  date: null,
  fees: blank,
  feeUnit: 'total',
  strike: blank,
  premium: blank,
  expiry: null,
  contracts: blank,
  sizedBy: 'wheel',
  outcomes: [],
  price: blank,
  shares: blank,
  amount: blank,
  splitFrom: blank,
  splitTo: blank,
  priceBefore: 0,
  source: null,
  mark: null,
});

/** The default fees are for each option trade, so they are no part of a blank wheel. */
export const blankWheel = ({ defaultContracts }: Pick<Defaults, 'defaultContracts'>): WheelInputs => ({
  ticker: null,
  basisKind: 'paid',
  cycles: [],
  costBasis: null,
  underlyingPrice: null,
  dte: null,
  nextStrike: null,
  nextPremium: null,
  quote: null,
  contracts: defaultContracts,
  fees: null,
  imported: null,
  counted: null,
});
