import { useRef, useState } from 'react';

import { writeField } from '@/logic/forms/fields';
import { ruleAt } from '@/logic/forms/limits';
import { parseNumber } from '@/logic/numbers/parse';
import { type DatedQuote, isQuoteFor, type Priced, takesQuote, withTickerChanged } from '@/logic/quote';
import { format } from '@/state/format';
import { lookups } from '@/state/market';
import type { QuoteAttempt } from '@/wording/ticker';

import { useField, useScope } from './formScope';
import { isStaleQuote } from './priceSource';

const PRICE = 'underlyingPrice';

/** Text that is no number is still something that the user typed, so it is NaN and not blank. */
function pricedFrom(ticker: string | null = null, text = '', quote: DatedQuote | null = null): Priced {
  const price = parseNumber(text, format.separators, 'money');
  return { ticker, underlyingPrice: typeof price === 'string' ? NaN : price, quote };
}

/** The form's ticker, price and quote, and the ways to change them that keep the three true to each other. */
export function useQuoteLookup() {
  const { getValues, setValue, limits } = useScope();
  const priceText = useField<string>(PRICE).value;
  const priced = pricedFrom(
    useField<string | null>('ticker').value,
    priceText,
    useField<DatedQuote | null>('quote').value,
  );
  const [last, setLast] = useState<(QuoteAttempt & { priceText?: string }) | null>(null);
  const turns = useRef(0);
  const pricedNow = () => pricedFrom(getValues('ticker'), getValues(PRICE), getValues('quote'));

  function setTicker(ticker: string | null) {
    const before = pricedNow();
    const after = withTickerChanged(before, ticker);
    // The price goes first, so that no stored draft has it under the new ticker.
    if (after.underlyingPrice === null && before.underlyingPrice !== null) setValue(PRICE, '');
    if (after.quote !== before.quote) setValue('quote', after.quote);
    setValue('ticker', ticker);
    turns.current += 1;
    setLast(null);
  }

  function take(quote: DatedQuote) {
    setValue('quote', quote);
    setValue(PRICE, writeField(quote.price, ruleAt(limits, PRICE), format));
  }

  /** Fills the price from the cache at once, and from the backend when it answers. */
  async function lookUp(symbol: string) {
    setTicker(symbol);
    setLast({ symbol, state: 'waiting' });
    const turn = turns.current;
    let expected = pricedNow().underlyingPrice;
    function offer(quote: DatedQuote | null, live: boolean) {
      const now = pricedNow();
      // A price typed since the tap is the later wish.
      if (!quote || turn !== turns.current || !Object.is(now.underlyingPrice, expected)) return;
      if (!takesQuote(now, quote, live && !isStaleQuote(quote))) return;
      take(quote);
      expected = quote.price;
    }

    // Both start now, so that whatever cancels lookups finds this one under way.
    const asking = lookups.quote(symbol);
    offer(await lookups.cachedQuote(symbol), false);
    const reply = await asking;
    const found = 'value' in reply ? reply.value : null;
    offer(found, reply.status === 'live');
    if (turn !== turns.current) return;
    const failure = 'failure' in reply ? reply.failure : null;
    const ended = { symbol, priceText: getValues(PRICE) };
    setLast(
      reply.status === 'unknown'
        ? { ...ended, state: 'unknown' }
        : { ...ended, state: 'ended', found, failure },
    );
  }

  // What a lookup said is about the ticker and the price as it left them.
  const stands =
    last && isQuoteFor(last, priced.ticker) && (last.state === 'waiting' || last.priceText === priceText);
  return { priced, attempt: stands ? last : null, setTicker, lookUp, take };
}
