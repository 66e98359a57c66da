import { decimal, ratio, ZERO, type Decimal } from '../numbers/decimal';
import { add, emptyBooks, subtract, type Books, type Total } from './books';
import type { Entry } from './inputs';
import { roundShares } from './splits';

const SHARE_COUNTS = [
  'shares',
  'putShares',
  'unpricedPutShares',
  'callShares',
  'boughtPutShares',
  'boughtCallShares',
] as const;

function openCount({ type, strike }: Entry): (typeof SHARE_COUNTS)[number] {
  if (type === 'put') return strike === null ? 'unpricedPutShares' : 'putShares';
  return type === 'call' ? 'callShares' : type === 'boughtPut' ? 'boughtPutShares' : 'boughtCallShares';
}

/** The shares and open options of a campaign, and the most that they have tied up. */
export class Account {
  peakCapital: Total = ZERO;
  /** The most shares held at any time so far. */
  peakShares = 0;
  /** The shares held or, once they have gone, the last ones that were. */
  lastHeld: { shares: number; cost: Total } = { shares: 0, cost: null };

  constructor(readonly books: Books = emptyBooks()) {}

  get pricePaid(): Total {
    return ratio(this.lastHeld.cost, this.lastHeld.shares);
  }

  buy(shares: number, cost: Total) {
    const { books } = this;
    books.shares = roundShares(books.shares + shares);
    books.shareCost = add(books.shareCost, cost);
    this.peakShares = Math.max(this.peakShares, books.shares);
    this.noteHeld();
    this.notePeak();
  }

  /** Answers with the gain. */
  sell(shares: number, proceeds: Total): Total {
    const { books } = this;
    const { shares: held, shareCost: costBefore } = books;
    books.shares = Math.max(0, roundShares(held - shares));
    books.shareCost = costBefore && held > 0 ? costBefore.times(books.shares).div(held) : costBefore;
    const gain = subtract(proceeds, subtract(costBefore, books.shareCost));
    books.shareGains = add(books.shareGains, gain);
    this.noteHeld();
    return gain;
  }

  /** Opens an option on some shares or, with negative ones, closes it. `atStrike` is what they cost there. */
  changeOpen(entry: Entry, shares: number, atStrike: () => Decimal) {
    const { books } = this;
    const name = openCount(entry);
    books[name] = roundShares(books[name] + shares);
    if (name !== 'putShares') return;
    const cash = shares > 0 ? books.putCash.plus(atStrike()) : books.putCash.minus(atStrike());
    books.putCash = books.putShares === 0 ? ZERO : cash;
  }

  split(from: number, to: number) {
    const scaled = (shares: number) => roundShares(decimal(shares).times(to).div(from).toNumber());
    for (const name of SHARE_COUNTS) this.books[name] = scaled(this.books[name]);
    this.books.splitRatio *= to / from;
    this.peakShares = Math.max(this.peakShares, scaled(this.peakShares));
    this.lastHeld = { ...this.lastHeld, shares: scaled(this.lastHeld.shares) };
  }

  notePeak() {
    const tiedUp = add(this.books.shareCost, this.books.putCash);
    if (!tiedUp || this.peakCapital?.lt(tiedUp)) this.peakCapital = tiedUp;
  }

  private noteHeld() {
    const { shares, shareCost } = this.books;
    if (shares > 0) this.lastHeld = { shares, cost: shareCost };
  }
}
