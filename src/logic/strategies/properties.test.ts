import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { riskCurve } from '../payoff/curve';
import { intrinsic, trades } from '../testing/arbitraries';
import { plain, SEEDED } from '../testing/solving';

/** Leg by leg, as a broker's statement would have it. */
function profitBeforeFees({ strategy, inputs }, price) {
  const onShares = strategy.id === 'covered-call' ? price - inputs.underlyingPrice : 0;
  const onLegs = inputs.legs.map(
    (leg) => (leg.side === 'sell' ? 1 : -1) * (leg.premium - intrinsic(leg, price)),
  );
  return onLegs.reduce((total, each) => total + each, onShares) * 100 * inputs.contracts;
}

const forAnyTrade = (check) =>
  fc.assert(
    fc.property(trades, (solved) => check(solved, plain(solved.result))),
    SEEDED,
  );

test('profit before fees is zero at each breakeven', () => {
  forAnyTrade((solved, { breakevens }) => {
    for (const price of breakevens) expect(profitBeforeFees(solved, price)).toBeCloseTo(0, 6);
  });
});

test('profit changes sign only at a breakeven', () => {
  forAnyTrade((solved, { breakevens }) => {
    const prices = [0, ...solved.inputs.legs.map((leg) => leg.strike), 1000];
    const crossings = prices
      .slice(1)
      .map((high, at) => [prices[at], high])
      .filter(([low, high]) => profitBeforeFees(solved, low) * profitBeforeFees(solved, high) < -1e-3);
    for (const [low, high] of crossings) expect(breakevens.some((at) => at > low && at < high)).toBe(true);
  });
});

test('the curve is the profit after fees, reaches max profit and never passes max loss', () => {
  forAnyTrade((solved, { netProfit, maxLoss }) => {
    const { prices, profits } = riskCurve(solved.result.risk);
    const errors = prices.map(
      (price, at) => profits[at] - profitBeforeFees(solved, price) + solved.inputs.fees,
    );
    expect(Math.max(...errors.map(Math.abs))).toBeCloseTo(0, 6);
    expect(Math.max(...profits)).toBeCloseTo(netProfit, 6);
    if (maxLoss !== 'unlimited') expect(Math.min(...profits)).toBeGreaterThan(-maxLoss - 1e-6);
  });
});

test('max loss is what a price of zero or a very high one costs', () => {
  forAnyTrade((solved, { maxLoss }) => {
    const worst = Math.min(profitBeforeFees(solved, 0), profitBeforeFees(solved, 1000));
    const expected = expect.closeTo(solved.inputs.fees - worst, 6);
    const stillFalling = profitBeforeFees(solved, 2000) < profitBeforeFees(solved, 1000) - 1e-3;
    expect(maxLoss).toEqual(stillFalling ? 'unlimited' : expected);
  });
});
