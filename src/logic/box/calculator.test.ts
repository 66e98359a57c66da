import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { cents, whole } from '../testing/arbitraries';
import { box, BOXES, fixing, plain, RATES, SEEDED } from '../testing/solving';
import { INDEX_NAMES } from './indices';
import { boxOn, DAY, loanOn, percent } from './testing/boxes';

const { year, borrow, lend, inverse } = BOXES;
const dealOf = (inputs) => plain(box(inputs).result.loan.deal);

describe('over the days that the cash is out', () => {
  test.each([
    ['SPX', DAY, '2027-02-19', 995.07, [44, 46], '4.1850', '3.9994', -0.2],
    ['SPX', DAY, '2027-01-15', 998.7, [9, 12], '5.4173', '4.0361', 3.5],
    ['SPX', '2027-01-08', '2027-02-19', 995.4, [42, 42], '4.0882', '4.0882', 8.7],
    ['SPX', DAY, '2031-12-19', 815, [1808, 1810], '4.2163', '4.2115', 21],
    ['DAX', '2027-03-25', '2027-05-21', 997, [57, 55], '1.9426', '2.0139', 3.8],
  ])('%s from %s to %s at %d', (index, day, expiry, premium, days, headline, allIn, spread) => {
    const { deal, terms } = loanOn(day, { index, expiry, premium });
    expect([terms.term.days, terms.term.loanDays]).toEqual(days);
    expect([deal.rate, deal.allInRate].map(percent)).toEqual([headline, allIn]);
    expect(deal.comparison.spreadBps).toBeCloseTo(spread, 1);
    expect(percent(terms.reference.effective)).toBe(index === 'DAX' ? '1.9760' : '4.0015');
  });

  test('typed days are the loan’s length, and name no expiry even when they land on one', () => {
    expect(loanOn(DAY, { dte: 44, premium: 995.07 }).terms.term).toMatchObject({
      loanDays: 44,
      settles: null,
    });
  });

  test('it is too close to call where two more typed days would turn the spread', () => {
    const verdict = (inputs) => loanOn(DAY, { premium: 995.07, ...inputs }).deal.comparison.verdict;
    const terms = [{ dte: 43 }, { dte: 44 }, { dte: 46 }, { expiry: '2027-02-19' }];
    expect(terms.map(verdict)).toEqual(['worse', 'tooClose', 'better', 'better']);
    expect(verdict({ dte: 44, mode: 'debit' })).toBe('tooClose');
  });

  test('the break-even is the overnight rate at which the spread is nil', () => {
    const { breakEvenRef } = dealOf(borrow);
    expect(percent(breakEvenRef)).toBe('4.2829');
    expect(dealOf({ ...borrow, manualRefRate: breakEvenRef * 100 }).comparison.verdict).toBe('level');
  });

  test.each([
    [DAY, { expiry: '2033-01-06' }, undefined],
    [DAY, { expiry: '2033-01-07' }, { expiry: { code: 'expiryTooFar', years: 6 } }],
    [DAY, { expiry: DAY }, { expiry: { code: 'expiryNotAhead', tradeDate: DAY } }],
    [DAY, { expiry: '0002-02-19' }, { expiry: { code: 'expiryNotAhead', tradeDate: DAY } }],
    ['2027-10-08', { expiry: '2027-10-11' }, { expiry: { code: 'noLoanDays' } }],
    [DAY, { dte: 30, tradeDate: '0020-01-06' }, { tradeDate: { code: 'tradeDateTooFar', years: 20 } }],
  ])('on %s, %j has the problems %j', (day, inputs, problems) => {
    expect(boxOn(day, { ...inputs, premium: 800 }).problems).toEqual(problems);
  });

  test('fees per contract are paid on all four legs', () => {
    const { terms, deal } = loanOn(DAY, {
      dte: 365,
      premium: 950,
      contracts: 3,
      fees: 1.3,
      feeUnit: 'perContract',
    });
    expect([terms.fees, deal.cashToday]).toEqual([15.6, 284_984.4]);
  });
});

