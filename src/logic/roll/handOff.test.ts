import { expect, test } from 'vitest';

import { blankOf, plain, solve } from '../testing/solving';
import { rollCalculator } from './calculator';
import { daysFromDates, doneRoll, isFromWheel, isUnderWay, isUntouchedHandOff, rollOf } from './handOff';

const TODAY = '2027-01-27';
const link = { draftId: 'draft', recordId: null, entryKey: 3 };
const quote = { symbol: 'KO', price: 71, asOf: '2027-01-26', fetchedAt: '2027-01-26T21:00:00.000Z' };
const OPEN = {
  ...{ link, ticker: 'KO', underlyingPrice: 71, quote, type: 'put', strike: 80, premium: 2.4, contracts: 2 },
  ...{ date: '2027-01-06', expiry: '2027-02-05', costBasis: null },
};

test('a wheel’s put arrives with its days, its dated price and the cash that secures it', () => {
  const inputs = rollOf(OPEN, TODAY);
  expect(inputs).toMatchObject({ quote, origDaysTotal: 30, origDaysHeld: 21, margin: 8000, wheel: link });
  expect(plain(solve(rollCalculator, inputs).result).origAnnual).toBe(0.365);
  expect(isUntouchedHandOff({ ...blankOf(rollCalculator), ...inputs })).toBe(true);
  expect(isUntouchedHandOff({ ...blankOf(rollCalculator), ...inputs, buyback: 9 })).toBe(false);
});

test('a typed roll goes on when its option is handed over again that day', () => {
  const typed = { ...blankOf(rollCalculator), ...rollOf(OPEN, TODAY), buyback: 9, wheel: null };
  const handed = [rollOf(OPEN, TODAY), rollOf(OPEN, '2027-01-28'), rollOf({ ...OPEN, strike: 75 }, TODAY)];
  expect(handed.map((again) => isUnderWay(typed, again))).toEqual([true, false, false]);
});

test('a roll belongs to its wheel until it is given another ticker', () => {
  const belongs = (wheels, typed) =>
    isFromWheel({ ...rollOf({ ...OPEN, ticker: wheels }, TODAY), ticker: typed });
  expect([belongs('KO', 'KO'), belongs(null, 'KO'), belongs('KO', 'PEP')]).toEqual([true, true, false]);
});

test.each([
  [{ underlyingPrice: 71, costBasis: 77.605 }, 7100],
  [{ underlyingPrice: null, costBasis: 77.60512 }, 7760.51],
  [{ underlyingPrice: null, strike: null }, null],
])('a call with %j is measured on %s', (known, margin) => {
  expect(rollOf({ ...OPEN, type: 'call', ...known }, TODAY).margin).toBe(margin);
});

test.each([
  ['2027-01-06', null, null, 21],
  [null, '2027-02-05', null, null],
  ['2027-01-06', '2027-01-15', 9, 9],
  [TODAY, TODAY, 1, 0],
  ['2027-01-29', '2027-02-05', 7, 0],
])('sold on %s to expire on %s is a term of %s, held for %s', (sold, expiry, origDaysTotal, origDaysHeld) => {
  expect(daysFromDates(sold, expiry, TODAY)).toEqual({ origDaysTotal, origDaysHeld });
});

const done = (more, today = TODAY) =>
  doneRoll(solve(rollCalculator, { ...rollOf(OPEN, TODAY), ...more }), today);

test('a roll goes back with what was assumed made plain', () => {
  expect(done({ buyback: 9.2, newPremium: 9.9, newDte: 44, fees: 0.65, feeUnit: 'perContract' })).toEqual({
    ...{ type: 'put', underlyingPrice: 71, quote, strike: 80, premium: 2.4, contracts: 2, buyback: 9.2 },
    ...{ newStrike: 80, newPremium: 9.9, newContracts: 2, fees: 2.6, date: TODAY, newExpiry: '2027-03-12' },
  });
  expect(done({ buyback: 9.2 })).toBeNull();
});

test('a roll that is recorded days later keeps the day that it was priced on', () => {
  const priced = { buyback: 9.2, newPremium: 9.9, newDte: 44, newExpiry: '2027-03-12' };
  expect(done(priced, '2027-02-01')).toMatchObject({ date: TODAY, newExpiry: '2027-03-12' });
});
