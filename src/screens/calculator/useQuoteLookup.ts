import { useEffect, useRef, useState } from 'react';

import { POSITIVE_PRICE, writeField } from '@/logic/forms/fields';
import type { Cached } from '@/market/lookups';
import { isStale } from '@/market/staleness';
import { format } from '@/state/format';
import { lookups } from '@/state/market';
import type { Quote } from '@contract/replies';

import { useScope } from './formScope';

/** How a lookup stands. It describes the fields only while they still hold `symbol` and `price`. */
export type QuoteStatus = { symbol: string; price: string } & (
  { state: 'waiting' | 'unknown' | 'unavailable' } | { state: 'filled'; asOf: string; stale: boolean }
);

const filledFrom = (quote: Cached<Quote>): QuoteStatus => ({
  symbol: quote.symbol,
  price: writeField(quote.price, POSITIVE_PRICE, format),
  state: 'filled',
  asOf: quote.asOf,
  stale: isStale(quote.fetchedAt, quote.asOf, new Date()),
});

/**
 * Fills the underlying price from the cache at once, and from the backend when it answers.
 * `standing` is the symbol in the field, or null during a search.
 */
export function useQuoteLookup(standing: string | null) {
  const { getValues, setValue } = useScope();
  const [status, setStatus] = useState<QuoteStatus | null>(null);
  const latest = useRef(0);

  // A draft or a record can bring back a price that was looked up days ago, which needs its date again.
  const unexplained = standing === status?.symbol ? null : standing;
  useEffect(() => {
    if (!unexplained) return;
    const turn = latest.current;
    void lookups.cachedQuote(unexplained).then((quote) => {
      if (quote && turn === latest.current) setStatus(filledFrom(quote));
    });
  }, [unexplained]);

  async function lookUp(symbol: string) {
    latest.current += 1;
    const turn = latest.current;
    let price: string = getValues('underlyingPrice');
    const stillWanted = () =>
      turn === latest.current && getValues('ticker') === symbol && getValues('underlyingPrice') === price;
    const fill = (quote: Cached<Quote>) => {
      const filled = filledFrom(quote);
      price = filled.price;
      setValue('underlyingPrice', price);
      setStatus(filled);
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
