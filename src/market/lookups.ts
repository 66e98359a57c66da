import type { LookupFailure } from '@/logic/lookupFailure';
import { plausibleFixing, plausibleQuote } from '@contract/plausible';
import type { Quote, Rate, RateName } from '@contract/replies';
import { normalizeSymbol } from '@contract/symbol';

import { type Cached, CANCELLED, createFeed, type Lookup, type Surroundings } from './feed';
import type { MarketData } from './marketData';

export type { Cached, Lookup };

/** Any call may reject. */
export interface MarketCache {
  readQuote(symbol: string): Promise<Cached<Quote> | null>;
  writeQuote(quote: Cached<Quote>): Promise<void>;
  readRate(name: RateName): Promise<Cached<Rate> | null>;
  writeRate(rate: Cached<Rate>): Promise<void>;
  symbols(): Promise<string[]>;
}

/** No call rejects, and none gives a figure that cannot be true, not even from the cache. */
export interface Lookups {
  quote(symbol: string): Promise<Lookup<Quote>>;
  /** Each ticker's lookup, under the text that was given. A symbol is asked for once, however often it is listed. */
  quotes(tickers: readonly string[]): Promise<Map<string, Lookup<Quote>>>;
  rate(name: RateName): Promise<Lookup<Rate>>;
  cachedQuote(symbol: string): Promise<Cached<Quote> | null>;
  cachedRate(name: RateName): Promise<Cached<Rate> | null>;
  knownSymbols(): Promise<string[]>;
  /** The lookups under way store nothing, send nothing further, and end as `cancelled`. */
  cancelAll(): void;
}

const UNKNOWN = { status: 'unknown' } as const;
const REQUESTS_AT_ONCE = 4;

export function createLookups({
  market,
  cache,
  ...surroundings
}: Surroundings & { market: MarketData; cache: MarketCache }): Lookups {
  const quotes = createFeed<string, Quote>(
    {
      request: (symbol) => market.quote(symbol),
      read: (symbol) => cache.readQuote(symbol),
      write: (quote) => cache.writeQuote(quote),
      dateOf: (quote) => quote.asOf,
      plausible: plausibleQuote,
    },
    surroundings,
  );
  const rates = createFeed<RateName, Rate>(
    {
      request: (name) => market.rate(name),
      read: (name) => cache.readRate(name),
      write: (rate) => cache.writeRate(rate),
      dateOf: (rate) => rate.effectiveDate,
      plausible: plausibleFixing,
    },
    surroundings,
  );
  let cancellations = 0;

  async function lookUpMany(symbols: Set<string>) {
    const startedAt = cancellations;
    const waiting = [...symbols];
    const found = new Map<string, Lookup<Quote>>();
    // A backend that is silent about one symbol would keep each of the others waiting as long.
    let givenUp: LookupFailure | null = null;

    async function work() {
      for (let symbol = waiting.shift(); symbol && startedAt === cancellations; symbol = waiting.shift()) {
        const lookup: Lookup<Quote> = await (givenUp
          ? quotes.fallBack(symbol, givenUp)
          : quotes.lookUp(symbol));
        if ('failure' in lookup && lookup.failure === 'unreachable') givenUp = lookup.failure;
        found.set(symbol, lookup);
      }
    }

    await Promise.all(Array.from({ length: REQUESTS_AT_ONCE }, work));
    return startedAt === cancellations ? found : null;
  }

  return {
    async quote(typed) {
      const symbol = normalizeSymbol(typed);
      return symbol ? quotes.lookUp(symbol) : UNKNOWN;
    },
    async quotes(tickers) {
      const found = await lookUpMany(new Set(tickers.flatMap((ticker) => normalizeSymbol(ticker) ?? [])));
      return new Map(
        tickers.map((ticker) => [
          ticker,
          found ? (found.get(normalizeSymbol(ticker) ?? '') ?? UNKNOWN) : CANCELLED,
        ]),
      );
    },
    async cachedQuote(typed) {
      const symbol = normalizeSymbol(typed);
      return symbol ? quotes.cached(symbol) : null;
    },
    rate: rates.lookUp,
    cachedRate: rates.cached,
    knownSymbols: () => cache.symbols().catch(() => []),
    cancelAll() {
      cancellations += 1;
      quotes.cancel();
      rates.cancel();
    },
  };
}
