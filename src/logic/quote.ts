import * as z from 'zod/mini';

import { normalizeSymbol } from '@contract/symbol';

import type { CalendarDate } from './dates/calendarDate';

/** A price that was looked up, with the facts that it belongs to. */
export interface DatedQuote {
  symbol: string;
  price: number;
  asOf: CalendarDate;
  fetchedAt: string;
}

export const storedQuote = z._default(
  z.nullable(z.object({ symbol: z.string(), price: z.number(), asOf: z.iso.date(), fetchedAt: z.string() })),
  null,
);

export interface Priced {
  ticker: string | null;
  underlyingPrice: number | null;
  quote: DatedQuote | null;
}

export const isQuoteFor = (quote: Pick<DatedQuote, 'symbol'>, ticker: string | null): boolean =>
  quote.symbol === normalizeSymbol(ticker ?? '');

/** The lookup that the underlying price came from. Null for a price that was typed. */
export const quoteBehind = ({ ticker, underlyingPrice, quote }: Priced): DatedQuote | null =>
  quote && isQuoteFor(quote, ticker) && quote.price === underlyingPrice ? quote : null;

/** A looked-up price goes with its symbol. A typed one is the user's, and stays. */
export function withTickerChanged(priced: Priced, ticker: string | null): Priced {
  if (priced.quote && isQuoteFor(priced.quote, ticker)) return { ...priced, ticker };
  return { ticker, underlyingPrice: quoteBehind(priced) ? null : priced.underlyingPrice, quote: null };
}

/**
 * Whether a quote may become the price. It fills a blank and follows an earlier lookup, but replaces a typed price
 * only when it is `current`: just fetched, and not stale.
 */
export function takesQuote(priced: Priced, quote: DatedQuote, current: boolean): boolean {
  if (!isQuoteFor(quote, priced.ticker)) return false;
  const held = quoteBehind(priced);
  if (!held) return current || priced.underlyingPrice === null;
  return quote.asOf === held.asOf ? current || quote.fetchedAt >= held.fetchedAt : quote.asOf > held.asOf;
}
