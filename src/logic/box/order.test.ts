import { expect, test } from 'vitest';

import { intrinsic } from '../testing/arbitraries';
import { box, BOXES, plain } from '../testing/solving';

const { year, lend, inverse } = BOXES;
const orderOf = (inputs) => plain(box(inputs).result.order);

test.each([
  ['credit', -1000],
  ['debit', 1000],
])('the four legs of a %s box settle for %d points at any price', (mode, points) => {
  const { legs } = orderOf({ ...year, mode });
  const settle = (price) =>
    legs.reduce((total, leg) => total + (leg.action === 'buy' ? 1 : -1) * intrinsic(leg, price), 0);
  expect(legs).toHaveLength(4);
  expect([0, 4000, 4321, 5000, 9000].map(settle)).toEqual(Array(5).fill(points));
});

test.each([
  [inverse, 936.17],
  [{ ...inverse, side: 'lend' }, 936.16],
  [{ ...lend, premium: 4950.3 }, 990],
  [{ ...lend, premium: 4950.3, mode: 'credit' }, 990.1],
  [year, 950],
  // 1,000 ÷ 1.25 is on a tick, whatever floats make of it.
  [{ ...year, mode: 'inverse', targetRate: 25 }, 800],
  [{ ...year, mode: 'inverse', targetRate: 25, side: 'lend' }, 800],
])('the limit for %j is %d, rounded the user’s way', (inputs, limit) => {
  expect(orderOf(inputs).limit).toBe(limit);
});

test('the ladder has two ticks on each side of the limit, each with its rate and spread', () => {
  const { ladder } = orderOf(inverse);
  expect(ladder.map(({ points }) => points)).toEqual([936.19, 936.18, 936.17, 936.16, 936.15]);
  expect(
    ladder
      .slice(2, 4)
      .map(({ isLimit, deal }) => [isLimit, deal.rate.toFixed(6), deal.comparison.spreadBps.toFixed(1)]),
  ).toEqual([
    [true, '0.044995', '3.3'],
    [false, '0.045003', '3.4'],
  ]);
});

test('Eurex prices step by 0.1, and a typed price has no ladder', () => {
  const { ladder } = orderOf({ ...lend, mode: 'inverse', side: 'lend', dte: 365, targetRate: 2 });
  expect(ladder.map(({ points }) => points)).toEqual([980.5, 980.4, 980.3, 980.2, 980.1]);
  expect(orderOf(lend).ladder).toEqual([]);
});

test.each([
  ['credit', 200_000, null, { contracts: 3, cash: 285_000 }],
  ['credit', 190_000, null, { contracts: 2, cash: 190_000 }],
  ['credit', 190_000, 5, { contracts: 3, cash: 284_995 }],
  ['debit', 200_000, null, { contracts: 2, cash: 190_000 }],
  ['debit', 190_000, 5, { contracts: 1, cash: 95_005 }],
  ['debit', 94_999, null, 'none'],
  ['debit', null, null, null],
])('a %s box at 95,000, for %s with fees of %s: %j', (mode, amountWanted, fees, needed) => {
  expect(orderOf({ ...year, mode, amountWanted, fees }).forAmount).toEqual(needed);
});
