import { expect, test, vi } from 'vitest';

import { delayedMarket, fixedMarket, throwingMarket } from './fakes';
import { createLookups } from './lookups';

const NOW = '2025-03-14T21:00:00.000Z';
const SPY = { symbol: 'SPY', price: 512.34, asOf: '2025-03-14' };
const SOFR = { name: 'SOFR', ratePct: 4.31, effectiveDate: '2025-03-13' };
const OLD_SPY = { symbol: 'SPY', price: 500, asOf: '2025-03-10', fetchedAt: '2025-03-10T21:00:00.000Z' };
const OLD_SOFR = { ...SOFR, ratePct: 4.34, effectiveDate: '2025-03-07', fetchedAt: OLD_SPY.fetchedAt };
const working = () => fixedMarket({ quotes: [SPY], rates: [SOFR] });

function memoryCache(...records) {
  const kept = new Map(records.map((record) => [record.symbol ?? record.name, record]));
  const read = async (key) => kept.get(key) ?? null;
  const write = async (record) => void kept.set(record.symbol ?? record.name, record);
  const symbols = async () => [...kept.values()].flatMap((record) => record.symbol ?? []);
  return { readQuote: read, readRate: read, writeQuote: write, writeRate: write, symbols };
}

const lookupsWith = (overrides = {}) =>
  createLookups({
    market: working(),
    cache: memoryCache(OLD_SPY, OLD_SOFR),
    mayConnect: () => true,
    now: () => new Date(NOW),
    ...overrides,
  });

test('a success is live, and is cached with the time of fetching', async () => {
  const lookups = lookupsWith();
  expect(await lookups.quote(' $spy')).toEqual({ status: 'live', value: { ...SPY, fetchedAt: NOW } });
  expect(await lookups.rate('SOFR')).toEqual({ status: 'live', value: { ...SOFR, fetchedAt: NOW } });
  expect(await lookups.cachedQuote('spy')).toEqual({ ...SPY, fetchedAt: NOW });
  expect(await lookups.cachedRate('SOFR')).toEqual({ ...SOFR, fetchedAt: NOW });
  expect(await lookups.knownSymbols()).toEqual(['SPY']);
});

test('a failure falls back to the cache, or is unavailable', async () => {
  const lookups = lookupsWith({ market: throwingMarket() });
  expect(await lookups.quote('SPY')).toEqual({ status: 'cached', value: OLD_SPY });
  expect(await lookups.rate('SOFR')).toEqual({ status: 'cached', value: OLD_SOFR });
  expect(await lookups.quote('QQQ')).toEqual({ status: 'unavailable' });
  expect(await lookups.rate('ESTR')).toEqual({ status: 'unavailable' });
});

test('an unknown symbol says so, and malformed text is never sent', async () => {
  const market = working();
  vi.spyOn(market, 'quote');
  const lookups = lookupsWith({ market });
  expect(await lookups.quote('ZZZZ')).toEqual({ status: 'unknown' });
  expect(await lookups.quote('my secret plan')).toEqual({ status: 'unknown' });
  expect(market.quote.mock.calls).toEqual([['ZZZZ']]);
});

test('makes no request when it may not connect', async () => {
  const request = vi.fn();
  const lookups = lookupsWith({ market: { quote: request, rate: request }, mayConnect: () => false });
  expect(await lookups.quote('SPY')).toEqual({ status: 'cached', value: OLD_SPY });
  expect(await lookups.rate('ESTR')).toEqual({ status: 'unavailable' });
  expect(request).not.toHaveBeenCalled();
});

test('a broken store loses no live value and rejects nothing', async () => {
  const fail = () => Promise.reject(new Error('disk'));
  const cache = { readQuote: fail, readRate: fail, writeQuote: fail, writeRate: fail, symbols: fail };
  const lookups = lookupsWith({ cache });
  expect(await lookups.quote('SPY')).toMatchObject({ status: 'live', value: SPY });
  expect(await lookups.rate('ESTR')).toEqual({ status: 'unavailable' });
  expect([await lookups.cachedQuote('SPY'), await lookups.knownSymbols()]).toEqual([null, []]);
});

test('an older reply never replaces a newer cached one', async () => {
  const newer = { ...OLD_SOFR, effectiveDate: '2025-03-14' };
  const lookups = lookupsWith({ cache: memoryCache(newer) });
  expect(await lookups.rate('SOFR')).toEqual({ status: 'cached', value: newer });
  expect(await lookups.cachedRate('SOFR')).toEqual(newer);
});

test('a cached rate dated in the future gives way to the next reply', async () => {
  const lookups = lookupsWith({ cache: memoryCache({ ...OLD_SOFR, effectiveDate: '2072-01-05' }) });
  expect(await lookups.rate('SOFR')).toMatchObject({ status: 'live', value: SOFR });
});

test('during a slow call the cache answers at once, and a second lookup shares the call', async () => {
  const market = delayedMarket(working(), 50);
  vi.spyOn(market, 'quote');
  const lookups = lookupsWith({ market });

  const both = Promise.all([lookups.quote('SPY'), lookups.quote('spy')]);
  expect(await lookups.cachedQuote('SPY')).toEqual(OLD_SPY);
  expect((await both).map((lookup) => lookup.status)).toEqual(['live', 'live']);
  expect(market.quote).toHaveBeenCalledTimes(1);

  await lookups.quote('SPY');
  expect(market.quote).toHaveBeenCalledTimes(2);
});
