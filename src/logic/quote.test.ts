import { expect, test } from 'vitest';

import { quoteBehind, takesQuote, withTickerChanged } from './quote';

const quoteOn = (asOf, price = 187.42, time = '15:00') => ({
  symbol: 'AAPL',
  price,
  asOf,
  fetchedAt: `${asOf}T${time}:00.000Z`,
});
const quote = quoteOn('2025-03-14');
const lookedUp = { ticker: 'AAPL', underlyingPrice: 187.42, quote };
const typedOver = { ...lookedUp, underlyingPrice: 190 };
const blank = { ticker: 'AAPL', underlyingPrice: null, quote: null };

test('a quote explains only its own symbol and price', () => {
  expect(quoteBehind(lookedUp)).toBe(quote);
  expect(quoteBehind({ ...lookedUp, ticker: 'aapl ' })).toBe(quote);
  for (const other of [typedOver, blank, { ...lookedUp, ticker: 'MSFT' }, { ...lookedUp, ticker: null }]) {
    expect(quoteBehind(other)).toBeNull();
  }
});

test.each(['MSFT', 'AAP', 'apple inc', null])('with the ticker %s, only a typed price stays', (ticker) => {
  expect(withTickerChanged(lookedUp, ticker)).toEqual({ ticker, underlyingPrice: null, quote: null });
  expect(withTickerChanged(typedOver, ticker)).toEqual({ ticker, underlyingPrice: 190, quote: null });
});

test('another spelling of the symbol keeps its price', () => {
  expect(withTickerChanged(lookedUp, '$aapl')).toEqual({ ...lookedUp, ticker: '$aapl' });
});

test.each([
  ['an old one fills a blank', blank, quoteOn('2025-03-04'), false, true],
  ['a cached one leaves a typed price', typedOver, quoteOn('2025-03-17'), false, false],
  ['a current one replaces a typed price', typedOver, quoteOn('2025-03-17'), true, true],
  ['a later day follows a lookup', lookedUp, quoteOn('2025-03-17'), false, true],
  ['a later hour follows a lookup', lookedUp, quoteOn('2025-03-14', 188, '16:00'), false, true],
  ['an earlier hour does not', lookedUp, quoteOn('2025-03-14', 186, '14:00'), false, false],
  ['an earlier day does not, even if just fetched', lookedUp, quoteOn('2025-03-13'), true, false],
  ['another symbol’s never serves', { ...blank, ticker: 'MSFT' }, quote, true, false],
])('%s', (_, priced, offered, current, taken) => {
  expect(takesQuote(priced, offered, current)).toBe(taken);
});
