import { totalFees } from '../forms/fees';
import type { Problems } from '../forms/problem';
import { decimal, ZERO, type Decimal } from '../numbers/decimal';
import { SHARES_PER_CONTRACT } from '../numbers/yields';
import { Account } from './account';
import type { OpeningLot } from './basis';
import { add, freeContracts, subtract, type Total } from './books';
import { count, sharesOf } from './counts';
import type { Action, WheelEvent } from './events';
import { isBought, isOption, optionTypeOf, type Outcome } from './inputs';
import { inClosingOrder } from './order';
import { partPath, type Closing, type Part, type Row } from './rows';
import { roundShares } from './splits';

/** Something that a row still needs. Unlike a problem, it hides only the figures that depend on it. */
export type Need =
  | 'premium'
  | 'strike'
  | 'buyback'
  | 'price'
  | 'shares'
  | 'amount'
  | 'ratio'
  | 'cover'
  | 'uncovers'
  | 'lot'
  | 'unmodelled';

type Details = Partial<Pick<WheelEvent, 'quantity' | 'price' | 'amount' | 'fees' | 'shareGain'>>;

const times = (price: number | null, shares: number): Total =>
  price === null ? null : decimal(price).times(shares);

const optionFees = (trade: Pick<Outcome, 'fees' | 'feeUnit'>, contracts: number): Decimal =>
  trade.fees ? totalFees(trade, contracts) : ZERO;

/** What a part's shares cost at its strike. No split changes that. */
export function cashAtStrike(strike: number, { contracts, terms }: Part): Decimal {
  const cash = decimal(strike).times(contracts * SHARES_PER_CONTRACT);
  return terms.multiple === 1 ? cash : cash.div(terms.multiple);
}

/** Plays a campaign's rows, and the closings between them, in the order in which they happened. */
export class Ledger {
  readonly account = new Account();
  readonly books = this.account.books;
  readonly events: WheelEvent[] = [];
  /** By the entry's index. */
  readonly needs = new Map<number, Need>();
  readonly problems: Problems = {};
  /** Once it is not known how many shares are held, none can be too few. */
  private sharesKnown = true;

  /** `usual` is the wheel's own count of contracts, and `otherFees` its own fees. */
  constructor(
    rows: readonly Row[],
    private readonly lot: OpeningLot,
    usual: number,
    otherFees: number | null,
  ) {
    for (const { row } of lot.questions) this.need(row, 'lot');
    if (lot.shares > 0) {
      this.account.buy(lot.shares, lot.cost);
      const price = lot.cost?.div(lot.shares).toNumber();
      this.note('basis', null, null, { quantity: lot.shares, price, amount: subtract(ZERO, lot.cost) });
    }
    if (otherFees) this.note('otherFees', null, null, { fees: decimal(otherFees) });

    const due: Closing[][] = [];
    rows.forEach((row, at) => {
      if (isOption(row.entry)) this.open(row, usual);
      else this.enter(row);
      for (const part of row.parts)
        if (part.contracts > 0 && part.kind !== 'open') (due[part.lastRow] ??= []).push({ row, part });
      for (const closing of inClosingOrder(due[at] ?? [])) this.close(closing);
    });
  }

  private open(row: Row, usual: number) {
    const { entry } = row;
    const { books } = this;
    count(row, usual, freeContracts(books));
    const shares = row.contracts * SHARES_PER_CONTRACT;
    if (entry.premium === null) this.need(row, 'premium');
    const usesStrike = ({ kind, contracts }: Part) =>
      contracts > 0 && (kind === 'open' || kind === 'assigned');
    if (entry.strike === null && row.parts.some(usesStrike)) this.need(row, 'strike');

    this.account.changeOpen(entry, shares, () => times(entry.strike, shares)!);
    if (entry.type === 'call' && this.uncovered()) this.need(row, 'cover');
    // The cash that secured the put in a broker's basis became the shares, which are counted already.
    if (entry.type === 'put' && row !== this.lot.unmarkedPut) this.account.notePeak();
    const fees = optionFees(entry, row.contracts);
    this.trade(isBought(entry) ? 'boughtToOpen' : 'soldToOpen', row, null, entry.premium, fees);
  }

  private close(closing: Closing) {
    const { row, part } = closing;
    const { entry } = row;
    const { buyback } = part.outcome;
    const shares = sharesOf(part);
    const fees = optionFees(part.outcome, part.contracts);
    const details = { quantity: part.contracts, fees };
    this.account.changeOpen(entry, -shares, () => cashAtStrike(entry.strike!, part));

    if (part.kind === 'expired') return this.note('expired', row, part, details);
    if (part.kind === 'boughtBack') {
      if (buyback === null) this.need(row, 'buyback');
      return this.trade(isBought(entry) ? 'soldToClose' : 'boughtToClose', row, part, buyback, fees);
    }
    const action = isBought(entry) ? 'exercised' : 'assigned';
    if (entry.strike === null) return this.note(action, row, part, details);
    const cash = cashAtStrike(entry.strike, part);
    const buys = (optionTypeOf(entry) === 'put') !== isBought(entry);
    const moved = buys ? this.buy(shares, cash) : this.sell(shares, cash, partPath(closing, 'contracts'));
    this.note(action, row, part, { ...details, ...moved, price: cash.div(shares).toNumber() });
  }

