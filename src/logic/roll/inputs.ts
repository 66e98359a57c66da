import type { CalendarDate } from '../dates/calendarDate';
import type { Defaults } from '../forms/calculator';
import type { FeeUnit } from '../forms/fees';
import { COUNT, DAYS, MAX_DAYS, POSITIVE_PRICE, PRICE, ROUND_AMOUNT } from '../forms/fields';
import type { Limits } from '../forms/limits';
import type { OptionType } from '../payoff/position';
import type { DatedQuote } from '../quote';

/** Where in which wheel an option is. The wheel may have changed or gone by the time that this is used. */
export interface WheelLink {
  draftId: string;
  recordId: string | null;
  entryKey: number;
}

export interface RollInputs {
  ticker: string | null;
  underlyingPrice: number | null;
  quote: DatedQuote | null;
  /** It changes no figure until there is a strike. */
  type: OptionType;
  origStrike: number | null;
  origPremium: number | null;
  origDaysTotal: number | null;
  origDaysHeld: number | null;
  buyback: number | null;
  contracts: number | null;
  newStrike: number | null;
  newPremium: number | null;
  newDte: number | null;
  /** The date that `newDte` was filled in from. */
  newExpiry: CalendarDate | null;
  /** Blank for as many as are bought back. */
  newContracts: number | null;
  margin: number | null;
  fees: number | null;
  feeUnit: FeeUnit;
  /** The wheel that the option came from, until the roll is recorded there. */
  wheel: (WheelLink & { ticker: string | null }) | null;
}

export const ROLL_LIMITS: Limits<RollInputs> = {
  underlyingPrice: POSITIVE_PRICE,
  origStrike: ROUND_AMOUNT,
  origPremium: PRICE,
  origDaysTotal: DAYS,
  origDaysHeld: { ...COUNT, min: 0, max: MAX_DAYS },
  buyback: PRICE,
  contracts: COUNT,
  newStrike: ROUND_AMOUNT,
  newPremium: PRICE,
  newDte: DAYS,
  newContracts: COUNT,
  margin: ROUND_AMOUNT,
  fees: PRICE,
};

/** The default fees are offered and not filled in, since they can turn the verdict. */
export const blankRoll = ({ defaultContracts }: Defaults): RollInputs => ({
  ticker: null,
  underlyingPrice: null,
  quote: null,
  type: 'put',
  origStrike: null,
  origPremium: null,
  origDaysTotal: null,
  origDaysHeld: null,
  buyback: null,
  contracts: defaultContracts,
  newStrike: null,
  newPremium: null,
  newDte: null,
  newExpiry: null,
  newContracts: null,
  margin: null,
  fees: null,
  feeUnit: 'total',
  wheel: null,
});

/** A strike that is blank is taken to be the other. */
export const strikesOf = ({ origStrike, newStrike }: RollInputs) => ({
  origStrike: origStrike ?? newStrike,
  newStrike: newStrike ?? origStrike,
});

export const daysLeftOf = ({ origDaysTotal, origDaysHeld }: RollInputs): number | null =>
  origDaysTotal === null || origDaysHeld === null ? null : origDaysTotal - origDaysHeld;
