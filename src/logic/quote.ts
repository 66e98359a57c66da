import * as z from 'zod/mini';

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

interface Priced {
  ticker: string | null;
  underlyingPrice: number | null;
  quote: DatedQuote | null;
}

/** The lookup that the underlying price came from. Null for a price that was typed. */
export const quoteBehind = ({ ticker, underlyingPrice, quote }: Priced): DatedQuote | null =>
  quote?.symbol === ticker && quote.price === underlyingPrice ? quote : null;
