import { given, ratio, ZERO } from '../numbers/decimal';
import { annualYield } from '../numbers/yields';
import type { Risk } from '../payoff/curve';
import { payoffLimits, payoffOutline, zeroCrossings } from '../payoff/outline';
import {
  add,
  allInCost,
  netCost,
  netProfit,
  perShare,
  stageOf,
  subtract,
  type Books,
  type Total,
} from './books';
import type { WheelInputs } from './inputs';
import { cashAtStrike, type Ledger } from './ledger';
import { asHeld, isInTheMoney, type OpenOption } from './openOptions';
import { planNextCall } from './plan';
import type { Row } from './rows';
import { spanOf } from './span';

export type WheelFigures = ReturnType<typeof wheelFigures>;

const NO_EXPOSURE = { maxProfit: null, maxLoss: null, risk: null, movesBreakeven: false };

function exposure(books: Books, open: readonly OpenOption[], currentPrice: number | null, breakeven: Total) {
  const options = asHeld(open);
  const cash = allInCost(books)?.negated();
  if (!options || !cash || stageOf(books) === 'closed') return NO_EXPOSURE;

  const position = { options, shares: books.shares, cash };
  const outline = payoffOutline(position);
  // Open options can move the shares' breakeven or put it out of reach, so the chart marks its own.
  const breakevens = zeroCrossings(outline).map((price) => price.toNumber());
  const kind = netCost(books)?.eq(cash.negated()) ? 'breakeven' : 'allIn';
  const averageCost = ratio(books.shareCost, books.shares)?.toNumber();
  const centre = currentPrice ?? options[0]?.strike ?? averageCost;
  const risk: Risk | null = centre ? { position, centre, currentPrice, breakevens, kind } : null;
  return {
    ...payoffLimits(outline),
    risk,
    /** Whether an open option would be assigned at the held shares' breakeven. */
    movesBreakeven:
      books.shares > 0 &&
      breakeven !== null &&
      open.some((option) => isInTheMoney(option, breakeven.toNumber())),
  };
}

/** What the bought options are in the money by, less what the sold ones are. */
const inTheMoney = (open: readonly OpenOption[], price: number | null): Total =>
  open.reduce<Total>((total, option) => {
    const { row, part, shares, bought } = option;
    if (price === null || row.entry.strike === null) return null;
    if (!isInTheMoney(option, price)) return total;
    const by = given([price], (now) => now.times(shares).minus(cashAtStrike(row.entry.strike!, part)).abs());
    return bought ? add(total, by) : subtract(total, by);
  }, ZERO);

export function wheelFigures(
  inputs: WheelInputs,
  price: number | null,
  ledger: Ledger,
  rows: readonly Row[],
  open: readonly OpenOption[],
) {
  const { books, account } = ledger;
  // Puts without a strike tie up cash too, but an unknown amount.
  const capital = account.peakCapital?.isZero() ? null : account.peakCapital;
  const [net, allIn] = [netCost(books), allInCost(books)];
  const breakeven = perShare(net, books);
  const profit = netProfit(books);
  const span = spanOf(rows);
  const days = inputs.dte ?? span.days;
  const held = books.shares > 0;
  const unrealized = held
    ? given([price, books.shareCost], (now, cost) => now.times(books.shares).minus(cost))
    : null;
  const optionsInTheMoney = inTheMoney(open, price);
  const total = add(add(profit, held ? unrealized : ZERO), optionsInTheMoney);
  const openCash = open.reduce<Total>((sum, { cash }) => add(sum, cash), ZERO);
  const distance = given([price, breakeven], (now, even) => now.minus(even));

  return {
    books,
    stage: stageOf(books),
    everHeldShares: account.peakShares > 0,
    netCost: net,
    breakeven,
    allInCost: allIn,
    allInBreakeven: perShare(allIn, books),
    pricePaid: account.pricePaid,
    /** With the open options taken as expiring worthless, and before the held shares' gain or loss. */
    netProfit: profit,
    /** What the open options have brought in. The rest of the net profit is realized. */
    openCash,
    realized: subtract(profit, openCash),
    unrealized,
    optionsInTheMoney,
    /** Where the whole campaign stands. It takes a price, unless the wheel is closed. */
    total,
    totalReturn: ratio(total, capital),
    capital,
    days,
    datedDays: span.days,
    missingDate: inputs.dte === null ? span.missing : null,
    periodReturn: ratio(profit, capital),
    annualized: annualYield(profit, capital, days),
    distance,
    distanceShare: ratio(distance, price),
    ...exposure(books, open, price, breakeven),
    plan: planNextCall(inputs, price, ledger, open),
  };
}
