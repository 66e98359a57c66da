import { expect, test } from 'vitest';

import { STRATEGIES } from '@/logic/strategies/catalog';
import { condor, trade, US } from '@/logic/testing/solving';

import { problemText } from './problems';
import { marginField, strategyBreakdown, strategyReport } from './strategies';
import { answerOf, shown, worked } from './testing/shown';

const report = (solved) => strategyReport(solved.strategy, answerOf(solved), US);
const covered = (strike, premium, more = {}) =>
  trade('covered-call', [[strike, premium]], { underlyingPrice: 100, dte: 30, ...more });
const bullPut = (more) =>
  trade(
    'bull-put-spread',
    [
      [90, 0.5],
      [95, 1.5],
    ],
    { contracts: 2, ...more },
  );

test('a covered call’s profit is labelled as if assigned, with that return beside the yield', () => {
  const words = report(covered(105, 2, { fees: 0 }));
  expect([words.headline.label, words.footnote]).toEqual(['Net profit if assigned', undefined]);
  expect(shown(words)).toEqual({
    netProfit: '$700.00',
    annualized: '24.33%',
    periodReturn: '2.00%',
    breakevens: '$98.00',
    maxProfit: '$700.00',
    maxLoss: '$9,800.00',
    returnIfAssigned: '7.00%',
  });
});

test('only the results that lack an input are dashes', () => {
  expect(shown(report(bullPut()))).toMatchObject({
    credit: '$1.00',
    maxLoss: '$800.00',
    breakevens: '$94.00',
    annualized: '—',
  });
});

test.each(STRATEGIES)('a blank $id is all dashes', ({ id }) => {
  expect(new Set(Object.values(shown(report(trade(id, [])))))).toEqual(new Set(['—']));
});

test('strikes in the wrong order name the cause, and every result is a dash', () => {
  const solved = condor([95, 90, 105, 110], 1);
  expect(problemText(solved.problems['legs.1.strike'], US)).toBe('Must be above the long put’s strike, 95.');
  expect(new Set(Object.values(shown(report(solved))))).toEqual(new Set(['—']));
});

test('a naked call’s loss is unlimited, and its margin is shown per contract', () => {
  const solved = trade('naked-call', [[110, 1]], { contracts: 4, margin: 6000 });
  expect(shown(report(solved)).maxLoss).toBe('Unlimited');
  expect(marginField(solved.result, US)).toMatchObject({
    label: 'Total margin',
    note: '$1,500.00 per contract',
  });
});

test.each([
  ['fees', bullPut({ fees: 1.3 }), /before fees/, '$94.00'],
  ['a call in the money', covered(90, 10.5), /only time value/, '$89.50'],
  ['a call that cannot profit', covered(90, 9), /only time value/, 'None'],
  ['a covered wing', condor([94, 95, 105, 110], 2), /No downside risk/, '$107.00'],
])('a note explains %s', (_, solved, note, breakevens) => {
  expect(report(solved).footnote.text).toMatch(note);
  expect(shown(report(solved)).breakevens).toBe(breakevens);
});

test('the breakdown works with the user’s numbers, and leaves out what is not known', () => {
  const solved = bullPut({ fees: 2.6 });
  expect(worked(strategyBreakdown(solved.strategy, solved, US))).toEqual({
    'Credit a share': ['$1.00', '$1.50 − $0.50'],
    'Net profit': ['$197.40', '$1.00 × 200 shares − $2.60 fees'],
    Capital: ['$802.60', 'The max loss'],
    'Period return': ['24.60%', '$197.40 ÷ $802.60'],
    'Breakeven, before fees': ['$94.00', '$95.00 − $1.00'],
    'Max loss': ['$802.60', '($5.00 width − $1.00) × 200 shares + $2.60 fees'],
  });
});
