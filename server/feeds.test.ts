import { expect, test } from 'vitest';

import { scenario } from './testing/scenario';

test('calls no source until someone asks', async () => {
  const { get, sources } = await scenario();
  await get('/');
  expect(Object.values(sources).flatMap((source) => source.requests)).toEqual([]);
});

test('makes one upstream call for 200 simultaneous callers', async () => {
  const { get, sources } = await scenario();
  sources.cboe.play((response, path) => setTimeout(() => sources.cboe.usual(response, path), 300));
  const replies = await Promise.all(Array.from({ length: 200 }, () => get('/quote?symbol=SPY')));
  expect(replies.map((reply) => reply.body.price)).toEqual(Array(200).fill(512.34));
  expect(sources.cboe.requests).toHaveLength(1);
});

test.each([
  ['/quote?symbol=SPY', 'cboe', 60],
  ['/quote?symbol=ZZZZ', 'cboe', 600],
  ['/rate?name=SOFR', 'nyFed', 900],
  ['/rate?name=ESTR', 'ecb', 900],
])('keeps %s from %s for %i seconds, and tells a CDN what is left', async (path, source, seconds) => {
  const { get, sources, passSeconds } = await scenario();
  const ask = async () => [(await get(path)).headers.get('cache-control'), sources[source].requests.length];

  expect(await ask()).toEqual([`public, max-age=${seconds}`, 1]);
  passSeconds(seconds - 1);
  expect(await ask()).toEqual(['public, max-age=1', 1]);
  passSeconds(1);
  expect(await ask()).toEqual([`public, max-age=${seconds}`, 2]);
});

test("caps each source's calls in a minute, and keeps serving what is cached", async () => {
  const { get, sources, passSeconds } = await scenario({ settings: { UPSTREAM_CALLS_PER_MINUTE: '5' } });
  await get('/quote?symbol=SPY');
  await Promise.all(Array.from({ length: 50 }, (_, n) => get(`/quote?symbol=Z${n}`)));
  expect([sources.cboe.requests.length, sources.yahoo.requests.length]).toEqual([5, 5]);

  expect(await get('/quote?symbol=AAPL')).toMatchObject({
    status: 503,
    body: { error: 'source_unavailable' },
  });
  expect((await get('/quote?symbol=SPY')).status).toBe(200);
  expect((await get('/rate?name=SOFR')).status).toBe(200);

  passSeconds(60);
  expect((await get('/quote?symbol=AAPL')).status).toBe(200);
});

test.each(['/quote?symbol=SPY', '/quote?symbol=ZZZZ', '/rate?name=ESTR'])(
  'a cached %s equals the first reply',
  async (path) => {
    const { get, url } = await scenario();
    const ask = async () => {
      const { headers, ...reply } = await get(path);
      return { ...reply, headers: { ...Object.fromEntries(headers), date: null } };
    };
    await get('/rate?name=SOFR');
    const first = await ask();
    expect(await ask()).toEqual(first);
    expect((await fetch(url + path, { method: 'DELETE' })).status).toBe(404);
  },
);
