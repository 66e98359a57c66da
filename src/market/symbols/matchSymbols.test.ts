import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { matchSymbols, symbolMeant } from './matchSymbols';
import { SYMBOL_NAMES } from './symbolNames';

const symbolsFor = (typed, known = []) => matchSymbols(typed, known).map((match) => match.symbol);

test.each([
  [' $spy ', 'SPY'],
  ['^SPX', 'SPX'],
  ['brk-b', 'BRK.B'],
  ['brk.', 'BRK.B'],
  ['nv', 'NVDA'],
  ['apple', 'AAPL'],
  ['google', 'GOOGL'],
  ['facebook', 'META'],
  ['coca cola', 'KO'],
  ['mcdonalds', 'MCD'],
  ['at&t', 'T'],
  ['bank of am', 'BAC'],
  ['disney', 'DIS'],
])('"%s" finds %s first', (typed, symbol) => expect(symbolsFor(typed)[0]).toBe(symbol));

test('every listed symbol is its own best match', () => {
  for (const [symbol, name] of Object.entries(SYMBOL_NAMES)) {
    expect(matchSymbols(symbol.toLowerCase(), [])[0]).toEqual({ symbol, name });
  }
});

test('symbols looked up before lead their equals, but not an exact match', () => {
  expect(symbolsFor('sp', ['SPOT', 'SPCE']).slice(0, 3)).toEqual(['SPOT', 'SPCE', 'SPY']);
  expect(matchSymbols('spy', ['SPYG'])).toEqual([
    { symbol: 'SPY', name: 'SPDR S&P 500 ETF' },
    { symbol: 'SPYG', name: null },
  ]);
});

test.each(['', '  ', '.', '$', 'zzzz', '(*'])('"%s" matches nothing', (typed) => {
  expect(symbolsFor(typed, ['SPY'])).toEqual([]);
});

test('gives at most five matches, each once', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 3 }), (typed) => {
      const symbols = symbolsFor(typed, ['SPY', 'AAPL', 'A']);
      expect(symbols).toEqual([...new Set(symbols)].slice(0, 5));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['apple', 'AAPL'],
  ['Tesla', 'TSLA'],
  ['coca cola', 'KO'],
  ['f', 'F'],
  ['nv', 'NV'],
  ['ford', 'F'],
  ['NIKE', 'NKE'],
  ['visa ', 'V'],
  ['google', 'GOOGL'],
  ['temu', 'PDD'],
  ['palant', 'PLTR'],
  ['$ford', 'FORD'],
  ['bull', 'BULL'],
  ['msci', 'MSCI'],
  ['gold', 'GOLD'],
  ['vfiax', 'VFIAX'],
  ['?', undefined],
])('Enter on "%s" looks up %s', (typed, symbol) => {
  expect(symbolMeant(typed, [])).toBe(symbol);
});
