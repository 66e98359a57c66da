import { expect, test, vi } from 'vitest';

import { delayedMarket, fixedMarket, throwingMarket } from './fakes';
import { createLookups } from './lookups';
import { SourceDownError } from './marketData';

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
    barrier: () => null,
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

const sourceDown = () => Promise.reject(new SourceDownError());

test.each([
  ['unreachable', throwingMarket()],
  ['sourceDown', { quote: sourceDown, rate: sourceDown }],
])('a failure (%s) is named, and falls back to the cache if it can', async (failure, market) => {
  const lookups = lookupsWith({ market });
  expect(await lookups.quote('SPY')).toEqual({ status: 'cached', value: OLD_SPY, failure });
  expect(await lookups.rate('SOFR')).toEqual({ status: 'cached', value: OLD_SOFR, failure });
  expect(await lookups.quote('QQQ')).toEqual({ status: 'unavailable', failure });
  expect(await lookups.rate('ESTR')).toEqual({ status: 'unavailable', failure });
});

test('an unknown symbol says so, and malformed text is never sent', async () => {
  const market = working();
  vi.spyOn(market, 'quote');
  const lookups = lookupsWith({ market });
  expect(await lookups.quote('ZZZZ')).toEqual({ status: 'unknown' });
  expect(await lookups.quote('my secret plan')).toEqual({ status: 'unknown' });
  expect(market.quote.mock.calls).toEqual([['ZZZZ']]);
});

test.each(['stayOffline', 'offline', 'noBackend'])(
  '%s stops every request, and is named',
  async (failure) => {
    const request = vi.fn();
    const lookups = lookupsWith({ market: { quote: request, rate: request }, barrier: () => failure });
    expect(await lookups.quote('SPY')).toEqual({ status: 'cached', value: OLD_SPY, failure });
    expect(await lookups.rate('ESTR')).toEqual({ status: 'unavailable', failure });
    expect([...(await lookups.quotes(['QQQ']))]).toEqual([['QQQ', { status: 'unavailable', failure }]]);
    expect(request).not.toHaveBeenCalled();
  },
);

test('a broken store loses no live value and rejects nothing', async () => {
  const fail = () => Promise.reject(new Error('disk'));
  const cache = { readQuote: fail, readRate: fail, writeQuote: fail, writeRate: fail, symbols: fail };
  const lookups = lookupsWith({ cache });
  expect(await lookups.quote('SPY')).toMatchObject({ status: 'live', value: SPY });
  expect(await lookups.rate('ESTR')).toMatchObject({ status: 'unavailable' });
  expect([await lookups.cachedQuote('SPY'), await lookups.knownSymbols()]).toEqual([null, []]);
});

test('an older reply never replaces a newer cached one', async () => {
  const newer = { ...OLD_SOFR, effectiveDate: '2025-03-14' };
  const lookups = lookupsWith({ cache: memoryCache(newer) });
  expect(await lookups.rate('SOFR')).toMatchObject({ status: 'cached', value: newer });
  expect(await lookups.cachedRate('SOFR')).toEqual(newer);
});

test.each([{ ratePct: 43.1 }, { ratePct: 0 }, { effectiveDate: '2099-01-05' }])(
  'a fixing with %j is refused, and the kept one stays',
  async (wrong) => {
    const lookups = lookupsWith({ market: fixedMarket({ rates: [{ ...SOFR, ...wrong }] }) });
    expect(await lookups.rate('SOFR')).toEqual({ status: 'cached', value: OLD_SOFR, failure: 'sourceDown' });
    expect(await lookups.cachedRate('SOFR')).toEqual(OLD_SOFR);
  },
);

test.each([{ price: 1e300 }, { asOf: '2099-01-05' }])('a quote with %j is refused', async (wrong) => {
  const lookups = lookupsWith({ market: fixedMarket({ quotes: [{ ...SPY, ...wrong }] }) });
  expect(await lookups.quote('SPY')).toEqual({ status: 'cached', value: OLD_SPY, failure: 'sourceDown' });
});

test.each([
  [{ ratePct: 43.1 }, { price: 1e300 }],
  [{ effectiveDate: '2072-01-05' }, { asOf: '2072-01-05' }],
])('what is already cached with %j or %j is not shown, and holds off no reply', async (rate, quote) => {
  const lookups = lookupsWith({ cache: memoryCache({ ...OLD_SOFR, ...rate }, { ...OLD_SPY, ...quote }) });
  expect([await lookups.cachedRate('SOFR'), await lookups.cachedQuote('SPY')]).toEqual([null, null]);
  expect(await lookups.rate('SOFR')).toMatchObject({ status: 'live', value: SOFR });
  expect(await lookups.quote('SPY')).toMatchObject({ status: 'live', value: SPY });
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

const MANY = Array.from({ length: 40 }, (_, n) => `T${n}`);

function marketOfMany() {
  const market = delayedMarket(fixedMarket({ quotes: MANY.map((symbol) => ({ ...SPY, symbol })) }), 1);
  const asked = { symbols: [], open: 0, mostOpen: 0 };
  function quote(symbol) {
    asked.symbols.push(symbol);
    asked.mostOpen = Math.max(asked.mostOpen, ++asked.open);
    return market.quote(symbol).finally(() => asked.open--);
  }
  return { market: { quote }, asked };
}

test('many tickers are asked for four at a time, each symbol once, and text that is none is not sent', async () => {
  const { market, asked } = marketOfMany();
  const found = await lookupsWith({ market }).quotes([...MANY, 't0', 'ZZZZ', 'my plan']);
  expect(asked).toMatchObject({ symbols: [...MANY, 'ZZZZ'], mostOpen: 4 });
  expect(MANY.map((symbol) => found.get(symbol).value.symbol)).toEqual(MANY);
  expect(['t0', 'ZZZZ', 'my plan'].map((text) => found.get(text).status)).toEqual([
    'live',
    'unknown',
    'unknown',
  ]);
});

test('once the backend is unreachable the remaining tickers come from the cache, unasked', async () => {
  const market = throwingMarket();
  vi.spyOn(market, 'quote');
  const found = await lookupsWith({ market }).quotes([...MANY, 'SPY']);
  expect(market.quote).toHaveBeenCalledTimes(4);
  expect(found.get('SPY')).toEqual({ status: 'cached', value: OLD_SPY, failure: 'unreachable' });
});

test('Stay offline, switched on midway, stops the remaining requests', async () => {
  const { market, asked } = marketOfMany();
  const barrier = () => (asked.symbols.length < 10 ? null : 'stayOffline');
  const found = await lookupsWith({ market, barrier }).quotes(MANY);
  expect(asked.symbols).toHaveLength(10);
  expect(found.get('T39')).toEqual({ status: 'unavailable', failure: 'stayOffline' });
});

test('cancelled lookups store nothing and send nothing further, while a later one works', async () => {
  const cancelled = { status: 'unavailable', failure: 'cancelled' };
  const { market, asked } = marketOfMany();
  const lookups = lookupsWith({ market: { ...working(), ...market }, cache: memoryCache() });
  const underWay = Promise.all([lookups.rate('SOFR'), lookups.quote('T0'), lookups.quotes(MANY)]);
  lookups.cancelAll();

  const [rate, quote, many] = await underWay;
  expect([rate, quote, ...many.values()]).toEqual(Array(42).fill(cancelled));
  expect(asked.symbols).toHaveLength(4);
  expect([await lookups.knownSymbols(), await lookups.cachedRate('SOFR')]).toEqual([[], null]);
  expect(await lookups.quote('T0')).toMatchObject({ status: 'live' });
});
