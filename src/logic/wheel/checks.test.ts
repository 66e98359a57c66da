import { describe, expect, test } from 'vitest';

import { boughtPut, call, entry, outcome, put, wheel, workedWheel } from '../testing/campaigns';

const HELD = { costBasis: 50 };
const many = (count, each) => Array(count).fill(each);
const dividend = entry('dividend', { price: 0.1 });

test.each([
  [
    'more shares called away than held',
    [call(52, 1), call(52, 1, 'assigned', { contracts: 2 })],
    { 'cycles.1.outcomes.0.contracts': { code: 'tooFewShares', needed: 200, held: 100 } },
  ],
  [
    'more shares sold than held',
    [entry('sale', { shares: 101, price: 50 })],
    { 'cycles.0.shares': { code: 'tooFewShares', needed: 101, held: 100 } },
  ],
  [
    'a dividend on more shares than were ever held',
    [{ ...dividend, shares: 200 }],
    { 'cycles.0.shares': { code: 'tooFewShares', needed: 200, held: 100 } },
  ],
  [
    'more contracts closed than open',
    [put(45, 1, [outcome('boughtBack', { contracts: 2, buyback: 1 })])],
    { 'cycles.0.outcomes.0.contracts': { code: 'tooManyClosed', closed: 2, sold: 1 } },
  ],
  [
    'outcomes that close too many between them',
    [put(45, 1, many(2, outcome('expired', { contracts: 2 })), { contracts: 3 })],
    {
      'cycles.0.outcomes.0.contracts': { code: 'tooManyClosed', closed: 4, sold: 3 },
      'cycles.0.outcomes.1.contracts': { code: 'tooManyClosed', closed: 4, sold: 3 },
    },
  ],
  [
    'an entry dated before an earlier one',
    ['2026-03-01', null, '2026-02-28', '2026-03-01'].map((date) => ({ ...dividend, date })),
    { 'cycles.2.date': { code: 'dateOrder', earlier: '2026-03-01' } },
  ],
  [
    'an option that closes before it was sold',
    [call(52, 1, [outcome('expired', { date: '2026-02-28' })], { date: '2026-03-01' })],
    { 'cycles.0.outcomes.0.date': { code: 'dateOrder', earlier: '2026-03-01' } },
  ],
  [
    'a put’s premium typed per contract',
    [put(45, 120)],
    { 'cycles.0.premium': { code: 'premiumAboveStrike' } },
  ],
  ['a 2,001st entry', many(2001, dividend), { 'cycles.2000.fees': { code: 'tooManyEntries', max: 2000 } }],
])('%s is marked on the entry at fault', (_, entries, problems) => {
  expect(wheel(entries, HELD).problems).toEqual(problems);
});

test('52 cycles fit, and other entries do not count toward them', () => {
  const { result } = wheel([...many(52, call(null, 0.5)), ...many(208, dividend)], HELD);
  expect(result.breakeven.toNumber()).toBe(24);
});

test('deleting the assigned put marks the entries that needed its shares', () => {
  const remaining = workedWheel('assigned').inputs.cycles.filter((_, at) => at !== 1);
  expect(wheel(remaining, { contracts: 2 }).problems).toEqual({
    'cycles.2.shares': { code: 'dividendWithoutShares' },
    'cycles.3.outcomes.0.contracts': { code: 'tooFewShares', needed: 200, held: 0 },
  });
});

test('a call without shares to cover it is marked, and still counted', () => {
  const { result } = wheel([call(52, 1, 'open'), call(53, 1, 'open')], HELD);
  expect([[...result.needs], result.breakeven.toNumber()]).toEqual([[[1, 'cover']], 48]);
});

describe('a premium typed per contract', () => {
  const faults = (entries, inputs) => Object.keys(wheel(entries, inputs).problems ?? {});

  test.each([
    ['a call’s, above its strike and the basis', [call(52, 120)], HELD, 'cycles.0.premium'],
    ['a quick call’s, above the basis', [call(null, 120)], HELD, 'cycles.0.premium'],
    ['a call’s on assigned shares', [put(50, 1, 'assigned'), call(null, 120)], {}, 'cycles.1.premium'],
    ['a bought put’s', [boughtPut(45, 45)], HELD, 'cycles.0.premium'],
    [
      'a put’s buyback',
      [put(45, 1, [outcome('boughtBack', { buyback: 60 })])],
      {},
      'cycles.0.outcomes.0.buyback',
    ],
    [
      'the planned call’s, at the price',
      [],
      { ...HELD, underlyingPrice: 44, nextStrike: 49, nextPremium: 45 },
      'nextPremium',
    ],
    [
      'the planned call’s, with no price',
      [call(null, 6)],
      { ...HELD, nextStrike: 45, nextPremium: 45 },
      'nextPremium',
    ],
  ])('is refused: %s', (_, entries, inputs, path) => expect(faults(entries, inputs)).toEqual([path]));

  test.each([
    ['the basis is tiny', [call(52, 3)], { costBasis: 2 }],
    ['a tiny basis is all that is known', [call(null, 3)], { costBasis: 2 }],
    ['the price has collapsed since', [call(52, 3)], { ...HELD, underlyingPrice: 2 }],
    ['a call is deep in the money', [call(10, 22)], { costBasis: 8, underlyingPrice: 31 }],
    ['a broker’s file says so', [call(10, 22, [], { source: 'a' })], { costBasis: 8 }],
  ])('is not suspected where %s', (_, entries, inputs) => expect(faults(entries, inputs)).toEqual([]));
});
