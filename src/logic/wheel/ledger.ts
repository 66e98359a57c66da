import type { Problems } from '../forms/problem';
import { decimal, ratio, ZERO, type Decimal } from '../numbers/decimal';
import { SHARES_PER_CONTRACT } from '../numbers/yields';
import type { OpeningLot } from './basis';
import { add, emptyBooks, subtract, type Books, type Total } from './books';
import type { Step } from './standing';
import { closingsAfter, partPath, type Closing, type Row } from './timeline';

/** A change in the net cost of the campaign. `row` is null for the typed basis. */
export interface CostLine {
  kind: 'basis' | 'bought' | 'sold' | 'premium' | 'buyback';
  row: Row | null;
  shares: number;
  price: number | null;
  amount: Total;
}

/** Something that a row still needs. Unlike a problem, it hides only the figures that depend on it. */
export type Need = 'premium' | 'strike' | 'buyback' | 'price' | 'shares' | 'cover' | 'uncovers' | 'lot';

const times = (price: number | null, shares: number): Total =>
  price === null ? null : decimal(price).times(decimal(shares));

/** Plays a campaign's entries in the order in which they happened. */
export class Ledger {
  readonly books: Books;
  readonly lines: CostLine[] = [];
  readonly steps: Step[] = [];
  readonly needs = new Map<number, Need>();
  readonly problems: Problems = {};
  /** The options that closed after the last entry was made. */
  readonly lastClosings: Closing[];
  peakCapital: Total = ZERO;
  /** The most shares held at any time so far. */
  peakShares = 0;
  /** The average price of the shares held, or of the last ones that were. */
  pricePaid: Total = null;

  constructor(
    private readonly lot: OpeningLot,
    rows: readonly Row[],
    fees: Decimal,
  ) {
    this.books = emptyBooks(fees);
    for (const { row } of lot.questions) this.need(row, 'lot');
    if (lot.shares > 0)
      this.buy({ kind: 'basis', row: null, shares: lot.shares, price: null, amount: lot.cost });

    const closings = closingsAfter(rows);
    this.lastClosings = closings[rows.length - 1] ?? [];
    for (const row of rows) {
      this.enter(row);
      const entered = { ...this.books };
      for (const closing of closings[row.index] ?? []) this.close(closing);
      this.steps.push({ entered, after: { ...this.books } });
    }
  }

  private enter(row: Row) {
    const { type, price, shares, fees } = row.entry;
    this.charge(fees);
    if (row.sold > 0) return this.sellOption(row);
    if (price === null) this.need(row, 'price');
    if (type === 'dividend') return this.receiveDividend(row);
    if (type === 'sale') {
      this.sell(row, shares ?? this.books.shares, price, `cycles.${row.index}.shares`);
      if (this.books.callShares > this.books.shares) this.need(row, 'uncovers');
      return;
    }
    if (shares === null) this.need(row, 'shares');
    this.buy({
      kind: 'bought',
      row,
      shares: shares ?? 0,
      price,
      amount: shares === null ? null : times(price, shares),
    });
  }

  private sellOption(row: Row) {
    const { premium, type } = row.entry;
    const shares = row.sold * SHARES_PER_CONTRACT;
    if (premium === null) this.need(row, 'premium');
    if (row.entry.strike === null && row.parts.some(({ kind }) => kind === 'open' || kind === 'assigned')) {
      this.need(row, 'strike');
    }
    this.tradeOption('premium', row, shares, premium);
    this.changeOpen(row, shares);
    if (type === 'call' && this.books.callShares > this.books.shares) this.need(row, 'cover');
    // The cash that secured this put became the shares, which are counted already.
    if (row !== this.lot.unmarkedPut) this.notePeak();
  }

  private close(closing: Closing) {
    const { row, part } = closing;
    const { strike, type } = row.entry;
    const shares = part.contracts * SHARES_PER_CONTRACT;
    this.changeOpen(row, -shares);
    if (part.kind === 'expired') return;

    this.charge(part.fees);
    if (part.kind === 'boughtBack') {
      if (part.buyback === null) this.need(row, 'buyback');
      this.tradeOption('buyback', row, shares, part.buyback);
    } else if (strike !== null && type === 'put') {
      this.buy({ kind: 'bought', row, shares, price: strike, amount: times(strike, shares) });
    } else if (strike !== null) {
      this.sell(row, shares, strike, partPath(closing, 'contracts'));
    }
  }

  private tradeOption(kind: 'premium' | 'buyback', row: Row, shares: number, price: number | null) {
    const amount = times(price, kind === 'premium' ? -shares : shares);
    this.books.premiumsKept = subtract(this.books.premiumsKept, amount);
    this.record({ kind, row, shares, price, amount });
  }

  private changeOpen({ entry: { type, strike } }: Row, shares: number) {
    const { books } = this;
    if (type === 'call') books.callShares += shares;
    else if (strike === null) books.unpricedPutShares += shares;
    else {
      books.putShares += shares;
      books.putCash = books.putCash.plus(decimal(strike).times(shares));
    }
  }

  private buy(line: CostLine) {
    this.books.shares += line.shares;
    this.books.shareCost = add(this.books.shareCost, line.amount);
    this.pricePaid = ratio(this.books.shareCost, this.books.shares);
    this.peakShares = Math.max(this.peakShares, this.books.shares);
    this.record(line);
    this.notePeak();
  }

  private sell(row: Row, shares: number, price: number | null, path: string) {
    const { books } = this;
    const held = books.shares;
    if (shares > held || held === 0) {
      this.problems[path] = { code: 'tooFewShares', needed: shares, held };
      return;
    }
    books.shares -= shares;
    books.shareCost = books.shareCost && books.shareCost.times(books.shares).div(held);
    this.record({ kind: 'sold', row, shares, price, amount: times(price, -shares) });
  }

  /** A dividend can be paid after its shares have gone, so a typed count need only have been held once. */
  private receiveDividend({ entry, index }: Row) {
    const shares = entry.shares ?? this.books.shares;
    const path = `cycles.${index}.shares`;
    if (shares === 0) this.problems[path] = { code: 'dividendWithoutShares' };
    else if (shares > this.peakShares) {
      this.problems[path] = { code: 'tooFewShares', needed: shares, held: this.peakShares };
    }
    this.books.dividends = add(this.books.dividends, times(entry.price, shares));
  }

  private record(line: CostLine) {
    this.lines.push(line);
    this.books.netCost = add(this.books.netCost, line.amount);
  }

  private charge(fees: number | null) {
    if (fees) this.books.fees = this.books.fees.plus(decimal(fees));
  }

  private need(row: Row, need: Need) {
    if (!this.needs.has(row.index)) this.needs.set(row.index, need);
  }

  private notePeak() {
    const tiedUp = add(this.books.shareCost, this.books.putCash);
    if (!tiedUp || this.peakCapital?.lt(tiedUp)) this.peakCapital = tiedUp;
  }
}
