import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { finished, fixture, imported, ledgerTotals, previewOf, refusalOf } from '../testing/importing';
import { LAYOUTS } from '../testing/layouts';
import { readDate } from './dates';
import { readNumber } from './numbers';
import { readFile } from './readFile';

const BROKERS = Object.keys(LAYOUTS);
const SCHWAB = 'Date,Action,Symbol,Description,Quantity,Price,Fees & Comm,Amount';
const entriesOf = (text: string) => imported(text).map(({ inputs }) => inputs.cycles);

function resaved(text: string, cell: (text: string) => string, delimiter = ';') {
  const rows = Papa.parse<string[]>(text, { delimiter: ',' }).data;
  return Papa.unparse(
    rows.map((row) => row.map(cell)),
    { delimiter },
  );
}

const decimalComma = (cell: string) =>
  /^[-($]*[\d,.]+\)?$/.test(cell) ? cell.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.')) : cell;
const dayFirst = (cell: string) =>
  cell.replace(/^(\d+)\/(\d+)\/(\d{4})$/, '$2.$1.$3').replace(/^(\d{4})-?(\d\d)-?(\d\d)(?=$|, )/, '$3/$2/$1');

const AS_SAVED: Record<string, (text: string) => string> = {
  'a BOM and CRLF': (text) => `\ufeff${text.replace(/\n/g, '\r\n')}`,
  'mixed line ends': (text) => text.replace('\n', '\r\n'),
  'title and footer rows': (text) => `My trades\nExported on,30 June\n\n${text}\n\nEnd of report`,
  tabs: (text) => resaved(text, String, '\t'),
  'semicolons and decimal commas': (text) => `sep=;\n${resaved(text, decimalComma)}`,
  'dates with the day first': (text) => resaved(text, dayFirst),
  'columns in reverse': (text) =>
    Papa.unparse(Papa.parse<string[]>(text, { delimiter: ',' }).data.map((row) => row.reverse())),
};

describe.each(BROKERS)('%s', (broker) => {
  const text = fixture(broker);

  // The worked example of docs/wheel.md, less 12.00 of tax: 8,880 + 7.80 − 80 + 12.
  test('gives the worked wheel', () => {
    const wheels = imported(text);
    const { cash, ...rest } = ledgerTotals(wheels);
    expect({ cash: cash.toNumber(), ...rest }).toEqual({
      cash: -8819.8,
      shares: 200,
      breakeven: 44.4,
      problems: [],
    });
    expect(wheels).toHaveLength(1);
    expect(wheels[0].outputs).toMatchObject({ capital: 10_000, allInBreakeven: 44.099 });
    expect(wheels[0].inputs.cycles).toMatchObject([
      {
        type: 'put',
        date: '2026-01-05',
        strike: 50,
        contracts: 2,
        premium: 1.5,
        fees: 1.3,
        outcomes: [{ kind: 'boughtBack', buyback: 2.4, rolledTo: 2 }],
      },
      {
        type: 'put',
        date: '2026-02-13',
        expiry: '2026-03-20',
        outcomes: [{ kind: 'assigned', date: '2026-03-20' }],
      },
      {
        type: 'call',
        date: '2026-03-23',
        outcomes: [{ kind: 'boughtBack', date: '2026-04-08', buyback: 0.2 }],
      },
      { type: 'dividend', date: '2026-05-08', amount: 80 },
      { type: 'cash', amount: -12 },
      { type: 'call', date: '2026-05-18', expiry: '2026-07-02', outcomes: [{ kind: 'open' }] },
    ]);
  });

  test('keeps nothing of the account', () => {
    expect(JSON.stringify(imported(text))).not.toMatch(/7734|Rainy|25000|INVENTED|ALPHABRAVO/i);
  });

  test.each(Object.keys(AS_SAVED))('reads the same with %s', (how) => {
    expect(entriesOf(AS_SAVED[how](text))).toEqual(entriesOf(text));
  });
});

test('every row that is left out has its line and its reason', () => {
  expect(
    previewOf(fixture('schwab')).leftOut.map(({ line, reason, ticker }) => [line, reason, ticker]),
  ).toEqual([
    [1, 'notATrade', null],
    [6, 'moneyFund', 'SWVXX'],
    [7, 'indexOption', 'SPXW'],
    [11, 'noOptionSold', 'DEF'],
    [17, 'account', null],
    [18, 'notATrade', null],
  ]);
  expect(previewOf(fixture('robinhood')).leftOut[0]).toMatchObject({ line: 15, reason: 'account' });
});

test.each([
  ['"$1.10","$1.30","$218.70"', '"$1.10","$1.30","#VALUE!"', 'Amount', '#VALUE!'],
  ['"$1.10","$1.30","$218.70"', '"$1.10","$1.30","-$218.70"', 'Amount', '-$218.70'],
  ['"2","$1.10"', '"1.5","$1.10"', 'Quantity', '1.5'],
  ['"05/18/2026"', '"02/30/2026"', 'Date', '02/30/2026'],
])('a damaged cell is named, and its ticker is warned of: %s as %s', (sound, damaged, column, value) => {
  const { leftOut, offers } = previewOf(fixture('schwab').replace(sound, damaged));
  expect(leftOut).toContainEqual({ line: 3, reason: 'unreadable', ticker: 'ABC', cell: { column, value } });
  expect(offers[0].warnings).toEqual([{ kind: 'unreadable', count: 1 }]);
});

