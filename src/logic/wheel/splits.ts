import { decimal } from '../numbers/decimal';
import { quoteBehind } from '../quote';
import type { Entry, WheelInputs } from './inputs';

/** What splits have made of an option. */
export interface Terms {
  /** Shares now for each share then. */
  ratio: number;
  /** Contracts now for each one then. Only a split into whole shares, such as 3 for 1, makes more of them. */
  multiple: number;
}

export const UNSPLIT: Terms = { ratio: 1, multiple: 1 };

/** New shares for each old one. Null unless the entry is a split with both of its counts. */
export const splitRatio = ({ type, splitFrom, splitTo }: Entry): number | null =>
  type === 'split' && splitFrom && splitTo ? decimal(splitTo).div(splitFrom).toNumber() : null;

export const afterSplit = ({ ratio, multiple }: Terms, by: number): Terms => ({
  ratio: ratio * by,
  multiple: Number.isInteger(by) ? multiple * by : multiple,
});

const DUST = 1e-7;

/** Shares are kept to 8 decimals, so that fractions add up, and what a split's rounding leaves is none. */
export const roundShares = (shares: number): number =>
  Number.isInteger(shares) ? shares + 0 : Math.abs(shares) < DUST ? 0 : Number(shares.toFixed(8));

/** A looked-up price and a dated split need nobody to say which came first. */
export const datesSettlePrice = (split: Entry, inputs: WheelInputs): boolean =>
  split.date !== null && quoteBehind(inputs) !== null;

export const pricePrecedes = (split: Entry, inputs: WheelInputs): boolean =>
  datesSettlePrice(split, inputs)
    ? inputs.quote!.asOf < split.date!
    : split.priceBefore === inputs.underlyingPrice;

/** The underlying price, for a share as it is after the splits that came since. */
export function priceNow(inputs: WheelInputs): number | null {
  let price = inputs.underlyingPrice;
  for (const entry of inputs.cycles) {
    if (price !== null && splitRatio(entry) && pricePrecedes(entry, inputs))
      price = decimal(price).times(entry.splitFrom!).div(entry.splitTo!).toNumber();
  }
  return price;
}
