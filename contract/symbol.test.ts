import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { normalizeSymbol } from './symbol';

test.each([
  ['spy', 'SPY'],
  [' SPY ', 'SPY'],
  ['$SPY', 'SPY'],
  ['brk-b', 'BRK.B'],
  ['BRK.B', 'BRK.B'],
  ['BRK/B', 'BRK.B'],
  ['^SPX', 'SPX'],
  ['.spx', 'SPX'],
  ['f', 'F'],
])('reads "%s" as %s', (typed, symbol) => expect(normalizeSymbol(typed)).toBe(symbol));

test.each([
  '',
  ' ',
  '$',
  '$$SPY',
  '123',
  '^DAX',
  'SP Y',
  'BRK..B',
  'BRK.',
  '../SPY',
  'SPY?x',
  'S\nPY',
  'ß',
  'MICROSOFT',
])('refuses %j', (typed) => expect(normalizeSymbol(typed)).toBeNull());

test('a symbol is its own spelling and needs no escaping in an address', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'abSPY1.-/^$_ %?é'), maxLength: 7 });
  fc.assert(
    fc.property(typed, (text) => {
      const symbol = normalizeSymbol(text);
      fc.pre(symbol !== null);
      expect([normalizeSymbol(symbol), encodeURIComponent(symbol)]).toEqual([symbol, symbol]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
