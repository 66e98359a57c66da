import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { cents, whole } from '../testing/arbitraries';
import { GERMAN, plain, ROLL, SEEDED, solve, type } from '../testing/solving';
import { rollCalculator } from './calculator';
import { TESTED_PUTS } from './testing/rolls';

const roll = (inputs) => plain(solve(rollCalculator, inputs).result);
const about = (value, places = 2) => expect.closeTo(value, places);

test('a put rolled deeper into the money yields only the time value that it gains', () => {
  expect(roll({ ...TESTED_PUTS, newStrike: 90, newPremium: 19.5 })).toMatchObject({
    netCredit: 2060,
    timeValueGained: 60,
    intrinsicInCredit: 2000,
    origAnnual: 0.365,
    newAnnual: about(0.0311, 4),
    verdict: 'hold',
    holdPerDay: about(4.44),
    rollPerDay: about(2.27),
    origBreakeven: 77.6,
    newBreakeven: 77.3,
    obligationChange: 2000,
    totalIfExpires: 2540,
    totalAtPrice: -1260,
  });
});

test('a put rolled down yields more than its credit shows', () => {
  expect(roll({ ...TESTED_PUTS, newStrike: 77.5, newPremium: 9.5 })).toMatchObject({
    netCredit: 60,
    newAnnual: about(0.2903, 4),
    verdict: 'hold',
    holdPerDay: about(4.44),
    rollPerDay: about(13.64),
    newBreakeven: 74.8,
    obligationChange: -500,
  });
});

test('without the price, strikes change neither yield nor verdict', () => {
  const inputs = { ...TESTED_PUTS, underlyingPrice: null, newStrike: 90, newPremium: 19.5 };
  expect(roll(inputs)).toMatchObject({ newAnnual: about(1.068, 4), verdict: 'roll', newBreakeven: 77.3 });
});

test('with little premium left the rule says Hold, and the figures from today do not', () => {
  expect(roll({ ...ROLL, origDaysHeld: 25, buyback: 0.05, newPremium: 2 })).toMatchObject({
    verdict: 'hold',
    captured: 0.975,
    holdPerDay: 1,
    rollPerDay: about(6.67),
  });
});

test('a call rolled up for a debit gains time value, and is still a Hold', () => {
  const call = { type: 'call', underlyingPrice: 104, origStrike: 100, newStrike: 105 };
  expect(roll({ ...ROLL, ...call, buyback: 4.1, newPremium: 3 })).toMatchObject({
    netCredit: -110,
    timeValueGained: 290,
    verdict: 'hold',
    origBreakeven: 102,
    newBreakeven: 105.9,
  });
});

describe('a new count and fees', () => {
  const more = { ...ROLL, contracts: 6, buyback: 4, newContracts: 10 };

  test.each([{ fees: 10.4 }, { fees: 0.65, feeUnit: 'perContract' }])(
    '%j is charged on both legs',
    (fees) => {
      expect(roll({ ...more, ...fees })).toMatchObject({
        netCredit: 589.6,
        fees: 10.4,
        newDaily: about(589.6 / 10_000 / 30, 10),
        totalIfExpires: 1789.6,
      });
    },
  );

  test('the breakeven spreads every credit over the new contracts', () => {
    // 1,200 − 2,400 + 3,000 on 1,000 shares.
    expect(roll({ ...more, origStrike: 50 })).toMatchObject({ newBreakeven: 48.2, obligationChange: 20_000 });
  });

  test('fees can turn a tie into a Hold, and a credit into a debit', () => {
    expect(roll({ ...ROLL, fees: 0.01 }).verdict).toBe('hold');
    expect(roll({ ...ROLL, newPremium: 1.01, fees: 1.3 })).toMatchObject({ netCredit: -0.3, creditSign: -1 });
  });

  test('a blank count leaves the verdict only where the count cancels out', () => {
    const verdict = (extra) => roll({ ...ROLL, newPremium: 4, contracts: null, ...extra }).verdict;
    const extras = [{}, { fees: 1, feeUnit: 'perContract' }, { fees: 1 }, { newContracts: 2 }];
    expect(extras.map(verdict)).toEqual(['roll', 'roll', null, null]);
  });
});

