import { expect, test } from 'vitest';

import { boxOn, DAY, loanOn, percent, savedOn } from './testing/boxes';

const SOLD = { highK: 7000, premium: 1785, dte: 1080 };
const A_YEAR_ON = '2028-01-06';

test('a year on, a sold box stands at its own rate', () => {
  const { deal, held } = loanOn(A_YEAR_ON, savedOn(DAY, SOLD));
  expect([percent(deal.rate), held.daysLeft, held.points.toFixed(2)]).toEqual(['3.9184', 715, '1854.94']);
  expect(held.interest).toBeCloseTo(6994, 0);
});

test.each([
  ['credit', 494],
  ['debit', -494],
])('closing a %s box at 1,850 gives both rates, and is %d from its value', (mode, gain) => {
  const { closing } = loanOn(A_YEAR_ON, { ...savedOn(DAY, { ...SOLD, mode }), closePrice: 1850 }).held;
  expect([closing.rateSoFar, closing.rateForRest].map(percent)).toEqual(['3.6415', '4.0601']);
  expect(closing).toMatchObject({
    cash: 185_000,
    interest: 6500,
    daysLeft: 715,
    gain: expect.closeTo(gain, 0),
  });
});

test('closing pays the fees again, and counts from settlement to settlement', () => {
  const saved = savedOn(DAY, {
    expiry: '2027-02-19',
    premium: 995.07,
    contracts: 2,
    fees: 1,
    feeUnit: 'perContract',
  });
  // Thursday 7 January to Monday 8 February, and on to Monday 22 February.
  const { closing, daysLeft } = loanOn('2027-02-05', { ...saved, closePrice: 998.5 }).held;
  expect([daysLeft, closing.daysOut, closing.daysLeft, closing.cash]).toEqual([14, 32, 14, 199_708]);
  expect(percent(closing.rateSoFar)).toBe(percent((199_708 / 199_006) ** (365 / 32) - 1));
});

test('a price for closing keeps the day that it was typed', () => {
  const typed = { ...savedOn(DAY, SOLD), closePrice: 1850, closeDate: A_YEAR_ON };
  expect(percent(loanOn('2028-06-01', typed).held.closing.rateSoFar)).toBe('3.6415');
});

test('on its own day it has no interest yet, and after its expiry all of it', () => {
  const typed = { ...savedOn(DAY, SOLD), closePrice: 1790 };
  expect(loanOn(DAY, typed).held).toMatchObject({ interest: 0, closing: { rateSoFar: null, gain: -500 } });
  expect(loanOn('2031-01-01', typed).held).toMatchObject({ daysLeft: 0, interest: 21_500, closing: null });
});

test('a total typed as the price for closing gets a message', () => {
  const { problems } = boxOn(A_YEAR_ON, { ...savedOn(DAY, SOLD), closePrice: 185_000 });
  expect(problems).toEqual({ closePrice: { code: 'looksLikeCurrency' } });
});

test('a box with an earlier trade date is held too, and one of today is not', () => {
  expect(loanOn(A_YEAR_ON, { ...SOLD, tradeDate: DAY }).held.daysLeft).toBe(715);
  expect(loanOn(A_YEAR_ON, SOLD).held).toBeNull();
});

test('a box saved from a target stands at its limit, which is what can have been traded', () => {
  // 1,000 ÷ 1.02 is 980.39 points, and a DAX lender's limit is 980, at €5 a point.
  const saved = savedOn(DAY, { index: 'DAX', mode: 'inverse', side: 'lend', targetRate: 2, dte: 365 });
  expect(loanOn(DAY, saved).held.value).toBe(4900);
  expect(loanOn(A_YEAR_ON, saved).held.interest).toBe(100);
});
