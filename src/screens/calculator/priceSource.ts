import { type DatedQuote, type Priced, quoteBehind } from '@/logic/quote';
import { isStale } from '@/market/staleness';
import { quoteDateText } from '@/wording/ticker';

export const isStaleQuote = ({ fetchedAt, asOf }: DatedQuote): boolean =>
  isStale(fetchedAt, asOf, new Date());

/** The date of a price that was looked up. A shared image would otherwise pass it off as today's. */
export function priceSource(inputs: Priced): string | undefined {
  const quote = quoteBehind(inputs);
  return quote ? quoteDateText(quote.symbol, quote.asOf, isStaleQuote(quote)) : undefined;
}
