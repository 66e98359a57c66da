import { gzipSync } from 'node:zlib';

import { describe, expect, test } from 'vitest';

import { faults, refusals } from './testing/faults';
import { cboeBody } from './testing/providers';
import { scenario } from './testing/scenario';
import { replyWith } from './testing/standIn';

const SPY = { symbol: 'SPY', price: 512.34, asOf: '2025-03-14' };
const CALLS = ['/quote?symbol=SPY', '/rate?name=SOFR', '/rate?name=ESTR'];
const impatient = { settings: { UPSTREAM_TIMEOUT_MS: '1500' } };
const playEverywhere = (sources, play?) => Object.values(sources).forEach((source) => source.play(play));

describe.each([
  ...Object.entries(faults).map(([name, play]) => [name, play, 502, 'source_failed']),
  ...Object.entries(refusals).map(([name, play]) => [name, play, 503, 'source_unavailable']),
])('%s', (_name, play, status, error) => {
  test(`at every source gives ${status} as JSON that no cache keeps`, async () => {
    const { get, sources } = await scenario({
      settings: { UPSTREAM_TIMEOUT_MS: status === 502 ? '300' : '6000' },
    });
    playEverywhere(sources, play);
    for (const reply of await Promise.all(CALLS.map(get))) {
      expect([reply.status, reply.body, reply.headers.get('cache-control')]).toEqual([
        status,
        { error },
        'no-store',
      ]);
    }
  });

  test('at Cboe leaves the quote to Yahoo', async () => {
    const { get, sources } = await scenario(impatient);
    sources.cboe.play(play);
    expect((await get('/quote?symbol=SPY')).body).toEqual(SPY);
    expect(sources.yahoo.requests).toHaveLength(1);
  });
});

test("answers inside the app's 8 seconds when every source hangs", async () => {
  const { url, sources } = await scenario();
  playEverywhere(sources, faults.hang);
  const replies = await Promise.all(
    CALLS.map((path) => fetch(url + path, { signal: AbortSignal.timeout(8000) })),
  );
  expect(replies.map((reply) => reply.status)).toEqual([502, 502, 502]);
});

test('gives 502 when nothing listens at the source', async () => {
  const { get, sources } = await scenario();
  await sources.nyFed.close();
  expect((await get('/rate?name=SOFR')).status).toBe(502);
});

test('drops a valid reply that is oversized, also when it comes compressed', async () => {
  const { get, sources } = await scenario({ settings: { QUOTE_SOURCES: 'cboe' } });
  const padded = (spaces) => gzipSync(cboeBody(512.34, '2025-03-14') + ' '.repeat(spaces));
  sources.cboe.play(replyWith(200, padded(1_000_000), { 'Content-Encoding': 'gzip' }));
  expect((await get('/quote?symbol=SPY')).status).toBe(502);
  sources.cboe.play(replyWith(200, padded(1000), { 'Content-Encoding': 'gzip' }));
  expect((await get('/quote?symbol=SPY')).body).toEqual(SPY);
});

test('follows a source that has moved', async () => {
  const { get, sources } = await scenario({ settings: { QUOTE_SOURCES: 'cboe' } });
  sources.yahoo.play(sources.cboe.usual);
  sources.cboe.play((response, path) =>
    response.writeHead(301, { Location: sources.yahoo.url + path }).end(),
  );
  expect((await get('/quote?symbol=SPY')).body).toEqual(SPY);
});

test('serves the last good values with their true dates until the sources are back', async () => {
  const { get, sources, figures, passSeconds } = await scenario();
  const bodies = async () => (await Promise.all(CALLS.map(get))).map((reply) => reply.body);
  const before = await bodies();

  playEverywhere(sources, faults.htmlError);
  passSeconds(5 * 86_400);
  expect(await bodies()).toEqual(before);
  expect(sources.ecb.requests).toHaveLength(2);

  Object.assign(figures, { sofr: 4.29, date: '2025-03-19' });
  playEverywhere(sources);
  passSeconds(30);
  expect((await get('/rate?name=SOFR')).body).toEqual({
    name: 'SOFR',
    ratePct: 4.29,
    effectiveDate: '2025-03-19',
  });
});

test.each([
  ['refuses', refusals.tooManyRequests, 503],
  ['fails', faults.htmlError, 502],
])("Cboe's word alone does not make SPY unknown while Yahoo %s", async (_, play, status) => {
  const { get, sources, figures } = await scenario({ quotes: {} });
  sources.yahoo.play(play);
  expect((await get('/quote?symbol=SPY')).status).toBe(status);
  figures.quotes.SPY = SPY.price;
  expect((await get('/quote?symbol=SPY')).body).toEqual(SPY);
});

test('a 503 says when the first source may be asked again', async () => {
  const { get, sources, passSeconds } = await scenario();
  const retryAfter = async () => (await get('/quote?symbol=SPY')).headers.get('retry-after');
  sources.cboe.play(replyWith(429, '', { 'Retry-After': '300' }));
  sources.yahoo.play(replyWith(429, '', { 'Retry-After': '120' }));
  expect(await retryAfter()).toBe('120');

  playEverywhere(sources);
  passSeconds(119.5);
  expect(await retryAfter()).toBe('1');
  passSeconds(0.5);
  expect(await retryAfter()).toBeNull();
});

test('drops a known price only when every source disowns the symbol', async () => {
  const { get, sources, figures, passSeconds } = await scenario();
  await get('/quote?symbol=SPY');
  figures.quotes = {};

  sources.cboe.play(faults.htmlError);
  passSeconds(60);
  expect((await get('/quote?symbol=SPY')).body).toEqual(SPY);

  sources.cboe.play();
  passSeconds(60);
  expect((await get('/quote?symbol=SPY')).status).toBe(404);
});

test('leaves a source alone for as long as it asks', async () => {
  const { get, sources, passSeconds } = await scenario();
  sources.cboe.play(replyWith(429, '', { 'Retry-After': '300' }));
  await get('/quote?symbol=SPY');
  sources.cboe.play();

  passSeconds(299);
  expect((await get('/quote?symbol=AAPL')).status).toBe(200);
  expect(sources.cboe.requests).toHaveLength(1);

  passSeconds(1);
  await get('/quote?symbol=QQQ');
  expect(sources.cboe.requests).toHaveLength(2);
});

test('logs each change in a source once, with no symbol or address', async () => {
  const { get, sources, logged } = await scenario();
  sources.cboe.play(faults.cutConnection);
  await get('/quote?symbol=SPY');
  await get('/quote?symbol=AAPL');
  sources.cboe.play();
  await get('/quote?symbol=ZZZZ');
  sources.cboe.play(refusals.blocked);
  await get('/quote?symbol=QQQ');
  expect(logged).toEqual(['Cboe is failing.', 'Cboe is answering.', 'Cboe is refusing calls.']);
});
