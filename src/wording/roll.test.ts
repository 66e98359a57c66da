import { expect, test } from 'vitest';

import { rollCalculator } from '@/logic/roll/calculator';
import { ROLL, solve, US } from '@/logic/testing/solving';

import { rollContext, rollReport } from './roll';
import { shown } from './testing/shown';

const roll = (more = {}) => solve(rollCalculator, { ...ROLL, ...more });

test('the credit and both yields', () => {
  expect(shown(rollReport(roll(), US))).toEqual({
    netCredit: '$200.00',
    origDaily: '0.6667%',
    newDaily: '0.6667%',
    origAnnual: '243.33%',
    newAnnual: '243.33%',
  });
});

test.each([
  [{}, 'Roll', 'The roll earns 0.6667% of margin a day, at least the original’s 0.6667%.'],
  [{ newDte: 40 }, 'Hold', 'The roll earns 0.500% of margin a day, less than the original’s 0.6667%.'],
  [
    { newDte: 40, margin: null },
    'Hold',
    'The roll earns $5.00 a contract a day, less than the original’s $6.67.',
  ],
  [{ buyback: 3 }, 'Hold', 'The roll brings in no credit.'],
  [{ newDte: null }, '—', expect.stringContaining('The verdict needs')],
])('with %j the verdict is %s, and says what was compared', (more, word, text) => {
  expect(rollReport(roll(more), US).verdict).toMatchObject({ word, reason: { text } });
});

test('a near miss shows enough decimals to tell the two yields apart', () => {
  const reason = (margin) => rollReport(roll({ newPremium: 2.99, margin }), US).verdict.reason.text;
  expect(reason(600_000)).toMatch(/0\.001106% of margin a day, less than the original’s 0\.001111%/);
});

test('a debit is red, and says that the roll costs money', () => {
  expect(rollReport(roll({ buyback: 3.5 }), US)).toMatchObject({
    headline: { value: '−$50.00', tone: 'red' },
    verdict: { word: 'Hold', reason: { text: 'Roll costs money', tone: 'red' } },
  });
});

test('the closed option, both options and holding stand beside the verdict', () => {
  const values = (more) => rollContext(roll(more), US).map(({ value }) => value);
  expect(values({ buyback: 2.5, origDaysHeld: 20 })).toEqual(['−$50.00', '+$250.00', '$25.00']);
  expect(values({ origDaysHeld: 30 })).toEqual(['+$100.00', '+$400.00', '—']);
});
