import type { Rate } from '@contract/replies';

import type { CalendarDate } from '../dates/calendarDate';
import { startingTrade, type Defaults } from '../forms/calculator';
import type { FeeUnit } from '../forms/fees';
import { COUNT, DAYS, PRICE, RATE, ROUND_AMOUNT } from '../forms/fields';
import type { Limits } from '../forms/limits';
import { DEFAULT_INDEX, type INDEX_NAMES } from './indices';

export interface BoxInputs {
  index: (typeof INDEX_NAMES)[number];
  mode: 'credit' | 'debit' | 'inverse';
  premiumUnit: 'currency' | 'points';
  /** Inverse mode only: the other two modes are a side. */
  side: 'borrow' | 'lend';
  targetKind: 'rate' | 'spread';
  manualRefKind: 'overnight' | 'annual';
  /** The published fixing that a saved box was compared with. Null follows the latest. */
  reference: Rate | null;
  /** The expiry that the days were filled in from. Typing days clears it. */
  picked: CalendarDate | null;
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
}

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
  reference: null,
  picked: null,
  lowK: null,
  highK: null,
  dte: null,
  premium: null,
  targetRate: null,
  targetBps: null,
  amountWanted: null,
  manualRefRate: null,
  ...startingTrade(defaults),
});

/** Saving adds the reference, and the days to a picked expiry count down. */
export const boxWork = ({ reference, picked, dte, ...typed }: BoxInputs) => ({
  ...typed,
  term: picked ?? dte,
});
