import { describe, expect, test } from 'vitest';

import { call, entry, outcome, put, split, wheel } from '../testing/campaigns';
import { lived } from '../testing/livedWheel';
import { plain } from '../testing/solving';
import { breakevenSeries } from './trades';

const pennyStock = () => lived({ costBasis: 1.2, contracts: 10 }).add('call', { strike: 1.5, premium: 0.1 });
const ONE_FOR_EIGHT = { splitFrom: 8, splitTo: 1 };
const openOf = ({ result }) =>
  result.open.map(({ contracts, strike, shares, premium }) => [contracts, strike, shares, premium]);

test('1 for 8 multiplies the shares, changes no cash, and takes the open calls along', () => {
  const after = pennyStock().add('split', ONE_FOR_EIGHT).set({ underlyingPrice: 7 });
  expect(after.figures()).toMatchObject({
    books: { shares: 125 },
    breakeven: 8.8,
    netProfit: 100,
    total: -225,
    maxProfit: 400,
  });
  expect(openOf(after)).toEqual([[10, 12, 125, 0.1]]);
  expect(plain(breakevenSeries(after.result))).toEqual([9.6, 8.8, 8.8]);
  expect(after.close(0, 'assigned').figures()).toMatchObject({ stage: 'closed', total: 400 });
});

describe('the price', () => {
  const before = pennyStock().set({ underlyingPrice: 0.875 });

  test('follows a split, and a mended one, until another is typed', () => {
    const after = before.add('split', ONE_FOR_EIGHT);
    expect([after.result.price, after.figures().total]).toEqual([7, -225]);
    expect(after.mend(1, { splitFrom: 10 }).result.price).toBe(8.75);
    expect(after.remove(1).result.price).toBe(0.875);
    expect(after.set({ underlyingPrice: 6 }).result.price).toBe(6);
  });

  test.each([
    ['2026-03-01', 7],
    ['2026-03-02', 0.875],
  ])('that was looked up for %s goes by its date', (asOf, price) => {
    const quote = { symbol: 'X', price: 0.875, asOf, fetchedAt: `${asOf}T21:00:00Z` };
    const dated = before.set({ ticker: 'X', quote }).add('split', { ...ONE_FOR_EIGHT, date: '2026-03-02' });
    expect(dated.result.price).toBe(price);
  });
});

describe('after 2 for 1', () => {
  const doubled = lived().add('put', { strike: 100, premium: 3 }).add('split', { splitFrom: 1, splitTo: 2 });

  test('an open put is two at half the strike, on the same cash', () => {
    expect(openOf(doubled)).toEqual([[2, 50, 200, 1.5]]);
    expect(doubled.figures()).toMatchObject({ breakeven: 48.5, capital: 10_000 });
  });

  test('it is closed as the broker shows it', () => {
    const one = doubled.close(0, 'boughtBack', { contracts: 1, buyback: 0.5 });
    expect([openOf(one), one.figures().netProfit, one.figures().realized]).toEqual([
      [[1, 50, 100, 1.5]],
      250,
      100,
    ]);
    expect(one.close(0, 'assigned').figures()).toMatchObject({ books: { shares: 100 }, breakeven: 47.5 });
    expect(Object.values(doubled.close(0, 'assigned', { contracts: 3 }).problems)).toEqual([
      { code: 'tooManyClosed', closed: 3, sold: 2 },
    ]);
  });

  test('an option that closed before it is left alone', () => {
    const entries = [put(100, 3, [outcome('boughtBack', { buyback: 1 })]), split(1, 2)];
    expect(plain(wheel(entries).result.figures.netProfit)).toBe(200);
  });

  test('a dividend and the next call are on the new shares', () => {
    const held = lived({ costBasis: 100 }).add('split', { splitFrom: 1, splitTo: 2 });
    expect(held.add('dividend', { price: 0.25 }).add('call', { premium: 1 }).figures().netProfit).toBe(250);
  });
});

test('thirds of a share leave nothing behind when they are called away', () => {
  const late = [outcome('assigned', { after: 4 })];
  const entries = [
    entry('purchase', { shares: 200, price: 1 }),
    call(2, 0.1, late),
    call(2, 0.1, late),
    split(3, 1),
  ];
  expect(plain(wheel(entries).result.figures)).toMatchObject({ stage: 'closed', total: 220 });
});