test('a payment under a mangled symbol is not taken for the account’s own', () => {
  const { leftOut } = previewOf(fixture('schwab').replace('"NRA Tax Adj","ABC"', '"NRA Tax Adj","ABC."'));
  expect(leftOut).toContainEqual({
    line: 4,
    reason: 'unreadable',
    ticker: null,
    cell: { column: 'Symbol', value: 'ABC.' },
  });
});

test.each([
  ['empty', ''],
  ['empty', '\ufeff\r\n,,,\r\n'],
  ['pdf', '%PDF-1.7\n%\ufffd'],
  ['workbook', 'PK\x03\x04\x14\0'],
  ['workbook', '\ufffd\ufffd\x11\u0871\x1a\ufffd'],
  ['utf16', '\ufffd\ufffdD\0a\0t\0e\0'],
  ['json', '{"format":2}'],
  ['markup', '<FlexQueryResponse queryName="x">'],
  ['positions', '"Positions for account X as of today"\n\n"Symbol","Description","Quantity","Price"'],
  [
    'positions',
    'Account Number,Account Name,Symbol,Description,Quantity,Last Price,Current Value\nZ1,A,ABC,A,1,2,2',
  ],
  ['positions', 'ClientAccountID,CurrencyPrimary,Symbol,Quantity,MarkPrice,PositionValue\nU1,USD,ABC,1,2,2'],
  ['thinkorswim', 'Account Statement for 1 since 1/1/26\n\nCash Balance\nDATE,TIME,TYPE'],
  ['etrade', 'For Account:,1\n\nActivity/Trade Date,Transaction Date,Settlement Date,Activity Type'],
  ['webull', 'Name,Symbol,Side,Status,Filled,Total Qty'],
  ['oldTastytrade', 'Date/Time,Transaction Code,Transaction Subcode,Symbol'],
  ['ibkrHistory', 'Statement,Header,Field Name,Field Value\nTransaction History,Header,Date,Account'],
  ['ibkrTranslated', 'Statement,Header,Feldname,Feldwert\nTransaktionen,Header,DataDiscriminator,Kategorie'],
  ['unknown', 'name,age\nAda,36'],
  ['noRows', SCHWAB],
  ['missingColumn', `${SCHWAB.replace(',Amount', '')}\n01/05/2026,Buy,ABC,,1,$1.00,`],
  ['currency', fixture('tastytrade').replace(/USD/g, 'EUR')],
  ['currency', fixture('ibkr-statement').replace(/,USD,/g, ',CAD,')],
  ['currency', fixture('schwab').replace('"$218.70"', '"€218.70"')],
  ['openQuote', fixture('fidelity').replace('FOREIGN TAX', '"FOREIGN TAX')],
])('is refused by name: %s', (cause, text) => expect(refusalOf(text)?.cause).toBe(cause));

describe('where nothing in the file settles it', () => {
  const sale = (date: string, expiry = '12/18/2026') =>
    `${SCHWAB}\n${date},Sell to Open,ABC ${expiry} 50.00 P,,1,$1.00,,$100.00`;

  test('a date is month first, as the broker writes it', () =>
    expect(previewOf(sale('03/04/2026')).first).toBe('2026-03-04'));

  test.each([
    sale('03.04.2026'),
    sale('09/01/2026', '01/16/2026'),
    `${sale('03/04/2026')}\n13/04/2026,Buy,ABC,,1,,,-$1\n04/14/2026,Buy,ABC,,1,,,-$1`,
  ])('a date that a spreadsheet has rewritten is refused', (text) =>
    expect(refusalOf(text)).toMatchObject({ cause: 'ambiguousDate', line: 2, column: 'Date' }),
  );

  test('a number is refused', () => {
    const text = `${SCHWAB.replace(/,/g, ';')}\n01/15/2026;Buy;ABC;;1.000;;;-5000`;
    expect(refusalOf(text)).toEqual({
      cause: 'ambiguousNumber',
      line: 2,
      column: 'Quantity',
      value: '1.000',
    });
  });
});

test.each([
  ['-$13,200.00', -13200],
  ['($620.80)', -620.8],
  ['$-5.10', -5.1],
  ['620,80-', -620.8],
  ['−1 234,5', -1234.5],
  ['1.234.567', 1234567],
  ['65,317741935', 65.31774193],
  ['1.5E+2', 150],
  ['0.772', 0.772],
  ['NaN', null],
  ['about 5', null],
  ['1,2,3', null],
  ['1e99', null],
])('the number %s', (text, value) => {
  const { us, eu } = readNumber(text);
  expect(us ?? eu).toBe(value);
});

test.each([
  '2026-01-31',
  '2026/1/31',
  '20260131;162000',
  '2026-01-31, 16:20:00',
  '1/31/26',
  '31.01.2026',
  '31 Jan 2026',
  '31-Jan-26',
  'Jan-31-2026',
  'January 31, 2026',
  '46053',
  '2026-02-01T11:00:00+1300',
  '2026-01-31T06:30:00-0800',
])('the date %s', (text) => {
  const { us, eu } = readDate(text);
  expect(us ?? eu).toBe('2026-01-31');
});

test('a file longer than one slice loses no row and keeps its line numbers', () => {
  const [header, ...rest] = fixture('robinhood').trimEnd().split('\n');
  const body = `${rest.slice(0, 13).join('\n')}\n`;
  const { fills } = finished(readFile(`${header}\n${body.repeat(600)}`));
  expect(fills).toHaveLength(11 * 600);
  expect(fills.at(-1).line).toBe(1 + 13 * 600);
});
