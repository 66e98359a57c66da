import { describe, expect, test } from 'vitest';

import { pricedAt } from '@/logic/myWheels/testing/portfolio';
import { solvedContent } from '@/logic/records/content';
import { lived } from '@/logic/testing/livedWheel';
import { US } from '@/logic/testing/solving';

import { shown } from '../testing/shown';
import { openWords } from './open';
import { assignedFirstText } from './plan';
import { positionLines } from './position';
import { WHEEL_RECORD } from './record';
import { wheelReport } from './report';
import { rowWords } from './rows';

const TODAY = '2027-01-12';
const spaced = (text) => text.replaceAll('\u00a0', ' ');

const campaign = lived({ contracts: 3 })
  .add('put', { strike: 30, premium: 1, date: '2026-11-02', expiry: '2026-11-20' })
  .roll(0, { buyback: 1.5, date: '2026-11-17' }, { strike: 29, premium: 3.4, expiry: '2026-12-18' })
  .close(1, 'assigned')
  .add('call', { strike: 24, premium: 0.8, fees: 6.3, date: '2027-01-04', expiry: '2027-01-15' });
const underWater = campaign.set({ underlyingPrice: 21.5 });

test('a row leads with its count, strike, expiry and own cash, and has the year of another year’s date', () => {
  const { result } = campaign.add('dividend', { price: 0.25, date: '2027-01-08' });
  const rows = result.rows.map((row) => rowWords(row, result, TODAY, US));
  expect(
    rows.map(({ title, cash, detail, standing }) => spaced([title, cash, detail, standing].join(' | '))),
  ).toEqual([
    '3 × 30 put · 20 Nov 2026 | −$150.00 | #1 · 2 Nov 2026 at 1.00 · rolled 17 Nov 2026 at 1.50 | ',
    '3 × 29 put · 18 Dec 2026 | +$1,020.00 | #2 · 17 Nov 2026 at 3.40 · assigned | Breakeven $26.10',
    '3 × 24 call · 15 Jan | +$233.70 | #3 · 4 Jan at 0.80 · open | Breakeven $25.30',
    'Dividend | +$75.00 | #4 · 8 Jan · 0.25 × 300 shares | Breakeven $25.30',
  ]);
});

test.each([
  ['2027-01-12', 21.5, 'Expires 15 Jan, in 3 days', false],
  ['2027-01-15', 25, 'Expires today · in the money', true],
  ['2027-01-16', 21.5, 'Past its expiry of 15 Jan. How did it end?', true],
])('on %s at %d an open option reads “%s”', (today, price, detail, urgent) => {
  const words = openWords(campaign.result.open[0], price, today, US);
  expect([spaced(words.detail), words.urgent]).toEqual([detail, urgent]);
});

describe('a wheel that is down with a net profit', () => {
  test('leads with its total in red, and has nothing in green', () => {
    const report = wheelReport(underWater, US);
    expect(report.headline).toMatchObject({ id: 'total', value: '−$1,146.30', tone: 'red' });
    expect(shown(report)).toMatchObject({
      netProfit: '$1,103.70',
      realized: '$870.00',
      totalReturn: '−12.74%',
    });
    expect(
      [...report.figures, ...positionLines(underWater, US)].filter(({ tone }) => tone === 'green'),
    ).toEqual([]);
  });

  test('says without a price that the shares’ gain or loss is left out', () => {
    expect(wheelReport(campaign, US).figures.find(({ id }) => id === 'netProfit')).toEqual({
      id: 'netProfit',
      label: 'Net profit, before the shares',
      value: '$1,103.70',
    });
  });

  test('has its total and its realized figure in History', () => {
    const content = solvedContent('wheel', underWater.inputs);
    expect(content.outputs).toMatchObject({ total: -1146.3, realized: 870 });
    expect(WHEEL_RECORD.keyFigure(content, US)).toEqual({
      label: 'Total',
      value: '−$1,146.30',
      tone: 'red',
      second: { label: 'Realized', value: '$870.00' },
    });
  });
});

test('the planner says that an open call is about to take the shares at a loss', () => {
  const { result } = lived({ costBasis: 50, underlyingPrice: 44 }).add('call', { strike: 42, premium: 1 });
  expect(assignedFirstText(result.figures.plan, US)).toMatch(
    /open 42 call .* about to go at a loss of \$700\.00/,
  );
});

test('a total at a stale price says so', () => {
  expect(wheelReport(campaign.set(pricedAt('PFE', 21.5)), US, () => true).footnote).toMatchObject({
    text: expect.stringContaining('$21.50, as of 16 Oct 2026 (stale)'),
    tone: 'orange',
  });
});

test('a figure that is a dash names the blank that it waits for', () => {
  expect(wheelReport(underWater.add('put', { strike: 20 }), US).footnote.text).toBe(
    'Entry 4 needs its premium.',
  );
  expect(positionLines(underWater.add('put', { strike: 20, premium: 1 }), US)).toContainEqual(
    expect.objectContaining({ id: 'annualized', working: 'Annualizing needs entry 4’s end date' }),
  );
});
