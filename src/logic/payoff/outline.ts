import { decimal, larger, type Decimal } from '../numbers/decimal';
import type { Position } from './position';

export type Limit = Decimal | 'unlimited';

interface Vertex {
  price: Decimal;
  profit: Decimal;
  /** Profit per unit of price from here to the next vertex. */
  slope: Decimal;
}

/** The expiry payoff in exact decimals: it is straight between a price of zero and each strike. */
export function payoffOutline({ options, shares, cash }: Position): Vertex[] {
  const puts = options.filter((option) => option.type === 'put');
  let last: Vertex = {
    price: decimal(0),
    profit: puts.reduce((total, put) => total.plus(decimal(put.strike).times(put.units)), cash),
    slope: puts.reduce((slope, put) => slope.minus(put.units), decimal(shares)),
  };
  const vertices = [last];
  for (const { strike, units } of [...options].sort((a, b) => a.strike - b.strike)) {
    const price = decimal(strike);
    if (!price.eq(last.price)) {
      last = {
        price,
        profit: last.profit.plus(price.minus(last.price).times(last.slope)),
        slope: last.slope,
      };
      vertices.push(last);
    }
    // Past its strike a call starts to count and a put stops, which turn the slope the same way.
    last.slope = last.slope.plus(units);
  }
  return vertices;
}

export function profitAt(outline: readonly Vertex[], price: number): Decimal {
  const from = outline.filter((vertex) => vertex.price.lte(price)).pop()!;
  return from.profit.plus(decimal(price).minus(from.price).times(from.slope));
}

/** The prices at which the payoff reaches zero. A flat stretch at zero gives only its ends. */
export function zeroCrossings(outline: readonly Vertex[]): Decimal[] {
  return outline.flatMap(({ price, profit, slope }, index) => {
    if (profit.isZero())
      return index > 0 && !(slope.isZero() && outline[index - 1]!.slope.isZero()) ? [price] : [];
    const next = outline[index + 1];
    const crosses = next ? profit.times(next.profit).lt(0) : profit.times(slope).lt(0);
    return crosses ? [price.minus(profit.div(slope))] : [];
  });
}

/** The best result, and the worst as a loss: negative when even the worst is a gain. */
export function payoffLimits(outline: readonly Vertex[]): { maxProfit: Limit; maxLoss: Limit } {
  const finalSlope = outline[outline.length - 1]!.slope;
  return {
    maxProfit: finalSlope.gt(0) ? 'unlimited' : outline.map(({ profit }) => profit).reduce(larger),
    maxLoss: finalSlope.lt(0) ? 'unlimited' : outline.map(({ profit }) => profit.negated()).reduce(larger),
  };
}
