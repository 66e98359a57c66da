import { given, ratio, ZERO, type Decimal } from '../numbers/decimal';

/** Unknown from the first blank that it depends on. */
export type Total = Decimal | null;

export const add = (total: Total, amount: Total): Total => total && amount && total.plus(amount);
export const subtract = (total: Total, amount: Total): Total => total && amount && total.minus(amount);

/** A campaign's running totals. */
export interface Books {
  shares: number;
  /** What the held shares cost, at the average price. */
  shareCost: Total;
  /** Paid for shares − received for shares − premiums + buybacks. */
  netCost: Total;
  premiumsKept: Total;
  dividends: Total;
  fees: Decimal;
  /** Shares that open puts would buy, and the cash that secures them. */
  putShares: number;
  putCash: Decimal;
  /** Shares under open puts that have no strike yet. */
  unpricedPutShares: number;
  callShares: number;
}

export const emptyBooks = (fees: Decimal): Books => ({
  shares: 0,
  shareCost: ZERO,
  netCost: ZERO,
  premiumsKept: ZERO,
  dividends: ZERO,
  fees,
  putShares: 0,
  putCash: ZERO,
  unpricedPutShares: 0,
  callShares: 0,
});

export const allInCost = ({ netCost, fees, dividends }: Books): Total =>
  subtract(add(netCost, fees), dividends);

/** Whatever has come in beyond the cost of the shares still held. */
export const netProfit = (books: Books): Total => subtract(books.shareCost, allInCost(books));

/** A cost spread over the shares held or, before there are any, over those that open puts would buy. */
export function perShare(cost: Total, { shares, putShares, putCash, unpricedPutShares }: Books): Total {
  if (shares > 0) return ratio(cost, shares);
  return unpricedPutShares > 0 ? null : given([cost], (known) => ratio(known.plus(putCash), putShares));
}

export type Stage = 'holding' | 'putOpen' | 'callOpen' | 'closed';

export function stageOf({ shares, putShares, unpricedPutShares, callShares }: Books): Stage {
  if (shares > 0) return 'holding';
  if (putShares + unpricedPutShares > 0) return 'putOpen';
  return callShares > 0 ? 'callOpen' : 'closed';
}
