import { given, ratio, ZERO, type Decimal } from '../numbers/decimal';
import { SHARES_PER_CONTRACT } from '../numbers/yields';
import { roundShares } from './splits';

/** Unknown from the first blank that it depends on. */
export type Total = Decimal | null;

export const add = (total: Total, amount: Total): Total => total && amount && total.plus(amount);
export const subtract = (total: Total, amount: Total): Total => total && amount && total.minus(amount);

/** A campaign's running totals. */
export interface Books {
  shares: number;
  /** What the held shares cost, at the average price. */
  shareCost: Total;
  /** On the shares sold, at their average cost. */
  shareGains: Total;
  /** Premiums less buybacks. */
  premiumsKept: Total;
  /** Paid for bought options, less what their sales brought in. */
  boughtOptionsCost: Total;
  dividends: Total;
  otherCash: Total;
  fees: Decimal;
  /** Shares that open puts would buy, and the cash that secures them. */
  putShares: number;
  putCash: Decimal;
  /** Shares under open puts that have no strike yet. */
  unpricedPutShares: number;
  callShares: number;
  boughtPutShares: number;
  boughtCallShares: number;
  /** Shares now for each one at the start, by the splits so far. */
  splitRatio: number;
}

export const emptyBooks = (): Books => ({
  shares: 0,
  shareCost: ZERO,
  shareGains: ZERO,
  premiumsKept: ZERO,
  boughtOptionsCost: ZERO,
  dividends: ZERO,
  otherCash: ZERO,
  fees: ZERO,
  putShares: 0,
  putCash: ZERO,
  unpricedPutShares: 0,
  callShares: 0,
  boughtPutShares: 0,
  boughtCallShares: 0,
  splitRatio: 1,
});

/** Paid for shares − received for shares − premiums + buybacks + the cost of bought options. */
export const netCost = ({ shareCost, shareGains, premiumsKept, boughtOptionsCost }: Books): Total =>
  add(subtract(subtract(shareCost, shareGains), premiumsKept), boughtOptionsCost);

export const allInCost = (books: Books): Total =>
  subtract(subtract(add(netCost(books), books.fees), books.dividends), books.otherCash);

/** Whatever has come in beyond the cost of the shares still held. */
export const netProfit = (books: Books): Total => subtract(books.shareCost, allInCost(books));

/** 'optionOpen' has no shares and no sold put, but a call or a bought option. */
export const STAGES = ['holding', 'putOpen', 'optionOpen', 'closed'] as const;
export type Stage = (typeof STAGES)[number];

export function stageOf(books: Books): Stage {
  if (books.shares > 0) return 'holding';
  if (books.putShares + books.unpricedPutShares > 0) return 'putOpen';
  return books.callShares + books.boughtPutShares + books.boughtCallShares > 0 ? 'optionOpen' : 'closed';
}

/** A breakeven is a cost a share, so it takes shares: held, or promised by an open put. */
export const hasBreakeven = (stage: Stage): boolean => stage === 'holding' || stage === 'putOpen';

/** A cost spread over the shares held or, before there are any, over those that open puts would buy. */
export function perShare(cost: Total, { shares, putShares, putCash, unpricedPutShares }: Books): Total {
  if (shares > 0) return ratio(cost, shares);
  return unpricedPutShares > 0 ? null : given([cost], (known) => ratio(known.plus(putCash), putShares));
}

/** Null where there is none, or it is not known. */
export const breakevenOf = (books: Books): Total => perShare(netCost(books), books);

/** The full hundreds of shares that no open call covers. */
export const freeContracts = ({ shares, callShares }: Books): number =>
  Math.max(0, Math.floor(roundShares(shares - callShares) / SHARES_PER_CONTRACT));
