import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { whole } from '../testing/arbitraries';
import { plain, ROLL, SEEDED, solve } from '../testing/solving';
import { rollCalculator } from './calculator';

const roll = (more = {}) => plain(solve(rollCalculator, { ...ROLL, ...more }).result);

test('yields use the premium per contract', () => {
  const [daily, annual] = [expect.closeTo(0.2 / 30, 12), expect.closeTo(2.4333, 4)];
  expect(roll()).toMatchObject({
    netCredit: 200,
    verdict: 'roll',
    origDaily: daily,
    newDaily: daily,
    origAnnual: annual,
    newAnnual: annual,
  });
});

test('contracts scale the money and not the yields', () => {
  expect(roll({ contracts: 5, newDte: 20 })).toMatchObject({
    netCredit: 1000,
    newDaily: 0.01,
    newAnnual: 3.65,
  });
});

test.each([
  ['an exact tie', { buyback: 0.3, newPremium: 2.3 }, 'roll', 200],
  ['a tie over other days', { newPremium: 4, newDte: 45 }, 'roll', 300],
  ['a cent short of a tie', { newPremium: 2.99 }, 'hold', 199],
  ['a credit that takes longer', { newDte: 31 }, 'hold', 200],
  ['no credit, even against a premium of zero', { origPremium: 0, buyback: 3 }, 'hold', 0],
  ['a debit', { buyback: 3.5 }, 'hold', -50],
])('%s', (_, more, verdict, netCredit) => {
  expect(roll(more)).toMatchObject({ verdict, netCredit });
});

test('the verdict agrees with whole-cent arithmetic, whatever the margin', () => {
  const [cents, days] = [whole(0, 12), whole(1, 4)];
  fc.assert(
    fc.property(
      cents,
      cents,
      cents,
      days,
      days,
      whole(1, 9999),
      (sold, paid, next, origDaysTotal, newDte, margin) => {
        const rolls = next > paid && (next - paid) * origDaysTotal >= sold * newDte;
        const prices = { origPremium: sold / 100, buyback: paid / 100, newPremium: next / 100 };
        expect(roll({ ...prices, origDaysTotal, newDte, margin }).verdict).toBe(rolls ? 'roll' : 'hold');
      },
    ),
    SEEDED,
  );
});

test('the closed option’s result, and both together', () => {
  expect(roll({ buyback: 2.5, contracts: 2 })).toMatchObject({ closedLegProfit: -100, totalIfExpires: 500 });
});

test.each([
  [null, null],
  [0, expect.closeTo(6.6667, 4)],
  [20, 20],
  [30, null],
])('held for %s days, holding 2 contracts earns at most %s a day', (origDaysHeld, holdPerDay) => {
  expect(roll({ origDaysHeld, contracts: 2 }).holdPerDay).toEqual(holdPerDay);
});

test('each result waits only for what it needs', () => {
  expect(roll({ margin: null })).toMatchObject({ netCredit: 200, verdict: 'roll', origDaily: null });
  expect(roll({ newDte: null })).toMatchObject({ netCredit: 200, verdict: null, newAnnual: null });
  expect(roll({ buyback: null })).toMatchObject({ netCredit: null, origAnnual: expect.closeTo(2.4333, 4) });
  expect(roll({ origPremium: null, buyback: 4 })).toMatchObject({ verdict: 'hold' });
});
