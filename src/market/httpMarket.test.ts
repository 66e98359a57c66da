import { expect, onTestFinished, test } from 'vitest';

import { faults } from '../../server/testing/faults';
import { scenario } from '../../server/testing/scenario';
import { replyWith, startStandIn } from '../../server/testing/standIn';
import { createHttpMarket } from './httpMarket';
import { SourceDownError, UnknownSymbolError } from './marketData';

async function marketPlaying(play) {
  const standIn = await startStandIn(play);
  onTestFinished(standIn.close);
  return createHttpMarket(standIn.url, () => {});
}

const json = (status, body) =>
  replyWith(status, JSON.stringify(body), { 'Content-Type': 'application/json' });

test('makes the two calls to the real backend, and reports each address', async () => {
  const { url } = await scenario();
  const reported = [];
  const market = createHttpMarket(`${url}/`, (address) => reported.push(address));

  expect(await market.quote('BRK.B')).toEqual({ symbol: 'BRK.B', price: 487.65, asOf: '2025-03-14' });
  expect(await market.rate('ESTR')).toEqual({ name: 'ESTR', ratePct: 1.93, effectiveDate: '2025-03-14' });
  await expect(market.quote('ZZZZ')).rejects.toBeInstanceOf(UnknownSymbolError);
  expect(reported).toEqual([
    `${url}/quote?symbol=BRK.B`,
    `${url}/rate?name=ESTR`,
    `${url}/quote?symbol=ZZZZ`,
  ]);
});

test.each([
  ["a static host's 404", faults.plainNotFound],
  ["another service's JSON 404", json(404, { error: 'Not Found' })],
  ['a 404 of null', json(404, null)],
  ["a static host's page", faults.htmlAsSuccess],
  ['an empty reply', faults.empty],
  ['a cut connection', faults.cutConnection],
  ['a 503', json(503, { error: 'source_unavailable' })],
  ['a price in quotes', json(200, { symbol: 'SPY', price: '1', asOf: '2025-03-14' })],
  ['a quote for another symbol', json(200, { symbol: 'QQQ', price: 1, asOf: '2025-03-14' })],
])('%s is a failure, not an unknown symbol', async (_name, play) => {
  const market = await marketPlaying(play);
  await expect(market.quote('SPY')).rejects.not.toBeInstanceOf(UnknownSymbolError);
});

test("tells the backend's own failures from a proxy's", async () => {
  const errorOf = async (play) => (await marketPlaying(play)).rate('SOFR').catch((error) => error);
  expect(await errorOf(json(502, { error: 'source_failed' }))).toBeInstanceOf(SourceDownError);
  expect(await errorOf(json(503, { error: 'source_unavailable' }))).toBeInstanceOf(SourceDownError);
  expect(await errorOf(replyWith(502, 'Bad Gateway'))).not.toBeInstanceOf(SourceDownError);
});

test('refuses the other rate', async () => {
  const market = await marketPlaying(json(200, { name: 'SOFR', ratePct: 4.31, effectiveDate: '2025-03-13' }));
  await expect(market.rate('ESTR')).rejects.toThrow('another rate');
});

test('gives up after 8 seconds', async () => {
  const market = await marketPlaying(faults.hang);
  await expect(market.rate('SOFR')).rejects.toThrow('timeout of 8000ms');
});
