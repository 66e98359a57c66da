import { expect, test } from 'vitest';

import { SYMBOL_NAMES } from '@/market/symbols/symbolNames';
import { INDEX_SYMBOLS } from '@contract/symbol';

import { readData, readTable } from './outsideData';

// The SEC lists no indices and few funds, and the fund list lacks these, launched in 2021 and 2022.
const NEWER_FUNDS = ['BITO', 'JEPQ', 'NVDL', 'TSLL'];

const registered = [
  ...JSON.parse(readData('symbols/sec_company_tickers_exchange_2026-08-22.json')).data.map(
    ([, name, ticker]) => ({
      symbol: ticker.replace('-', '.'),
      name,
    }),
  ),
  ...readTable('symbols/financedatabase_us_etfs_2026-08.csv'),
];
const namesOf = (symbol) => registered.filter((row) => row.symbol === symbol).map((row) => row.name);
const letters = (text) => text.toLowerCase().replace(/[^a-z0-9]/g, '');

test('lists some 400 symbols', () => {
  expect(Object.keys(SYMBOL_NAMES).length).toBeGreaterThanOrEqual(400);
});

test('every symbol is registered, but for the indices and the newer funds', () => {
  const unregistered = Object.keys(SYMBOL_NAMES).filter((symbol) => namesOf(symbol).length === 0);
  expect(unregistered.sort()).toEqual([...INDEX_SYMBOLS, ...NEWER_FUNDS].sort());
});

test("each name's first word is in the registered name, so no symbol has passed to another issuer", () => {
  const mismatched = Object.entries(SYMBOL_NAMES).filter(([symbol, name]) => {
    const names = namesOf(symbol);
    return names.length > 0 && !names.some((other) => letters(other).includes(letters(name.split(' ')[0])));
  });
  expect(mismatched).toEqual([]);
});
