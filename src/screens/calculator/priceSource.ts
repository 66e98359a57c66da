import { isStale } from '@/market/staleness';
import { lookups } from '@/state/market';
import { quoteDateText } from '@/wording/ticker';

/** The date of a price that was looked up. A shared image would otherwise pass it off as today's. */
export async function priceSource(inputs: { ticker: string | null; underlyingPrice: number | null }) {
  const quote = await lookups.cachedQuote(inputs.ticker ?? '');
  return quote?.price === inputs.underlyingPrice
    ? quoteDateText(quote.symbol, quote.asOf, isStale(quote.fetchedAt, quote.asOf, new Date()))
    : undefined;
}
