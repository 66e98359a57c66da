import { expect, test } from 'vitest';

import { createCallerNames } from './callers';
import { scenario } from './testing/scenario';

const request = (remoteAddress, forwarded?) => ({
  socket: { remoteAddress },
  headers: { 'x-forwarded-for': forwarded },
});

// The addresses are from the ranges reserved for documentation, and are only ever text in a header.
test.each([
  ['two addresses', 0, request('192.0.2.1'), request('192.0.2.2'), false],
  ['IPv4, plain and mapped', 0, request('192.0.2.1'), request('::ffff:192.0.2.1'), true],
  ['one IPv6 network', 0, request('2001:db8::1'), request('2001:0DB8:0:0:a:b:c:d'), true],
  ['two IPv6 networks', 0, request('2001:db8::1'), request('2001:db8::1:0:0:0:1'), false],
  ['a header with no proxy', 0, request('192.0.2.1', '192.0.2.7'), request('192.0.2.1', '192.0.2.8'), true],
  ['two callers of a proxy', 1, request('::1', '192.0.2.1'), request('::1', '192.0.2.2'), false],
  ['a claim before the proxy’s entry', 1, request('::1', 'x, 192.0.2.1'), request('::1', '192.0.2.1'), true],
  ['ports', 1, request('::1', '192.0.2.1:50'), request('::1', '192.0.2.1:51'), true],
  ['IPv6 ports', 1, request('::1', '[2001:db8::1]:50'), request('::1', '2001:db8::2'), true],
  ['two proxies', 2, request('::1', '192.0.2.1, 192.0.2.9'), request('::1', '192.0.2.2, 192.0.2.9'), false],
  ['calls that pass the proxy by', 1, request('192.0.2.1'), request('192.0.2.2'), false],
])('%s, with %i trusted', (_, proxies, one, other, same) => {
  const callerOf = createCallerNames(proxies);
  expect(callerOf(one) === callerOf(other)).toBe(same);
  expect(callerOf(one)).not.toMatch(/192\.|db8:/);
});

const symbols = (prefix, count) => Array.from({ length: count }, (_, n) => `${prefix}${n}`);
const priced = (list) => Object.fromEntries(list.map((symbol) => [symbol, 10]));
const statuses = (getFor, caller, list) =>
  Promise.all(list.map(async (symbol) => (await getFor(caller, `/quote?symbol=${symbol}`)).status));

test('one caller cannot spend the cap of the others, and is told when to come back', async () => {
  const { getFor, sources, passSeconds, logged } = await scenario({ settings: { TRUSTED_PROXIES: '1' } });
  await statuses(getFor, '192.0.2.1', symbols('Z', 100));
  expect([sources.cboe.requests.length, sources.yahoo.requests.length]).toEqual([45, 45]);

  passSeconds(20);
  const held = await getFor('192.0.2.1', '/quote?symbol=SPY');
  expect([held.status, held.headers.get('retry-after')]).toEqual([503, '40']);
  expect(await statuses(getFor, '192.0.2.2', ['SPY', 'AAPL'])).toEqual([200, 200]);
  expect(await statuses(getFor, '192.0.2.1', ['SPY'])).toEqual([200]);
  expect((await getFor('192.0.2.1', '/rate?name=SOFR')).status).toBe(200);

  passSeconds(40);
  expect(await statuses(getFor, '192.0.2.1', ['QQQ'])).toEqual([200]);
  expect(logged).toEqual([]);
});

test('two users can each refresh four dozen prices in one minute', async () => {
  const [mine, yours] = [symbols('A', 48), symbols('B', 48)];
  const { getFor } = await scenario({
    quotes: priced([...mine, ...yours]),
    settings: { TRUSTED_PROXIES: '1' },
  });
  expect(await statuses(getFor, '192.0.2.1', mine)).toEqual(Array(48).fill(200));
  expect(await statuses(getFor, '192.0.2.2', yours)).toEqual(Array(48).fill(200));
});

test('a caller whose share is spent holds no old price in place for the others', async () => {
  const { getFor, figures, passSeconds } = await scenario({
    settings: { TRUSTED_PROXIES: '1', UPSTREAM_CALLS_PER_MINUTE: '4' },
  });
  const price = async (caller) => (await getFor(caller, '/quote?symbol=SPY')).body.price;
  await price('192.0.2.1');
  figures.quotes.SPY = 520;
  passSeconds(60);
  await statuses(getFor, '192.0.2.1', symbols('Z', 4));
  expect([await price('192.0.2.1'), await price('192.0.2.2')]).toEqual([512.34, 520]);
});

test('all callers together stay within the cap', async () => {
  const { getFor, sources } = await scenario({
    settings: { TRUSTED_PROXIES: '1', UPSTREAM_CALLS_PER_MINUTE: '5' },
  });
  await Promise.all(symbols('Z', 20).map((symbol, n) => getFor(`192.0.2.${n}`, `/quote?symbol=${symbol}`)));
  expect([sources.cboe.requests.length, sources.yahoo.requests.length]).toEqual([5, 5]);
});
