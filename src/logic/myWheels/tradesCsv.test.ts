import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { expect, test } from 'vitest';

import {
  boughtPut,
  call,
  CALLED_AWAY,
  entry,
  outcome,
  put,
  split,
  wheel,
  workedWheel,
} from '../testing/campaigns';
import { anyCampaign } from './testing/anyCampaign';
import { saved } from './testing/portfolio';
import { tradesCsv } from './tradesCsv';

const POINTS = { decimal: '.', group: ',' } as const;
const COMMAS = { decimal: ',', group: '.' } as const;

const linesOf = (records, separators: typeof POINTS | typeof COMMAS = POINTS) =>
  tradesCsv(records, separators).trimEnd().split('\r\n');
const rowsOf = (...records) =>
  parse<Record<string, string>>(tradesCsv(records, POINTS), { header: true, skipEmptyLines: true }).data;

test('the worked wheel is one row an event, with its cash and where it stood afterwards', () => {
  expect(linesOf([saved(workedWheel(CALLED_AWAY, { ticker: 'KO' }))])).toEqual([
    '\ufeffwheel,ticker,date,action,strike,expiry,quantity,price,fees,cash,shares,breakeven,note',
    'KO wheel,KO,2026-01-05,sell put,50,,2,1.5,1.3,298.7,0,48.5,',
    'KO wheel,KO,2026-02-13,buy back put,50,,2,2.4,1.3,-481.3,0,,',
    'KO wheel,KO,2026-02-13,sell put,48,,2,2.7,1.3,538.7,0,46.2,',
    'KO wheel,KO,2026-03-20,put assigned,48,,2,48,0,-9600,200,46.2,',
    'KO wheel,KO,2026-03-23,sell call,49,,2,0.9,1.3,178.7,200,45.3,',
    'KO wheel,KO,2026-04-08,buy back call,49,,2,0.2,1.3,-41.3,200,45.5,',
    'KO wheel,KO,2026-05-08,dividend,,,200,0.4,0,80,200,45.5,',
    'KO wheel,KO,2026-05-18,sell call,49,,2,1.1,1.3,218.7,200,44.4,',
    'KO wheel,KO,2026-07-02,call assigned,49,,2,49,0,9800,0,,',
  ]);
});

test('a typed basis, other fees, a hedge, a split and other cash each have their row', () => {
  const entries = [
    call(null, 1),
    boughtPut(45, 0.4, [outcome('boughtBack', { buyback: 0.1 })]),
    split(2, 3),
    entry('cash', { amount: -3 }),
  ];
  const rows = rowsOf(saved(wheel(entries, { costBasis: 50, contracts: 1, fees: 2 })));
  expect(rows.map(({ action, cash, shares, note }) => [action, cash, shares, note].join())).toEqual([
    'starting shares,-5000,100,',
    'fees,-2,100,',
    'sell call,100,100,',
    'call expired,0,100,',
    'buy put,-40,100,',
    'sell bought put,10,100,',
    'split,0,150,3 for 2',
    'other cash,-3,150,',
  ]);
});

test('what is not known stays blank, and a merger ends the breakevens', () => {
  const rows = rowsOf(
    saved(wheel([put(10, 1, 'assigned'), entry('event', { mark: 'merger' }), call(12, null)])),
  );
  expect(rows.slice(1, 4).map(({ cash, breakeven, note }) => [cash, breakeven, note].join())).toEqual([
    '-1000,9,',
    '0,,merger',
    ',,',
  ]);
});

test('titles stay text and tell wheels apart, and a decimal comma brings semicolons', () => {
  const titled = (title) => saved(wheel([put(7.5, 0.25, 'open')], { ticker: 'F' }), 0, { title });
  expect(linesOf(['=1+1', 'a; b', 'a; b'].map(titled), COMMAS).slice(1)).toEqual(
    ["'=1+1", '"a; b"', '"a; b (2)"'].map((name) => `${name};F;;sell put;7,5;;1;0,25;0;25;0;7,25;`),
  );
});

test('a wheel’s cash adds up to its net profit, less what its shares cost', () => {
  const addsUp = (answer) => {
    const { netProfit, books } = answer.result.figures;
    const cash = rowsOf(saved(answer)).reduce((total, row) => total + Number(row.cash), 0);
    expect(cash).toBeCloseTo(netProfit.minus(books.shareCost).toNumber(), 4);
  };
  fc.assert(fc.property(anyCampaign, addsUp), { seed: 12, numRuns: 100 });
});
