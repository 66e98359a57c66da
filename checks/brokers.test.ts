import { readdirSync } from 'node:fs';

import { BigNumber } from 'bignumber.js';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { imported, ledgerTotals, previewOf } from '../src/logic/import/testing/importing';
import { dataPath, readData } from './outsideData';

const FILES = readdirSync(dataPath('brokers')).filter((name) => name.endsWith('.csv'));
const textOf = (name: string) => readData(`brokers/${name}`);
const money = (text = '') =>
  new BigNumber(
    text
      .replace('−', '-')
      .replace(/^\(/, '-')
      .replace(/[$,) ]|^--$/g, '') || 0,
  );

const EXPECTED = [
  ...readData('brokers/README.md').matchAll(/^\| (\S+\.csv) \| ([A-Z]+) \| (\S+) \| (\S+) \|/gm),
].map(([, file, ticker, shares, cash]) => ({
  file,
  ticker,
  shares: money(shares).toNumber(),
  cash: money(cash).toFixed(2),
}));

/** Every row under the header that was last seen above it. */
function rowsOf(text: string): Record<string, string>[] {
  let header: string[] = [];
  return Papa.parse<string[]>(text).data.flatMap((row) => {
    const cells = row.map((cell) => cell.trim());
    if (!cells.some((cell) => /^(Symbol|Instrument)$/.test(cell)))
      return Object.fromEntries(header.map((name, at) => [name, cells[at] ?? '']));
    header = cells;
    return [];
  });
}

/** A row's ticker and cash, read without the app's code. */
const STRAIGHT: Record<
  string,
  (row: Record<string, string>) => [symbol: string | undefined, ...amounts: string[]]
> = {
  schwab: (row) => [row.Symbol, row.Amount],
  fidelity: (row) => [row.Symbol, row.Amount ?? row['Amount ($)']],
  robinhood: (row) => [row.Instrument, row.Amount],
  tastytrade: (row) => [row.Symbol, row.Value, row.Commissions, row.Fees],
  'ibkr-activity': (row) =>
    row.DataDiscriminator === 'Order' ? [row.Symbol, row.Proceeds, row['Comm/Fee']] : [''],
  // The statement of funds is a second account of all the cash, apart from the trades that the app reads.
  'ibkr-flex': (row) => (row.ActivityCode ? [row.Symbol, row.Amount] : ['']),
};

function cashInFile(name: string, ticker: string) {
  const read = Object.entries(STRAIGHT).find(([broker]) => name.startsWith(broker))![1];
  const amounts = rowsOf(textOf(name))
    .map(read)
    .flatMap(([symbol = '', ...cells]) => (/^-?([A-Z]+)/.exec(symbol)?.[1] === ticker ? cells : []));
  return BigNumber.sum(0, ...amounts.map(money)).toFixed(2);
}

test('the list of expected totals is read whole', () => expect(EXPECTED).toHaveLength(15));

describe.each(FILES)('%s', (name) => {
  const wheels = imported(textOf(name));
  const totalsOf = (ticker: string) => ledgerTotals(wheels.filter(({ inputs }) => inputs.ticker === ticker));

  for (const { ticker, shares, cash } of EXPECTED.filter(({ file }) => file === name)) {
    test(`${ticker} has its expected shares and cash`, () => {
      const totals = totalsOf(ticker);
      expect({ shares: totals.shares, cash: totals.cash.toFixed(2) }).toEqual({ shares, cash });
    });
  }

  test('every row is read, and every offered ticker plays and reconciles to the cent', () => {
    const { offers, leftOut } = previewOf(textOf(name));
    expect(leftOut.filter(({ reason }) => reason === 'unreadable')).toEqual([]);
    const found = offers.map(({ ticker, cash }) => {
      const totals = totalsOf(ticker);
      return [ticker, totals.cash.toFixed(2), new BigNumber(cash).toFixed(2), totals.problems];
    });
    expect(found).toEqual(
      offers.map(({ ticker }) => [ticker, cashInFile(name, ticker), cashInFile(name, ticker), []]),
    );
  });

  test('a second import finds nothing new', () => {
    expect(previewOf(textOf(name), wheels).offers.filter(({ newRows }) => newRows > 0)).toEqual([]);
  });
});
