import { expect, test } from 'vitest';

import { createFormat } from '@/logic/numbers/format';

import { priceNote, searchWarning } from './ticker';

const format = createFormat({ decimal: '.', group: ',' });
const NEEDS_CONNECTION = 'Price lookup needs a connection; enter the price by hand';
const quote = { symbol: 'SPY', price: 499, asOf: '2025-03-07', fetchedAt: '2025-03-07T21:00:00Z' };
const blank = { ticker: 'SPY', underlyingPrice: null, quote: null };
const failed = (failure, found = null) => ({ symbol: 'SPY', state: 'ended', found, failure });
const noteOf = (priced, attempt) => priceNote(priced, attempt, () => false, format);

test.each([
  ['offline', NEEDS_CONNECTION],
  ['unreachable', `The lookup service could not be reached. ${NEEDS_CONNECTION}`],
  ['sourceDown', `The data source gave no usable answer. ${NEEDS_CONNECTION}`],
  ['stayOffline', 'Stay offline is on, in Settings → Your data. Enter the price by hand'],
  ['noBackend', 'This version of the app makes no lookups. Enter the price by hand'],
])('with no price to fall back on, %s says why and what to do', (failure, text) => {
  expect(noteOf(blank, failed(failure))).toEqual({ text, kind: 'warning' });
});

test('a dated price keeps its date beside a failure, or a symbol that has since gone', () => {
  const dated = { ...blank, underlyingPrice: 499, quote };
  expect(noteOf(dated, null)).toEqual({ text: 'SPY price as of 7 Mar 2025', kind: 'status' });
  expect(noteOf(dated, failed('offline', quote)).text).toBe(
    'SPY price as of 7 Mar 2025. There is no connection.',
  );
  expect(noteOf(dated, { symbol: 'SPY', state: 'unknown' })).toEqual({
    text: 'SPY price as of 7 Mar 2025. Unknown symbol SPY.',
    kind: 'warning',
  });
});

test('a search warns only of a barrier, or of no match', () => {
  expect([searchWarning(null, 2), searchWarning('offline', 2)]).toEqual([null, NEEDS_CONNECTION]);
  expect(searchWarning(null, 0)).toMatch('No match');
});
