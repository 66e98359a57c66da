import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { expect, test } from 'vitest';

import { everyKind, recordOf, roll } from '../records/testing/samples';
import { csvSample, csvText } from './csv';

const US = { decimal: '.', group: ',' } as const;
const GERMAN = { decimal: ',', group: '.' } as const;

const rowsIn = (text, delimiter = ',') =>
  parse(text, { header: true, delimiter, newline: '\r\n', skipEmptyLines: true }).data;
const rowOf = (content, changes = {}) => rowsIn(csvText([recordOf(content, 1, changes)], US))[0];

test('has a BOM, CR LF line ends and the same header whatever it holds', () => {
  const headers = Object.values(everyKind()).map(
    (content) => csvText([recordOf(content, 1)], US).split('\r\n')[0],
  );
  expect(new Set(headers).size).toBe(1);
  expect(headers[0]).toMatch(/^\ufeffid,kind,strategy,title,createdAt,/);
  expect(csvText([], US)).toBe(`${headers[0]}\r\n`);
});

test.each([
  [
    'coveredCall',
    {
      strategy: 'covered-call',
      ticker: 'SPY',
      shortCallStrike: '105',
      periodReturn: '0.02',
      annualized: '0.2433333333',
      breakeven: '98',
      rate: '',
    },
  ],
  ['nakedCall', { maxLoss: 'Unlimited', margin: '1500' }],
  ['bullPutSpread', { longPutPremium: '0.5', shortPutStrike: '95', contracts: '2', maxLoss: '800' }],
  ['ironCondor', { breakeven: '93', upperBreakeven: '107', longCallStrike: '110' }],
  ['wheel', { cycles: '4', breakeven: '44.4', allInBreakeven: '44.039', shares: '200' }],
  ['roll', { kind: 'roll', strategy: '', netCredit: '200', verdict: 'roll', maxLoss: '' }],
  [
    'loan',
    {
      currency: 'USD',
      side: 'borrow',
      premium: '95000',
      rate: '0.0526315789',
      refRate: '0.0431',
      refDate: '2025-03-13',
    },
  ],
  ['deposit', { currency: 'EUR', side: 'lend', refName: 'ESTR' }],
  ['inverse', { mode: 'inverse', targetRate: '0.05' }],
  ['sizing', { capital: '100000', riskPct: '20', maxContracts: '6', reserve: '80000' }],
])('%s fills its columns', (name, cells) => {
  expect(rowOf(everyKind()[name])).toMatchObject(cells);
});

test.each(['=1+1', '+1', '-100', '@SUM(A1)', ' =1+1', '=1+1\nmore', '\t=1'])(
  'the title %j stays text',
  (title) => {
    expect(rowOf(roll(), { title }).title).toBe(`'${title}`);
  },
);

test('a negative amount stays a number, with either decimal mark', () => {
  const debit = [recordOf(roll({ buyback: 4.005 }), 1)];
  expect(csvText(debit, US)).toContain(',-100.5,');
  expect(csvText(debit, GERMAN)).toContain(';-100,5;');
});

test('a tiny number has no exponent', () => {
  expect(rowOf(roll({ origPremium: 0.00000001 })).origPremium).toBe('0.00000001');
});

test('any title comes back whole, in one row', () => {
  const awkward = fc.constantFrom('"', ',', ';', '\r\n', '\n', '€', '😀', 'a', ' ');
  fc.assert(
    fc.property(fc.string({ unit: awkward }), fc.boolean(), (rest, german) => {
      const title = `T${rest}`;
      const rows = rowsIn(
        csvText([recordOf(roll(), 1, { title })], german ? GERMAN : US),
        german ? ';' : ',',
      );
      expect(rows).toMatchObject([{ title, netCredit: '200' }]);
    }),
    { seed: 5 },
  );
});

test('the preview shows the file’s own cells', () => {
  const records = Object.values(everyKind()).map((content, number) => recordOf(content, number));
  const rows = rowsIn(csvText(records, GERMAN), ';');
  const sample = csvSample(records, GERMAN);
  expect(sample[0].name).toBe('title');
  for (const { name, cells } of sample) expect(cells).toEqual(rows.map((row) => row[name]));
});
