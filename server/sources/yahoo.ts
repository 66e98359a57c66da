import * as z from 'zod/mini';

import type { Quote } from '@contract/replies';
import { INDEX_SYMBOLS } from '@contract/symbol';

import { checkedQuote, checkSymbol } from './figures';
import type { Source } from './source';

const meta = z.object({
  symbol: z.optional(z.string()),
  currency: z.string(),
  regularMarketPrice: z.number(),
  regularMarketTime: z.number().check(z.positive()),
  exchangeTimezoneName: z.string(),
});
const reply = z.object({ chart: z.object({ result: z.tuple([z.object({ meta })]) }) });

function spelling(symbol: string): string {
  if (symbol === 'SPX') return '^GSPC';
  return INDEX_SYMBOLS.has(symbol) ? `^${symbol}` : symbol.replace('.', '-');
}

// Swedish dates are written as ISO 8601 writes them.
const calendarDate = (epochSeconds: number, timeZone: string) =>
  new Date(epochSeconds * 1000).toLocaleDateString('sv-SE', { timeZone });

export const yahoo: Source<Quote> = {
  name: 'Yahoo',
  path: (symbol) => `/v8/finance/chart/${encodeURIComponent(spelling(symbol))}?range=10d&interval=1d`,
  read(body, symbol) {
    const [{ meta: found }] = reply.parse(JSON.parse(body)).chart.result;
    checkSymbol(found.symbol?.replace('^GSPC', 'SPX'), symbol);
    // The app takes every price as dollars, so a listing in pence or euros is not its symbol.
    if (found.currency !== 'USD') return null;
    const asOf = calendarDate(found.regularMarketTime, found.exchangeTimezoneName);
    return checkedQuote(symbol, found.regularMarketPrice, asOf);
  },
  // The indices exist, whether or not Yahoo spells them as expected.
  saysUnknown: ({ status, body }, symbol) =>
    status === 404 && /"result"\s*:\s*null/.test(body) && !INDEX_SYMBOLS.has(symbol),
};
