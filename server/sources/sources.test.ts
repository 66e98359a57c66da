import { describe, expect, test } from 'vitest';

import { cboeBody, ecbBody, nyFedBody, yahooBody } from '../testing/providers';
import { cboe } from './cboe';
import { ecb } from './ecb';
import { nyFed } from './nyFed';
import { yahoo } from './yahoo';

describe('New York Fed', () => {
  test('takes the latest usable SOFR row among other rates', () => {
    const refRates = [
      { type: 'TGCR', effectiveDate: '2025-03-14', percentRate: 4.2 },
      { type: 'SOFR', effectiveDate: '2025-03-14', percentRate: 'NA' },
      { type: 'SOFR', effectiveDate: '2025-03-12', percentRate: 4.3 },
      { type: 'SOFR', effectiveDate: '2025-03-13', percentRate: 4.31 },
    ];
    expect(nyFed.read(JSON.stringify({ refRates }), 'SOFR')).toEqual({
      name: 'SOFR',
      ratePct: 4.31,
      effectiveDate: '2025-03-13',
    });
  });

  test.each([
    '{"refRates":[]}',
    nyFedBody(null, '2025-03-13'),
    nyFedBody(431, '2025-03-13'),
    nyFedBody(4, '2025-02-30'),
  ])('makes no rate out of %s', (body) => expect(() => nyFed.read(body, 'SOFR')).toThrow('no SOFR fixing'));
});

describe('ECB', () => {
  test('finds its columns by name, through quotes and a byte-order mark', () => {
    const body = '\uFEFFOBS_VALUE,TITLE,TIME_PERIOD\n-0.5,"a, b",2021-01-04\n"-0.561","a, b","2021-01-05"\n';
    expect(ecb.read(body, 'ESTR')).toEqual({ name: 'ESTR', ratePct: -0.561, effectiveDate: '2021-01-05' });
  });

  test.each(['2.442', '"-0.553"'])('a reply cut anywhere gives all of %s or no rate', (value) => {
    const body = ecbBody(value, '2025-03-13');
    const read = (length) => {
      try {
        return [ecb.read(body.slice(0, length), 'ESTR').ratePct];
      } catch {
        return [];
      }
    };
    expect(new Set([...body].flatMap((_, at) => read(at + 1)))).toEqual(new Set([Number(JSON.parse(value))]));
  });

  test('tells a rate of zero from a blank', () => {
    expect(ecb.read(ecbBody(0, '2022-09-13'), 'ESTR').ratePct).toBe(0);
    for (const blank of ['', ' ', 'NaN']) {
      expect(() => ecb.read(ecbBody(blank, '2022-09-13'), 'ESTR')).toThrow('no ESTR fixing');
    }
  });
});

test.each([
  ['SPY', 'SPY', 'SPY'],
  ['BRK.B', 'BRK.B', 'BRK-B'],
  ['SPX', '_SPX', '%5EGSPC'],
  ['VIX', '_VIX', '%5EVIX'],
])('%s is %s at Cboe and %s at Yahoo', (symbol, atCboe, atYahoo) => {
  expect(cboe.path(symbol)).toBe(`/api/global/delayed_quotes/quotes/${atCboe}.json`);
  expect(yahoo.path(symbol)).toBe(`/v8/finance/chart/${atYahoo}?range=10d&interval=1d`);
});

describe('Cboe', () => {
  test.each([
    [5638.9399, 5638.94],
    [0.4321, 0.4321],
  ])('reads %d as %d', (sent, price) => {
    expect(cboe.read(cboeBody(sent, '2025-03-14'), 'X')).toEqual({ symbol: 'X', price, asOf: '2025-03-14' });
  });

  test.each([0, -1, null, '12'])('makes no price out of %j', (price) => {
    expect(() => cboe.read(cboeBody(price, '2025-03-14'), 'X')).toThrow();
  });
});

describe('Yahoo', () => {
  test("dates a price by the exchange's day, not UTC's", () => {
    expect(yahoo.read(yahooBody(10, '2025-03-15T01:00:00Z'), 'X').asOf).toBe('2025-03-14');
  });

  test('never passes off pence as dollars', () => {
    expect(yahoo.read(yahooBody(305, '2025-03-14T16:00:00Z', 'GBp'), 'X')).toBeNull();
  });

  test('cannot make an index unknown', () => {
    const reply = { status: 404, body: '{"chart":{"result":null}}' };
    expect([yahoo.saysUnknown(reply, 'ZZZZ'), yahoo.saysUnknown(reply, 'XSP')]).toEqual([true, false]);
  });
});