test('at one strike, no type or price changes the credit, the yields or the verdict', () => {
  const premiums = { origPremium: cents(50, 900), buyback: cents(50, 900), newPremium: cents(50, 900) };
  const plainInputs = fc.record({ ...premiums, newDte: whole(1, 90), contracts: whole(1, 9) });
  const optional = fc.record({
    type: fc.constantFrom('put', 'call'),
    underlyingPrice: cents(4000, 6000),
    origStrike: fc.constantFrom(50, null),
    newStrike: fc.constantFrom(50, null),
  });
  fc.assert(
    fc.property(plainInputs, optional, (inputs, extra) => {
      const { netCredit, newDaily, newAnnual, verdict } = roll({ ...ROLL, ...inputs });
      expect(roll({ ...ROLL, ...inputs, ...extra })).toMatchObject({
        netCredit,
        newDaily,
        newAnnual,
        verdict,
      });
    }),
    SEEDED,
  );
});

test('the total at a price is what a statement of the three trades would show at expiry', () => {
  const premiums = { origPremium: cents(50, 900), buyback: cents(50, 900), newPremium: cents(50, 900) };
  const anyRoll = fc.record({
    ...premiums,
    type: fc.constantFrom('put', 'call'),
    underlyingPrice: cents(4000, 6000),
    origStrike: whole(45, 55),
    newStrike: whole(45, 55),
    contracts: whole(1, 9),
    newContracts: whole(1, 9),
    fees: cents(0, 900),
  });
  fc.assert(
    fc.property(anyRoll, (given) => {
      const { origPremium, buyback, newPremium, newStrike, contracts, newContracts, fees } = given;
      const owed = (price) => Math.max(0, given.type === 'put' ? newStrike - price : price - newStrike);
      const beforeFees = (price) =>
        100 * (contracts * (origPremium - buyback) + newContracts * (newPremium - owed(price)));
      const { totalAtPrice, newBreakeven } = roll({ ...ROLL, ...given });
      expect(totalAtPrice).toBeCloseTo(beforeFees(given.underlyingPrice) - fees, 6);
      if (beforeFees(newStrike) >= 0) expect(beforeFees(newBreakeven)).toBeCloseTo(0, 6);
    }),
    SEEDED,
  );
});

test.each([
  [8, 2],
  [10, null],
  [40, null],
])('with 10 days left, a new option of %d days expires %s days earlier', (newDte, daysEarlier) => {
  expect(roll({ ...ROLL, origDaysHeld: 20, newDte }).daysEarlier).toBe(daysEarlier);
});

describe('a premium that is not per share', () => {
  const typed = { origPremium: '2', origDaysTotal: '30', buyback: '1', newPremium: '2.905', newDte: '30' };
  const problems = (more) => solve(rollCalculator, { ...ROLL, ...more }).problems;

  test.each([
    [{}, 'premiumOutOfLine'],
    [{ origStrike: '80' }, 'premiumAboveStrike'],
    [{ newStrike: '5000' }, 'premiumOutOfLine'],
    [{ type: 'call', origStrike: '80', underlyingPrice: '78' }, 'premiumAbovePrice'],
  ])('2.905 on a German phone, with %j, is %s', (more, code) => {
    expect(type(rollCalculator, { ...typed, ...more }, GERMAN).problems).toEqual({
      newPremium: expect.objectContaining({ code }),
    });
  });

  test.each(['origPremium', 'buyback', 'newPremium'])('%s typed for a contract is refused', (name) => {
    expect(Object.keys(problems({ [name]: 200 }))).toEqual([name]);
  });

  test.each([
    ['a nearly worthless option', { buyback: 0.01 }],
    ['a loss of forty times the premium', { origPremium: 0.2, buyback: 8, newPremium: null }],
    ['a cheap option rolled a year out', { origPremium: 0.05, buyback: 0.01, newPremium: 6, origStrike: 80 }],
    ['no other premium to compare with', { origPremium: 0, buyback: 0 }],
  ])('%s is not', (_, more) => {
    expect(problems(more)).toBeUndefined();
  });
});
