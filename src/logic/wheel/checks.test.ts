import { expect, test } from 'vitest';

import { call, entry, outcome, put, wheel, workedWheel } from '../testing/campaigns';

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
