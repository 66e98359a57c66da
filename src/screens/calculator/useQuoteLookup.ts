import type { Quote } from '@contract/replies';
import { useRef, useState } from 'react';

import { ruleOf, writeField } from '@/logic/forms/fields';
import type { Cached } from '@/market/lookups';
import { isStale } from '@/market/staleness';
import { format } from '@/state/format';
import { lookups } from '@/state/market';

import { useScope } from './formScope';

/** How a lookup stands. It describes the fields only while they still hold `symbol` and `price`. */
export type QuoteStatus = { symbol: string; price: string } & (
  { state: 'waiting' | 'unknown' | 'unavailable' } | { state: 'filled'; asOf: string; stale: boolean }
);

/** Fills the underlying price from the cache at once, and from the backend when it answers. */
export function useQuoteLookup() {
  const { getValues, setValue } = useScope();
  const [status, setStatus] = useState<QuoteStatus | null>(null);
  const latest = useRef(0);

  async function lookUp(symbol: string) {
    latest.current += 1;
    const turn = latest.current;
    let price: string = getValues('underlyingPrice');
    const stillWanted = () =>
      turn === latest.current && getValues('ticker') === symbol && getValues('underlyingPrice') === price;
    const fill = (quote: Cached<Quote>) => {
      price = writeField(quote.price, ruleOf('underlyingPrice'), format);
      setValue('underlyingPrice', price);
      setStatus({
        symbol,
        price,
        state: 'filled',
        asOf: quote.asOf,
        stale: isStale(quote.fetchedAt, quote.asOf, new Date()),
      });
    };

    // Another symbol's quote would pass for this one's if the lookup failed.
    if (status?.state === 'filled' && status.symbol !== symbol && status.price === price) {
      price = '';
      setValue('underlyingPrice', price);
    }
    setValue('ticker', symbol);
    setStatus({ symbol, price, state: 'waiting' });
    const cached = await lookups.cachedQuote(symbol);
    if (cached && stillWanted()) fill(cached);
    const reply = await lookups.quote(symbol);
    if (!stillWanted()) return;
    if ('value' in reply) fill(reply.value);
    else setStatus({ symbol, price, state: reply.status });
  }

  return { status, lookUp };
}
