import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { daysAfter } from '../dates/calendarDate';
import { sameWork } from '../records/draft';
import { blankOf, fixing, plain, SEEDED } from '../testing/solving';
import { boxCalculator } from './calculator';
import { newBoxFrom, withTradeDate } from './edits';
import { anyTarget, boxOn, DAY, loanOn, percent, ratesOf, savedOn } from './testing/boxes';

const LATER = '2027-02-10';
const [THEN, NOW] = [ratesOf(4.31), ratesOf(3.8, '2027-02-09')];
const YEAR = { lowK: 4000, highK: 5000, dte: 365, premium: 95_000, premiumUnit: 'currency' };
const datingOn = (...given) => boxOn(...given).result.dating;

describe('a saved box', () => {
  const saved = savedOn(DAY, YEAR, THEN);
  const asSaved = { kind: 'saved', date: DAY, fixing: THEN.SOFR };

  test('shows the same traded figures on any later day, whatever the rate is then', () => {
    const price = fc.option(fc.integer({ min: 950, max: 998 }));
    fc.assert(
      fc.property(anyTarget, price, fc.nat(2500), ({ day, inputs }, premium, wait) => {
        const typed = premium && { mode: inputs.side === 'lend' ? 'debit' : 'credit', highK: 6000, premium };
        const first = boxOn(day, { ...inputs, ...typed });
        fc.pre(Boolean(first.result));
        const later = loanOn(daysAfter(day, wait), savedOn(day, first.inputs), ratesOf(1));
        const { deal, terms, ticket } = plain(first.result.loan);
        expect(later).toMatchObject({ deal, terms, ticket });
      }),
      SEEDED,
    );
  });

  test('typed over with another box is priced today, and saved with today’s fixing', () => {
    const other = { ...saved, index: 'RUT', lowK: 2000, highK: 3000, dte: 309, premium: 96_600 };
    expect(loanOn(LATER, other, NOW).deal.comparison.spreadBps).toBeCloseTo(24.3, 1);
    expect(savedOn(LATER, other, NOW).saved).toMatchObject({ date: LATER, fixing: NOW.SOFR });
  });

  test.each([
    { premium: 95_010 },
    { highK: 5010 },
    { fees: 5, contracts: 2 },
    { dte: null, expiry: '2028-01-21' },
  ])('keeps its date and fixing when %j is mended, also once saved again', (mended) => {
    expect(datingOn(LATER, savedOn(LATER, { ...saved, ...mended }, NOW), NOW)).toEqual(asSaved);
  });

  test('with a target is a new one when its contract or its amount changes', () => {
    const plan = savedOn(
      DAY,
      { mode: 'inverse', targetRate: 4, dte: 365, highK: null, amountWanted: 1e5 },
      THEN,
    );
    const kinds = [{}, { dte: 400 }, { amountWanted: 2e5 }].map(
      (more) => datingOn(LATER, { ...plan, ...more }).kind,
    );
    expect(kinds).toEqual(['saved', 'today', 'today']);
  });

  test('does not pass a trade date of the user’s on to another box', () => {
    const other = { ...savedOn(LATER, { ...YEAR, tradeDate: DAY }), dte: 309, premium: 96_600 };
    const again = savedOn(LATER, other);
    expect([again.tradeDate, again.saved.date, sameWork('box', other, again)]).toEqual([null, LATER, true]);
  });

  test('that had no rate is not compared with a later one', () => {
    expect(boxOn(LATER, savedOn(DAY, YEAR, {}), NOW).result.reference).toBeNull();
  });

  test('is not compared with its fixing in another currency', () => {
    expect(boxOn(LATER, { ...saved, index: 'SX5E', highK: 14_000 }, NOW).result.reference).toBeNull();
  });

  test('gives a new box today’s date and fixing, the days that are left, and no price', () => {
    const inputs = newBoxFrom(saved, asSaved, LATER);
    expect(inputs).toMatchObject({ lowK: 4000, highK: 5000, dte: 330, premium: null });
    expect(datingOn(LATER, { ...inputs, premium: 95_000 }, NOW)).toEqual({
      kind: 'today',
      date: LATER,
      fixing: NOW.SOFR,
    });
    const dated = savedOn(DAY, { expiry: '2027-02-19', premium: 995 });
    expect([LATER, '2027-03-01'].map((day) => newBoxFrom(dated, asSaved, day).expiry)).toEqual([
      '2027-02-19',
      null,
    ]);
  });

  test('keeps its fixing when its date is mended by a day, but not for a date before that fixing', () => {
    const fixingOn = (date) => datingOn(LATER, { ...saved, ...withTradeDate(date, asSaved) }, NOW).fixing;
    expect(['2027-01-05', '2026-12-01', '2027-01-25'].map(fixingOn)).toEqual([THEN.SOFR, null, null]);
  });
});

describe('a draft', () => {
  const draft = { expiry: '2027-02-19', premium: 995.07, priced: { date: DAY, fixing: THEN.SOFR } };

  test('counts its days from today overnight, and no longer', () => {
    expect(boxOn('2027-01-07', draft).result).toMatchObject({
      dating: { kind: 'carried' },
      term: { days: 43 },
    });
    expect(boxOn('2027-01-08', draft).result).toMatchObject({
      dating: { kind: 'earlier' },
      term: { days: 44 },
    });
  });

  test('with an older price keeps that price’s day and fixing, and is never spread over a shorter term', () => {
    const { deal, terms } = loanOn(LATER, draft, NOW);
    expect([percent(deal.rate), terms.term.days, terms.reference.quoted]).toEqual(['4.1850', 44, 0.0431]);
  });

  test('with a target always counts from today', () => {
    expect(boxOn(LATER, { ...draft, mode: 'inverse', targetRate: 4 }).result.term.days).toBe(9);
  });

  test('whose expiry has come gives no order', () => {
    expect(loanOn('2027-02-19', draft).order).toBe('expired');
    expect(loanOn('2027-02-19', { ...draft, expiry: null, dte: 44 }).order).toBe('expired');
    expect(boxOn('2027-02-19', { ...draft, mode: 'inverse', targetRate: 4 }).problems.expiry.code).toBe(
      'expiryNotAhead',
    );
  });

  test('takes a fixing of its own currency only', () => {
    const priced = { date: DAY, fixing: fixing('ESTR', 3) };
    expect(datingOn(DAY, { ...draft, priced }, {}).fixing).toBeNull();
  });

  test('is not changed by what the app notes, nor by a price tried for closing', () => {
    const { inputs } = boxOn(DAY, draft);
    const saved = { ...savedOn(DAY, draft), closePrice: 990, closeDate: LATER };
    expect(sameWork('box', inputs, saved)).toBe(true);
    expect(sameWork('box', inputs, { ...saved, tradeDate: '2027-01-05' })).toBe(false);
    const blank = blankOf(boxCalculator({}));
    expect(sameWork('box', blank, { ...blank, priced: draft.priced, sizeBy: 'contracts' })).toBe(true);
  });
});
