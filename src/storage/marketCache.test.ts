import { expect, test } from 'vitest';

import { createMarketCache } from './marketCache';

const fetchedAt = '2025-03-14T21:00:00.000Z';
const BRK = { symbol: 'BRK.B', price: 487.65, asOf: '2025-03-14', fetchedAt };
const ESTR = { name: 'ESTR', ratePct: -0.549, effectiveDate: '2019-10-01', fetchedAt };

const cacheOver = (entries) =>
  createMarketCache({
    getItem: async (key) => entries[key] ?? null,
    setItem: async (key, value) => void (entries[key] = value),
    getAllKeys: async () => Object.keys(entries),
  });

test('keeps one entry for each quote and rate, across a restart', async () => {
  const entries = { settings: '{}' };
  await cacheOver(entries).writeQuote(BRK);
  await cacheOver(entries).writeRate(ESTR);
  expect(Object.keys(entries)).toEqual(['settings', 'quote:BRK.B', 'rate:ESTR']);

  const cache = cacheOver(entries);
  expect([await cache.readQuote('BRK.B'), await cache.readRate('ESTR')]).toEqual([BRK, ESTR]);
  expect([await cache.readQuote('SPY'), await cache.readRate('SOFR')]).toEqual([null, null]);
  expect(await cache.symbols()).toEqual(['BRK.B']);
});

test.each([
  '{"symbol":',
  'null',
  JSON.stringify({ ...BRK, price: null }),
  JSON.stringify({ ...BRK, fetchedAt: 'yesterday' }),
  JSON.stringify({ ...BRK, symbol: 'SPY' }),
])('reads the damaged entry %s as missing', async (text) => {
  expect(await cacheOver({ 'quote:BRK.B': text }).readQuote('BRK.B')).toBeNull();
});

test('does not take one rate for the other', async () => {
  expect(await cacheOver({ 'rate:SOFR': JSON.stringify(ESTR) }).readRate('SOFR')).toBeNull();
});
