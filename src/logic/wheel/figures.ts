import { given, ratio } from '../numbers/decimal';
import { annualYield, SHARES_PER_CONTRACT } from '../numbers/yields';
import type { Risk } from '../payoff/curve';
import { payoffLimits, payoffOutline, profitAt, zeroCrossings } from '../payoff/outline';
import type { HeldOption } from '../payoff/position';
import { add, subtract, allInCost, netProfit, perShare, stageOf, type Books, type Total } from './books';
import { isCycle, type WheelInputs } from './inputs';
import type { Ledger } from './ledger';
import { planNextCall } from './plan';
import { spanOf } from './span';
import type { Row } from './timeline';

export type WheelFigures = ReturnType<typeof wheelFigures>;

/** Null while an open option has no strike. */
function openOptions(rows: readonly Row[]): HeldOption[] | null {
  const options: HeldOption[] = [];
  for (const { entry, parts } of rows) {
    for (const part of parts) {
      if (part.kind !== 'open' || !isCycle(entry)) continue;
      if (entry.strike === null) return null;
      options.push({ type: entry.type, strike: entry.strike, units: -part.contracts * SHARES_PER_CONTRACT });
    }
  }
  return options;
}

const anyInTheMoney = (options: readonly HeldOption[], price: number) =>
  options.some(({ type, strike }) => (type === 'call' ? price > strike : price < strike));

const NO_EXPOSURE = { maxProfit: null, maxLoss: null, risk: null, atExpiry: null, movesBreakeven: false };

function exposure(books: Books, rows: readonly Row[], currentPrice: number | null, breakeven: Total) {
  const options = openOptions(rows);
  const cash = allInCost(books)?.negated();
  if (!options || !cash || stageOf(books) === 'closed') return NO_EXPOSURE;

  const position = { options, shares: books.shares, cash };
  const outline = payoffOutline(position);
  // Open options can move the shares' breakeven or put it out of reach, so the chart marks its own.
  const breakevens = zeroCrossings(outline).map((price) => price.toNumber());
  const kind = books.netCost?.eq(cash.negated()) ? 'breakeven' : 'allIn';
  const averageCost = ratio(books.shareCost, books.shares)?.toNumber();
  const centre = currentPrice ?? options[0]?.strike ?? averageCost;
  const risk: Risk | null = centre ? { position, centre, currentPrice, breakevens, kind } : null;
  return {
    ...payoffLimits(outline),
    risk,
    /** The campaign's result at the current price, where an open option would be assigned there. */
    atExpiry:
      currentPrice !== null && anyInTheMoney(options, currentPrice) ? profitAt(outline, currentPrice) : null,
    /** Whether an open option would be assigned at the held shares' breakeven. */
    movesBreakeven: books.shares > 0 && breakeven !== null && anyInTheMoney(options, breakeven.toNumber()),
  };
}

export function wheelFigures(inputs: WheelInputs, ledger: Ledger, rows: readonly Row[]) {
  const { books, peakCapital } = ledger;
  // Puts without a strike tie up cash too, but an unknown amount.
  const capital = peakCapital?.isZero() ? null : peakCapital;
  const price = inputs.underlyingPrice;
  const breakeven = perShare(books.netCost, books);
  const profit = netProfit(books);
  const span = spanOf(rows, ledger.lastClosings);
  const days = inputs.dte ?? span.days;
  const unrealized =
    books.shares > 0
      ? given([price, books.shareCost], (now, cost) => now.times(books.shares).minus(cost))
      : null;
  const distance = given([price, breakeven], (now, even) => now.minus(even));

  return {
    books,
    lines: ledger.lines,
    stage: stageOf(books),
    everHeldShares: ledger.peakShares > 0,
    breakeven,
    allInCost: allInCost(books),
    allInBreakeven: perShare(allInCost(books), books),
    pricePaid: ledger.pricePaid,
    shareGains: subtract(books.shareCost, add(books.netCost, books.premiumsKept)),
    netProfit: profit,
    capital,
    days,
    datedDays: span.days,
    missingDate: inputs.dte === null ? span.missing : null,
    periodReturn: ratio(profit, capital),
    annualized: annualYield(profit, capital, days),
    unrealized,
    totalProfit: given([profit, unrealized], (kept, open) => kept.plus(open)),
    distance,
    distanceShare: ratio(distance, price),
    ...exposure(books, rows, price, breakeven),
    plan: planNextCall(inputs, books, rows),
    steps: ledger.steps,
  };
}