  private trade(action: Action, row: Row, part: Part | null, price: number | null, fees: Decimal) {
    const { books } = this;
    const quantity = (part ?? row).contracts;
    const sells = action === 'soldToOpen' || action === 'soldToClose';
    const amount = times(price, (sells ? quantity : -quantity) * SHARES_PER_CONTRACT);
    if (isBought(row.entry)) books.boughtOptionsCost = subtract(books.boughtOptionsCost, amount);
    else books.premiumsKept = add(books.premiumsKept, amount);
    this.note(action, row, part, { quantity, price, amount, fees });
  }

  /** An entry that is no option. */
  private enter(row: Row) {
    const action = row.entry.type as Action & ('dividend' | 'purchase' | 'sale' | 'split' | 'cash' | 'event');
    this.note(action, row, null, { ...this[action](row), fees: decimal(row.entry.fees ?? 0) });
  }

  private purchase(row: Row): Details {
    const { price, shares } = row.entry;
    if (price === null) this.need(row, 'price');
    if (shares === null) {
      this.need(row, 'shares');
      this.sharesKnown = false;
    }
    return {
      quantity: shares,
      price,
      ...this.buy(shares ?? 0, shares === null ? null : times(price, shares)),
    };
  }

  private sale(row: Row): Details {
    const { price } = row.entry;
    const quantity = row.entry.shares ?? this.books.shares;
    if (price === null) this.need(row, 'price');
    const sold = this.sell(quantity, times(price, quantity), `cycles.${row.index}.shares`);
    if (this.uncovered()) this.need(row, 'uncovers');
    return { quantity, price, ...sold };
  }

  /** A dividend can be paid after its shares have gone, so they need only have been held once. */
  private dividend(row: Row): Details {
    const { price, shares, amount: total } = row.entry;
    const { books, account } = this;
    const quantity = shares ?? account.lastHeld.shares;
    const amount = total === null ? times(price, quantity) : decimal(total);
    books.dividends = add(books.dividends, amount);
    if (total !== null) return { amount };

    const path = `cycles.${row.index}.shares`;
    if (price === null) this.need(row, 'price');
    if (this.sharesKnown && quantity === 0) this.problems[path] = { code: 'dividendWithoutShares' };
    else if (this.sharesKnown && quantity > account.peakShares)
      this.problems[path] = { code: 'tooFewShares', needed: quantity, held: account.peakShares };
    return { quantity, price, amount };
  }

  private cash(row: Row): Details {
    const amount = times(row.entry.amount, 1);
    if (!amount) this.need(row, 'amount');
    this.books.otherCash = add(this.books.otherCash, amount);
    return { amount };
  }

  private split(row: Row): Details {
    const { splitFrom, splitTo } = row.entry;
    const before = this.books.shares;
    if (splitFrom && splitTo) this.account.split(splitFrom, splitTo);
    else this.need(row, 'ratio');
    return { quantity: roundShares(this.books.shares - before) };
  }

  private event(row: Row): Details {
    this.need(row, 'unmodelled');
    this.books.shareCost = null;
    this.sharesKnown = false;
    return {};
  }

  private buy(shares: number, cost: Total): Details {
    this.account.buy(shares, cost);
    return { amount: subtract(ZERO, cost) };
  }

  private sell(shares: number, proceeds: Total, path: string): Details {
    const held = this.books.shares;
    if (this.sharesKnown && (held === 0 || roundShares(shares - held) > 0))
      this.problems[path] = { code: 'tooFewShares', needed: shares, held };
    return { amount: proceeds, shareGain: this.account.sell(shares, proceeds) };
  }

  private uncovered(): boolean {
    const { callShares, shares, boughtCallShares } = this.books;
    return this.sharesKnown && roundShares(callShares - shares - boughtCallShares) > 0;
  }

  private note(action: Action, row: Row | null, part: Part | null, details: Details) {
    const { quantity = null, price = null, amount = ZERO, fees = ZERO, shareGain = ZERO } = details;
    if (!fees.isZero()) this.books.fees = this.books.fees.plus(fees);
    const date = (part ?? row)?.date ?? null;
    this.events.push({
      action,
      row,
      part,
      date,
      quantity,
      price,
      amount,
      fees,
      shareGain,
      books: { ...this.books },
    });
  }

  private need(row: Row, need: Need) {
    if (!this.needs.has(row.index)) this.needs.set(row.index, need);
  }
}
