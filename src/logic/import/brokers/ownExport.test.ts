import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyCampaign } from '../../myWheels/testing/anyCampaign';
import { tradesCsv } from '../../myWheels/tradesCsv';
import { solvedContent } from '../../records/content';
import { recordOf } from '../../records/testing/samples';
import { call, entry, outcome, put, split, wheel } from '../../testing/campaigns';
import { templateCsv } from '../template';
import { campaigns } from '../testing/campaign';
import { imported, ledgerTotals, previewOf } from '../testing/importing';
import { LAYOUTS, rowsOf, schwabFile } from '../testing/layouts';

const POINT = { decimal: '.', group: ',' } as const;
const COMMA = { decimal: ',', group: '.' } as const;
const SEEDED = { seed: 14, numRuns: 60 };

const saved = ({ inputs }, title = '=My wheel') => [recordOf(solvedContent('wheel', inputs), 1, { title })];

function expectRoundTrip(wheels, separators = POINT) {
  const text = tradesCsv(wheels, separators);
  const again = imported(text).sort((a, b) => text.indexOf(a.title) - text.indexOf(b.title));
  expect(tradesCsv(again, separators)).toBe(text);
  expect(again.map(({ title, outputs }) => [title, outputs])).toEqual(
    wheels.map(({ title, outputs }) => [title, outputs]),
  );
  expect(imported(text, again)).toEqual(expect.arrayContaining(again));
}

test('Export trades of any wheel entered by hand imports back unchanged, with either decimal mark', () => {
  fc.assert(
    fc.property(anyCampaign, fc.constantFrom(POINT, COMMA), (inputs, marks) =>
      expectRoundTrip(saved(inputs), marks),
    ),
    SEEDED,
  );
});

test('so does that of imported wheels', () => {
  fc.assert(
    fc.property(campaigns(), (deals) => expectRoundTrip(imported(LAYOUTS.schwab(rowsOf(deals))))),
    SEEDED,
  );
});

test.each([
  [
    'the quick form',
    wheel([call(null, 1.2), call(null, 0.8), put(null, 1)], { costBasis: 50, contracts: 2 }),
  ],
  [
    'a basis beside an assignment',
    wheel([put(48, 1, [outcome('assigned', { lot: 'more' })]), call(52, 1, 'open')], { costBasis: 50 }),
  ],
  ['blanks', wheel([entry('purchase', { shares: 100 }), call(52, null, 'open'), entry('dividend', {})])],
  [
    'a call across a split',
    wheel([call(52, 1, [outcome('assigned', { after: 9 })]), split(1, 4)], { costBasis: 50 }),
  ],
])('and so does %s', (_, inputs) => expectRoundTrip(saved(inputs)));

test('a broker’s basis comes back as the price paid, with the same breakeven', () => {
  const stored = saved(wheel([put(31, 1.3), call(32, 0.5)], { costBasis: 29.7, basisKind: 'broker' }));
  expect(imported(tradesCsv(stored, POINT))).toMatchObject([
    { inputs: { costBasis: 31 }, outputs: { breakevens: [29.2] } },
  ]);
});

test('the marks of an import come back too', () => {
  const rows = [
    '01/15/2026,Buy to Close,ABC 01/16/2026 50.00 C,2,-30',
    '01/20/2026,Sell to Open,ABC 02/20/2026 52.00 C,1,100',
    '01/21/2026,Sell,ABC,50.5,2500',
    '01/22/2026,Security Transfer,ABC,10,',
    '03/02/2026,Stock Merger,ABC,-10,',
  ];
  expectRoundTrip(imported(schwabFile(...rows)));
});

test('the export of wheels that are still stored adds nothing unasked', () => {
  const stored = saved(wheel([call(52, 1)], { ticker: 'XYZ', costBasis: 50 }));
  expect(imported(tradesCsv(stored, POINT), stored)).toEqual(stored);
});

test('the template imports: 5,000 − 150 − 80 + 10 over 100 shares', () => {
  expect(ledgerTotals(imported(templateCsv(COMMA)))).toMatchObject({
    problems: [],
    shares: 100,
    breakeven: 47.8,
  });
});

test('a spreadsheet needs only some columns, in either order, and a wrong action is named', () => {
  const rows = [
    '31 Jan 2026,abc,Sell Put,50,2,1.00',
    '20 Feb 2026,abc,put assigned,50,2,',
    '23 Feb 2026,abc,roll,50,2,1',
  ];
  for (const list of [rows, [...rows].reverse()]) {
    const text = ['Date,Ticker,Action,Strike,Quantity,Price', ...list].join('\n');
    expect(ledgerTotals(imported(text))).toMatchObject({ shares: 200, breakeven: 49 });
    expect(previewOf(text).leftOut).toMatchObject([
      { reason: 'unreadable', ticker: 'ABC', cell: { value: 'roll' } },
    ]);
  }
});

test('an export that a spreadsheet has turned round gives the same wheel', () => {
  const wheels = imported(
    LAYOUTS.schwab(
      rowsOf(fc.sample(campaigns(), { seed: 3, numRuns: 9 }).sort((a, b) => b.length - a.length)[0]),
    ),
  );
  const [header, ...rows] = tradesCsv(wheels, POINT).trimEnd().split('\r\n');
  expect(imported([header, ...rows.reverse()].join('\n')).map(({ outputs }) => outputs)).toEqual(
    wheels.map(({ outputs }) => outputs),
  );
});