describe('against the reference, like for like', () => {
  const negative = { ESTR: fixing('ESTR', -0.549) };
  test.each([
    ['a year’s SPX loan', year, RATES, '5.2632', '4.4665', '79.7'],
    ['an SPX loan in points', borrow, RATES, '4.4377', '4.4665', '-2.9'],
    ['a DAX deposit', lend, RATES, '2.0360', '1.9760', '6.0'],
    ['the deposit after fees', { ...lend, fees: 6 }, RATES, '1.7885', '1.9760', '-18.8'],
    ['a negative yield', { ...lend, premium: 5025, dte: 365 }, negative, '-0.4975', '-0.5551', '5.8'],
  ])('%s', (_, inputs, rates, ...expected) => {
    const { loan, reference } = box(inputs, rates).result;
    const { deal } = loan;
    expect([
      percent(deal.allInRate),
      percent(reference.effective),
      deal.comparison.spreadBps.toFixed(1),
    ]).toEqual(expected);
  });

  test('simple rates, and interest against interest at SOFR', () => {
    const { simple365, simple360, interest, comparison } = dealOf(borrow);
    expect([simple365, simple360].map(percent)).toEqual(['4.4865', '4.4250']);
    expect(interest).toBe(6300);
    expect(comparison).toMatchObject({
      interestAtRate: expect.closeTo(6341.22, 2),
      advantage: expect.closeTo(41.22, 2),
    });
  });

  test('what a borrower gains, a lender loses', () => {
    expect(dealOf({ ...borrow, mode: 'debit' }).comparison.advantage).toBeCloseTo(-41.22, 2);
  });

  test('a borrower’s fees come out of the cash received, once for all contracts', () => {
    expect(dealOf({ ...year, contracts: 2, fees: 100 })).toMatchObject({
      cashToday: 189_900,
      cashAtExpiry: 200_000,
      rate: expect.closeTo(100 / 95 - 1, 12),
      rateAfterFees: expect.closeTo(200_000 / 189_900 - 1, 12),
    });
  });
});

describe('the reference', () => {
  const referenceOf = (inputs, rates) => plain(box({ ...year, ...inputs }, rates).result.reference);

  test.each([
    ['SPX', 100, 'SOFR'],
    ['XSP', 100, 'SOFR'],
    ['NDX', 100, 'SOFR'],
    ['RUT', 100, 'SOFR'],
    ['DAX', 5, 'ESTR'],
    ['SX5E', 10, 'ESTR'],
  ])('%s pays %d a point and compares with %s', (index, multiplier, name) => {
    expect(plain(box({ index, lowK: 100, highK: 101 }).result)).toMatchObject({
      size: { width: multiplier },
      reference: { name },
    });
  });

  test('a typed rate wins over the fixing', () => {
    expect(referenceOf({})).toMatchObject({ source: 'published', quoted: 0.0431, date: '2025-03-13' });
    expect(referenceOf({ manualRefRate: 0 })).toMatchObject({ quoted: 0, date: null });
  });

  test('a typed overnight rate is converted, and an annual one is not', () => {
    const effective = (manualRefKind) =>
      percent(referenceOf({ manualRefRate: 4.31, manualRefKind }, {}).effective);
    expect(['overnight', 'annual'].map(effective)).toEqual(['4.4665', '4.3100']);
  });

  test('without one there is a rate and no comparison', () => {
    const { reference, loan } = box(year, { ESTR: RATES.ESTR }).result;
    const { deal } = loan;
    expect([reference, deal.comparison, percent(deal.rate)]).toEqual([null, null, '5.2632']);
  });
});

