import { expect, test } from 'vitest';

import { contentOf } from '@/logic/records/content';
import { STRATEGIES } from '@/logic/strategies/catalog';
import { condor, trade, US } from '@/logic/testing/solving';

import { problemText } from '../problems';
import { keyFigure } from '../records';
import { answerOf, shown, worked } from '../testing/shown';
import { strategyBreakdown } from './breakdown';
import { strategyNeeds } from './needs';
import { strategyReport } from './report';
import { marginField } from './screen';

const report = (solved) =>
  strategyReport(solved.strategy, { inputs: solved.inputs, answer: answerOf(solved) }, US);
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
  [
    'a put in the money',
    trade('naked-put', [[90, 19.5]], { underlyingPrice: 71 }),
    /only time value.* \$50\.00/,
    '$70.50',
  ],
  [
    'a spread in the money',
    bullPut({ underlyingPrice: 93 }),
    /needs the price to move.* −\$200\.00/,
    '$94.00',
  ],
  ['a covered wing', condor([94, 95, 105, 110], 2), /No downside risk/, '$107.00'],
])('a note explains %s', (_, solved, note, breakevens) => {
  expect(report(solved).footnote.text).toMatch(note);
  expect(shown(report(solved)).breakevens).toBe(breakevens);
});

test('the breakdown works with the user’s numbers, and leaves out what is not known', () => {
  const solved = bullPut({ fees: 2.6 });
  expect(worked(strategyBreakdown(solved.strategy, solved, US))).toEqual({
    'Net credit per share': ['$1.00', '$1.50 − $0.50'],
    'Net profit': ['$197.40', '$1.00 × 200 shares − $2.60 fees'],
    Capital: ['$802.60', 'The max loss'],
    'Period return': ['24.60%', '$197.40 ÷ $802.60'],
    'Breakeven, before fees': ['$94.00', '$95.00 − $1.00'],
    'Max loss': ['$802.60', '($5.00 width − $1.00) × 200 shares + $2.60 fees'],
  });
});

test('a gain from today is not green while the shares lose against their basis, in History too', () => {
  const solved = covered(24, 0.25, { underlyingPrice: 21.5, contracts: 3, costBasis: 29 });
  const figure = { value: '$825.00', tone: 'primary', second: { label: 'Annualized', value: '14.15%' } };
  expect(report(solved).headline).toMatchObject(figure);
  expect(keyFigure(contentOf('covered-call', solved), US)).toMatchObject(figure);
  expect(report(solved).figures).toContainEqual(
    expect.objectContaining({ id: 'againstBasis', value: '−$1,425.00', tone: 'red' }),
  );
});

test.each([
  [bullPut({ fees: 250 }), /loses money at every price/],
  [trade('naked-call', [[200, 150]], { underlyingPrice: 131.05 }), /per share/],
  [
    trade('naked-put', [[90, 1]], { contracts: 5, margin: 2016, marginWasFor: 1 }),
    /entered for 1 contract\./,
  ],
])('a remark warns of $1', (solved, text) => {
  expect(report(solved).remarks.map((remark) => remark.text)).toEqual([expect.stringMatching(text)]);
});

test.each(STRATEGIES)('each dash of a $id names a blank input, and so does its chart', (strategy) => {
  const legs = strategy.legs.map(({ sketch }) => sketch);
  const full = { underlyingPrice: 100, costBasis: 90, contracts: 2, dte: 30, margin: 4000 };
  const without = (at, part) => legs.map((leg, index) => (index === at ? leg.with(part, null) : leg));
  const cases = [
    ...Object.entries({
      underlyingPrice: 'price',
      contracts: 'contracts',
      dte: 'days',
      margin: 'margin',
    }).map(([field, name]) => [legs, { ...full, [field]: null }, name]),
    ...legs.flatMap((_, at) => ['strike', 'premium'].map((name, part) => [without(at, part), full, name])),
  ];
  for (const [someLegs, more, name] of cases) {
    const solved = trade(strategy.id, someLegs, more);
    const { headline, figures } = report(solved);
    for (const { value, waitsFor } of [headline, ...figures])
      if (value === '—') expect(waitsFor).toMatch(name);
    if (!solved.result.risk) expect(strategyNeeds(strategy, solved.inputs).chart).toMatch(name);
  }
});
