import * as z from 'zod/mini';

import type { Quote } from '@contract/replies';
import { INDEX_SYMBOLS } from '@contract/symbol';

import { checkedQuote, checkSymbol } from './figures';
import type { Source } from './source';

const reply = z.object({
  data: z.object({ symbol: z.optional(z.string()), current_price: z.number(), last_trade_time: z.string() }),
});

export const cboe: Source<Quote> = {
  name: 'Cboe',
  path: (symbol) => `/api/global/delayed_quotes/quotes/${INDEX_SYMBOLS.has(symbol) ? '_' : ''}${symbol}.json`,
  read(body, symbol) {
    const { data } = reply.parse(JSON.parse(body));
    checkSymbol(data.symbol, symbol);
    // The trade time is New York's. The reply's `timestamp` is in UTC and often a day later.
    return checkedQuote(symbol, data.current_price, data.last_trade_time.slice(0, 10));
  },
  saysUnknown: ({ status, body }) => status === 403 && body.includes('<Code>AccessDenied</Code>'),
};
