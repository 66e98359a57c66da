import { describe, expect, test } from 'vitest';

import { call, CALLED_AWAY, entry, outcome, put, wheel, workedWheel } from '../testing/campaigns';
import { plain } from '../testing/solving';

const planOf = ({ result }) => plain(result.figures.plan);

// The worked wheel holds 200 shares at a net cost of 8,880, or 8,807.80 all in.
const plan = (inputs) => planOf(workedWheel('expired', inputs));

test('the next call lowers the breakeven, and settles the campaign if called', () => {
  expect(plan({ nextStrike: 45, nextPremium: 0.6 })).toMatchObject({
    contracts: 2,
    newBreakeven: 43.8,
    resultIfCalled: 312.2,
  });
});

test('the lowest strike without a loss is the first cent that has none', () => {
  const at = (nextStrike) => plan({ nextStrike, nextPremium: 0.6 });
  expect([at(43.43).resultIfCalled, at(43.44).resultIfCalled, at(43.44).lowestSafeStrike]).toEqual([
    -1.8, 0.2, 43.44,
  ]);
});

test('before a premium is typed, only the lowest strike is known', () => {
  expect(plan({ nextStrike: 45 })).toMatchObject({
    newBreakeven: null,
    resultIfCalled: null,
    lowestSafeStrike: 44.04,
    cyclesToPrice: null,
  });
});

test.each([
  [42, 3],
  [42.6, 2],
  [42.59, 3],
  [44.4, 0],
  [50, 0],
])('at 0.90 kept a cycle, 44.40 reaches a price of %d in %d cycles', (underlyingPrice, cyclesToPrice) => {
  expect(plan({ underlyingPrice })).toMatchObject({ averagePremium: 0.9, cyclesToPrice });
});

test('with nothing kept, the breakeven never gets there', () => {
  const lost = call(52, 1, [outcome('boughtBack', { buyback: 2 })]);
  for (const entries of [[], [lost]])
    expect(planOf(wheel(entries, { costBasis: 50, underlyingPrice: 45 })).cyclesToPrice).toBe('never');
});

test('the call covers full hundreds, and the odd shares share in its premium', () => {
  const entries = [entry('purchase', { shares: 150, price: 20 })];
  expect(planOf(wheel(entries, { nextStrike: 21, nextPremium: 0.3 }))).toMatchObject({
    contracts: 1,
    oddShares: 50,
    newBreakeven: 19.8,
    resultIfCalled: 180,
  });
});

test('there is no plan without a hundred shares', () => {
  expect(planOf(workedWheel(CALLED_AWAY))).toBeNull();
  expect(planOf(wheel([entry('purchase', { shares: 99, price: 20 })]))).toBeNull();
});

describe('an open option that is in the money', () => {
  const planned = { costBasis: 50, underlyingPrice: 44, nextStrike: 49, nextPremium: 0.2 };

  test('takes the shares first, so there is no call to plan', () => {
    expect(planOf(wheel([call(42, 1, 'open')], planned))).toMatchObject({
      contracts: 0,
      resultFirst: -700,
      resultIfCalled: null,
      lowestSafeStrike: null,
    });
  });

  test('leaves fewer shares, or brings more', () => {
    // 10,000 − 100 − 4,200 for the 100 that are left, and 5,000 − 100 + 4,600 for 200.
    const some = wheel([call(42, 1, 'open', { contracts: 1 })], { ...planned, contracts: 2 });
    expect(planOf(some)).toMatchObject({ contracts: 1, resultIfCalled: -780 });
    expect(planOf(wheel([put(46, 1, 'open')], planned))).toMatchObject({ contracts: 2, resultIfCalled: 340 });
  });
});