describe('inverse', () => {
  test.each([
    [{ ...year, mode: 'inverse', targetRate: 5 }, '95238.10'],
    [inverse, '93616.36'],
    [{ ...inverse, fees: 50 }, '93666.36'],
    [{ ...inverse, fees: 50, side: 'lend' }, '93566.36'],
    [{ ...year, mode: 'inverse', targetRate: -0.5, side: 'lend' }, '100502.51'],
  ])('%j gives a premium of %s, which meets it after fees', (inputs, premium) => {
    expect(box(inputs).result.premium.toFixed(2)).toBe(premium);
  });

  test('a target over the reference gives that spread, and waits for a reference', () => {
    const inputs = { ...inverse, targetKind: 'spread', targetBps: 25 };
    const { rate, comparison } = dealOf(inputs);
    expect([percent(rate), comparison.spreadBps.toFixed(6)]).toEqual(['4.7165', '25.000000']);
    expect(box(inputs, {}).result.loan).toBeNull();
  });

  test('the premium for a target, priced as a box, returns the target', () => {
    const terms = fc.record({
      index: fc.constantFrom(...INDEX_NAMES),
      highK: whole(101, 9000),
      dte: whole(1, 1095),
    });
    fc.assert(
      fc.property(terms, cents(-2000, 2400), (given, targetRate) => {
        const { premium, cashAtExpiry } = dealOf({
          ...given,
          lowK: 100,
          mode: 'inverse',
          side: 'lend',
          targetRate,
        });
        expect(premium * (1 + targetRate / 100) ** (given.dte / 365)).toBeCloseTo(cashAtExpiry, 6);
        expect(dealOf({ ...given, lowK: 100, mode: 'debit', premium }).rate).toBeCloseTo(targetRate / 100, 9);
      }),
      SEEDED,
    );
  });
});

describe('prices that need a second look', () => {
  test.each([
    [{ premium: 950 }, 'premium', 'looksLikePoints'],
    [{ premium: 950, mode: 'debit' }, 'premium', 'looksLikePoints'],
    [{ premiumUnit: 'points' }, 'premium', 'looksLikeCurrency'],
    [{ premium: 100_000 }, 'premium', 'premiumAboveWidth'],
    [{ premium: 100_001, dte: null }, 'premium', 'premiumAboveWidth'],
    [{ premium: 0 }, 'premium', 'zero'],
    [{ premium: 5, dte: 1 }, 'premium', 'rateTooLarge'],
    [{ fees: 95_000 }, 'fees', 'feesAbovePremium'],
    [{ mode: 'inverse', targetRate: -0.5 }, 'targetRate', 'targetAboveWidth'],
    [{ mode: 'inverse', targetRate: 0 }, 'targetRate', 'targetAboveWidth'],
    [{ mode: 'inverse', targetKind: 'spread', targetBps: -500 }, 'targetBps', 'targetAboveWidth'],
    [{ mode: 'inverse', targetRate: 0.01, fees: 20 }, 'fees', 'feesAboveInterest'],
    [{ mode: 'inverse', side: 'lend', targetRate: 5, fees: 96_000 }, 'fees', 'feesAbovePremium'],
    [{ highK: 4000 }, 'highK', 'strikeOrder'],
    [
      { mode: 'inverse', targetKind: 'spread', targetBps: -200, manualRefRate: -99, manualRefKind: 'annual' },
      'targetBps',
      'rateTooLarge',
    ],
  ])('%j: %s has %s', (more, path, code) => {
    expect(box({ ...year, ...more }).problems).toEqual({ [path]: expect.objectContaining({ code }) });
  });

  test('read as points, the mixed-up premium gives the ordinary rate', () => {
    expect(percent(dealOf({ ...year, premium: 950, premiumUnit: 'points' }).rate)).toBe('5.2632');
  });

  test.each([
    [80_000, '25.0000', false],
    [50_000, '100.0000', true],
    [100_000, '0.0000', false],
    [200_000, '-50.0000', true],
  ])('a debit of %d is shown as %s percent; unusual: %s', (premium, ...expected) => {
    const { deal, unusual } = box({ ...year, mode: 'debit', premium }).result.loan;
    expect([percent(deal.rate), unusual]).toEqual(expected);
  });
});

test('the premium, its points and the interest do not wait for the days', () => {
  const known = { premium: 95_000, points: 950, loan: null };
  expect(plain(box({ ...year, dte: null }).result)).toMatchObject({ ...known, interest: 5000 });
  expect(plain(box({ premium: 95_000 }).result)).toMatchObject({ ...known, interest: null });
});
