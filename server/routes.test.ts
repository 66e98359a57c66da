import { describe, expect, test } from 'vitest';

import { scenario } from './testing/scenario';

describe('GET /quote', () => {
  test('answers with exactly the symbol, price and date', async () => {
    const { get, sources } = await scenario();
    const { status, headers, body } = await get('/quote?symbol=SPY');
    expect(status).toBe(200);
    expect(headers.get('content-type')).toBe('application/json');
    expect(body).toEqual({ symbol: 'SPY', price: 512.34, asOf: '2025-03-14' });
    expect(sources.yahoo.requests).toEqual([]);
  });

  test('takes every spelling of a symbol as one', async () => {
    const { get, sources } = await scenario();
    for (const typed of ['brk-b', 'BRK.B', ' $brk/b ']) {
      expect((await get(`/quote?symbol=${encodeURIComponent(typed)}`)).body.symbol).toBe('BRK.B');
    }
    expect(sources.cboe.requests).toHaveLength(1);
  });

  test.each([
    '',
    '?symbol=',
    '?symbol=..%2F..%2Fx',
    '?symbol=SPY%3Fa',
    '?symbol=%E0%A4%A',
    '?symbol=TOOLONGTOBE',
  ])('refuses "%s" without calling a source', async (query) => {
    const { get, sources } = await scenario();
    expect(await get(`/quote${query}`)).toMatchObject({ status: 400, body: { error: 'malformed_symbol' } });
    expect(sources.cboe.requests).toEqual([]);
  });

  test("takes Cboe's 403 for an unknown symbol as a 404, not as a block", async () => {
    const { get, sources } = await scenario();
    expect(await get('/quote?symbol=ZZZZ')).toMatchObject({ status: 404, body: { error: 'unknown_symbol' } });
    expect((await get('/quote?symbol=SPY')).status).toBe(200);
    expect(sources.cboe.requests).toHaveLength(2);
  });

  test('asks the sources in the order of the setting', async () => {
    const { get, sources } = await scenario({ settings: { QUOTE_SOURCES: 'yahoo, cboe' } });
    expect((await get('/quote?symbol=SPX')).body).toEqual({
      symbol: 'SPX',
      price: 5638.94,
      asOf: '2025-03-14',
    });
    expect(sources.cboe.requests).toEqual([]);
  });

  test('is off when the setting is emptied, while rates still work', async () => {
    const { get, sources } = await scenario({ settings: { QUOTE_SOURCES: '' } });
    expect(await get('/quote?symbol=SPY')).toMatchObject({
      status: 503,
      body: { error: 'source_unavailable' },
    });
    expect((await get('/quote?symbol=SPY')).headers.get('retry-after')).toBe('3600');
    expect([...sources.cboe.requests, ...sources.yahoo.requests]).toEqual([]);
    expect((await get('/rate?name=SOFR')).status).toBe(200);
  });
});

describe('GET /rate', () => {
  test.each([
    ['SOFR', 4.31],
    ['ESTR', -0.549],
  ])('answers with exactly the name, rate and date of %s', async (name, ratePct) => {
    const { get } = await scenario({ estr: -0.549 });
    expect((await get(`/rate?name=${name}`)).body).toEqual({ name, ratePct, effectiveDate: '2025-03-14' });
  });

  test.each(['', '?name=', '?name=LIBOR', '?name=constructor'])('refuses "%s"', async (query) => {
    const { get } = await scenario();
    expect(await get(`/rate${query}`)).toMatchObject({ status: 400, body: { error: 'malformed_name' } });
  });
});

test('has no other call', async () => {
  const { get, url } = await scenario();
  expect(await get('/')).toMatchObject({ status: 404, body: { error: 'not_found' } });
  expect((await fetch(`${url}/quote?symbol=SPY`, { method: 'POST' })).status).toBe(404);
});

test('lets any origin read successes and failures', async () => {
  const { get, url } = await scenario();
  for (const path of ['/quote?symbol=SPY', '/quote?symbol=ZZZZ', '/rate']) {
    expect((await get(path)).headers.get('access-control-allow-origin')).toBe('*');
  }
  const preflight = await fetch(`${url}/quote?symbol=SPY`, { method: 'OPTIONS' });
  expect([preflight.status, preflight.headers.get('access-control-allow-origin')]).toEqual([204, '*']);
});

test('tells a source its own name and nothing about the caller', async () => {
  const { url, sources } = await scenario();
  const headers = { cookie: 'a=caller', 'user-agent': 'caller', 'x-forwarded-for': 'caller' };
  await fetch(`${url}/quote?symbol=SPY`, { headers });
  const [request] = sources.cboe.requests;
  expect(request.headers['user-agent']).toMatch(/^options-premium-calculator\/\d/);
  expect(JSON.stringify(request)).not.toContain('caller');
});
