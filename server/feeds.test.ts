import { expect, test } from 'vitest';

import { cboeBody, yahooBody } from './testing/providers';
import { scenario } from './testing/scenario';
import { replyWith } from './testing/standIn';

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

test.each([
  ['SOFR', { sofr: 43.1 }],
  ['SOFR', { sofr: 0 }],
  ['SOFR', { date: '2099-01-05' }],
  ['ESTR', { estr: -1.93 }],
])('the kept %s stays when its source answers %j', async (name, wrong) => {
  const { get, figures, passSeconds } = await scenario({ date: '2025-03-14', sofr: 4.31, estr: 1.93 });
  const kept = await get(`/rate?name=${name}`);
  Object.assign(figures, wrong);
  passSeconds(900);
  expect((await get(`/rate?name=${name}`)).body).toEqual(kept.body);

  Object.assign(figures, { date: '2025-03-17', sofr: 2.5, estr: 2.5 });
  passSeconds(30);
  expect((await get(`/rate?name=${name}`)).body).toEqual({ name, ratePct: 2.5, effectiveDate: '2025-03-17' });
});

test('with nothing kept, an impossible fixing is a failure', async () => {
  const { get } = await scenario({ sofr: 43.1 });
  expect(await get('/rate?name=SOFR')).toMatchObject({ status: 502, body: { error: 'source_failed' } });
});

test.each([
  ['another symbol', 213.49, '2025-03-14', 'AAPL'],
  ['an absurd price', 1e300, '2025-03-14', 'SPY'],
  ['a future date', 512.34, '2099-01-05', 'SPY'],
])('a quote with %s is left to the next source, and never passed on', async (_, price, date, symbol) => {
  const { get, sources, passSeconds } = await scenario();
  const good = { symbol: 'SPY', price: 512.34, asOf: '2025-03-14' };
  sources.cboe.play(replyWith(200, cboeBody(price, date, symbol)));
  sources.yahoo.play(replyWith(200, yahooBody(price, `${date}T20:00:00Z`, 'USD', symbol)));
  expect((await get('/quote?symbol=SPY')).status).toBe(502);

  sources.yahoo.play();
  passSeconds(1);
  expect((await get('/quote?symbol=SPY')).body).toEqual(good);
});
