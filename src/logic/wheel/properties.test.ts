import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { riskCurve } from '../payoff/curve';
import { campaigns, cents, intrinsic, whole } from '../testing/arbitraries';
import { entry, wheel } from '../testing/campaigns';
import { plain, SEEDED } from '../testing/solving';

const figuresOf = (entries, inputs) => wheel(entries, inputs).result.figures;
const withShares = campaigns.filter(({ account }) => account.shares > 0);

test('selling all shares at the all-in breakeven makes the cash zero', () => {
  fc.assert(
    fc.property(withShares, ({ entries, account: { shares, cash, extras } }) => {
      const { books, breakeven, allInBreakeven } = figuresOf(entries);
      // A quotient has 20 decimals, so this is zero to a billionth of a cent and far beyond.
      const left = (price, held) =>
        price
          .times(100 * shares)
          .plus(held)
          .abs()
          .toFixed(12);
      expect(books.shares).toBe(shares);
      expect([left(allInBreakeven, cash), left(breakeven, cash - extras)]).toEqual(
        Array(2).fill('0.000000000000'),
      );
    }),
    SEEDED,
  );
});

test('the total is the cash and the shares’ worth, less what open options are in the money by', () => {
  fc.assert(
    fc.property(withShares, whole(1, 9000), ({ entries, account }, price) => {
      const worth = (account.cash + account.shares * price) / 100;
      const owed = account.open.reduce((sum, each) => sum + each.units * intrinsic(each, price / 100), 0);
      expect(figuresOf(entries, { underlyingPrice: price / 100 }).total.toNumber()).toBeCloseTo(
        worth - owed,
        6,
      );
      expect(figuresOf([...entries, entry('sale', { price: price / 100 })]).netProfit.toNumber()).toBe(worth);
    }),
    SEEDED,
  );
});

test('with no detail, the breakeven is the basis less the premiums', () => {
  const cycles = fc.array(fc.tuple(fc.constantFrom('put', 'call'), whole(0, 500)), {
    maxLength: 52,
    size: 'max',
  });
  fc.assert(
    fc.property(whole(1, 50_000), cycles, whole(1, 20), (basis, all, contracts) => {
      const entries = all.map(([type, premium]) => entry(type, { premium: premium / 100 }));
      const expected = all.reduce((left, [, premium]) => left - premium, basis) / 100;
      expect(plain(figuresOf(entries, { costBasis: basis / 100, contracts }).breakeven)).toBe(expected);
    }),
    SEEDED,
  );
});

test('splitting an outcome in two changes nothing', () => {
  const split = (outcome) =>
    outcome.contracts > 1
      ? [1, outcome.contracts - 1].map((contracts) => ({ ...outcome, contracts }))
      : outcome;
  const summary = (entries, underlyingPrice) => {
    const { risk, plan, ...figures } = plain(figuresOf(entries, { underlyingPrice }));
    // Average cost is a quotient, whose 20th decimal depends on the steps taken.
    return JSON.stringify([figures, risk?.breakevens], (_, value) =>
      typeof value === 'number' ? Math.round(value * 1e9) : value,
    );
  };
  const started = campaigns.filter(({ entries }) => entries.length > 0);
  fc.assert(
    fc.property(started, cents(1, 9000), ({ entries }, price) => {
      const halves = entries.map((each) => ({ ...each, outcomes: each.outcomes.flatMap(split) }));
      expect(summary(halves, price)).toBe(summary(entries, price));
    }),
    SEEDED,
  );
});

test('the curve is the account at expiry, is zero at its marks, and stays within max profit and max loss', () => {
  const exposed = campaigns.filter(({ account }) => account.shares > 0 || account.open.length > 0);
  fc.assert(
    fc.property(exposed, ({ entries, account: { cash, shares, open } }) => {
      const worth = (price) =>
        open.reduce(
          (total, option) => total - option.units * intrinsic(option, price),
          cash / 100 + shares * price,
        );
      const { risk, maxProfit, maxLoss } = figuresOf(entries);
      const { prices, profits } = riskCurve(risk);
      expect(Math.max(...prices.map((price, at) => Math.abs(profits[at] - worth(price))))).toBeCloseTo(0, 6);
      for (const price of risk.breakevens) expect(worth(price)).toBeCloseTo(0, 6);
      if (maxProfit !== 'unlimited') expect(Math.max(...profits)).toBeLessThan(maxProfit.toNumber() + 1e-6);
      if (maxLoss !== 'unlimited') expect(Math.min(...profits)).toBeGreaterThan(-maxLoss.toNumber() - 1e-6);
    }),
    SEEDED,
  );
});
