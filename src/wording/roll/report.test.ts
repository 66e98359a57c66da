import { expect, test } from 'vitest';

import { roll as saved } from '@/logic/records/testing/samples';
import { rollCalculator } from '@/logic/roll/calculator';
import { TESTED_PUTS } from '@/logic/roll/testing/rolls';
import { ROLL, solve, US } from '@/logic/testing/solving';

import { defaultTitle, keyFigure } from '../records';
import { answerOf, shown, worked } from '../testing/shown';
import { rollBreakdown } from './breakdown';
import { rollPosition } from './position';
import { rollReport } from './report';

const roll = (more = {}) => answerOf(solve(rollCalculator, { ...ROLL, ...more }));
const report = (more) => rollReport(roll(more), US);
const DEEPER = { ...TESTED_PUTS, newStrike: 90, newPremium: 19.5 };

test('the credit, both yields, and holding against rolling from today', () => {
  expect(shown(report({ origDaysHeld: 20 }))).toEqual({
    netCredit: '$200.00',
    origDaily: '0.6667%',
    newDaily: '0.6667%',
    origAnnual: '243.33%',
    newAnnual: '243.33%',
    holdPerDay: '$10.00',
    rollPerDay: '$10.00',
  });
});

const SAME = ' Assumes the same strike.';

test.each([
  [{}, 'Roll', `The roll yields 243.33% a year, at least the original trade’s 243.33%.${SAME}`],
  [
    { newDte: 40, origStrike: 80 },
    'Hold',
    `The roll yields 182.50% a year, less than the original trade’s 243.33%.${SAME}`,
  ],
  [
    { newDte: 40, margin: null },
    'Hold',
    `The roll yields $5.00 a day per contract, less than the original trade’s $6.67.${SAME}`,
  ],
  [DEEPER, 'Hold', 'The roll yields 3.11% a year, less than the original trade’s 36.50%.'],
  [{ ...DEEPER, underlyingPrice: null }, 'Roll', expect.stringMatching(/106\.80%.* Add the price/)],
  [{ buyback: 3 }, 'Hold', 'The roll brings in no credit.'],
  [{ newDte: null }, '—', 'The verdict needs the new days.'],
  [{ origDaysHeld: 31 }, '—', 'Fix the field in red first.'],
])('with %j the verdict is %s, and says what was compared', (more, word, text) => {
  const { verdict, headline } = report(more);
  expect(verdict).toMatchObject({ word, reason: { text } });
  expect(headline.second.value).toBe(word);
});

test('a near miss shows enough decimals to tell the two yields apart', () => {
  expect(report({ newPremium: 2.99, margin: 600_000 }).verdict.reason.text).toMatch(/0\.40% .* 0\.41%/);
  expect(report({ newPremium: 2.99, margin: 6_000_000 }).verdict.reason.text).toMatch(/0\.040% .* 0\.041%/);
});

test('a debit is red, and says that the roll costs money', () => {
  expect(report({ buyback: 3.5 })).toMatchObject({
    headline: { value: '−$50.00', tone: 'red' },
    verdict: { word: 'Hold', reason: { text: 'Roll costs money', tone: 'red' } },
  });
});

test('a credit is not green while the position is at a loss, in History too', () => {
  expect([report().headline.tone, report(DEEPER).headline.tone]).toEqual(['green', 'primary']);
  expect(keyFigure(saved(DEEPER), US)).toEqual({
    label: 'Hold · Net credit',
    value: '$2,060.00',
    tone: 'primary',
    second: { label: 'Annualized', value: '3.11%' },
  });
  expect(defaultTitle(saved({ ...DEEPER, ticker: 'KO' }), US)).toBe('KO roll 80 put to 90, 44 days');
});

test('a dash names its input, and no filled one', () => {
  const waiting = (more) => report(more).figures.map(({ waitsFor }) => waitsFor);
  expect(waiting({ margin: null })).toEqual(['margin', 'margin', 'days held', 'margin', 'margin', undefined]);
  expect(new Set(waiting({ origDaysHeld: 31 }))).toEqual(new Set([undefined]));
});

test.each([
  [{ origDaysHeld: 10, newDte: 7 }, /expires 13 days before the one you hold/],
  [{ ...DEEPER, newPremium: 18 }, /new premium is below its intrinsic value.* a put/],
])('%j gets a remark', (more, text) => {
  expect(report(more).remarks.map((remark) => remark.text)).toEqual([expect.stringMatching(text)]);
});

test('the position after the roll', () => {
  const lines = rollPosition(roll(DEEPER), US).map(({ value, tone, working }) => [value, working ?? tone]);
  expect(lines).toEqual([
    ['−283.3%', undefined],
    ['−$1,360.00', 'red'],
    ['+$2,540.00', 'primary'],
    ['−$1,260.00', 'red'],
    ['$77.30', 'From $77.60, before fees'],
    ['$18,000.00', '$2,000.00 more to pay than today’s $16,000.00'],
  ]);
});

test('the breakdown shows where the time value comes from', () => {
  expect(report(DEEPER).footnote.text).toMatch(
    '$60.00 of time value, not the $2,000.00 of intrinsic value sold',
  );
  expect(worked(rollBreakdown(roll({ ...DEEPER, newContracts: 3, fees: 5 }), US))).toMatchObject({
    'Net roll credit': ['$4,005.00', '$19.50 × 100 × 3 contracts − $9.20 × 100 × 2 contracts − $5.00 fees'],
    'Time value in the buyback': ['$0.20', '$9.20 − $9.00 intrinsic'],
    'Time value gained': ['$105.00', '$0.50 × 100 × 3 contracts − $0.20 × 100 × 2 contracts − $5.00 fees'],
  });
});
