import { calendarDate, daysAfter } from '@/logic/dates/calendarDate';
import type { Quote, Rate, RateName } from '@contract/replies';
import { normalizeSymbol } from '@contract/symbol';

import { type MarketData, UnknownSymbolError } from './marketData';

export type Cached<T> = T & { fetchedAt: string };

/** Any call may reject. */
export interface MarketCache {
  readQuote(symbol: string): Promise<Cached<Quote> | null>;
  writeQuote(quote: Cached<Quote>): Promise<void>;
  readRate(name: RateName): Promise<Cached<Rate> | null>;
  writeRate(rate: Cached<Rate>): Promise<void>;
  symbols(): Promise<string[]>;
}

type Lookup<T> =
  { status: 'live' | 'cached'; value: Cached<T> } | { status: 'unknown' } | { status: 'unavailable' };

/** No call rejects. */
export interface Lookups {
  quote(symbol: string): Promise<Lookup<Quote>>;
  rate(name: RateName): Promise<Lookup<Rate>>;
  cachedQuote(symbol: string): Promise<Cached<Quote> | null>;
  cachedRate(name: RateName): Promise<Cached<Rate> | null>;
  knownSymbols(): Promise<string[]>;
}

interface Dependencies {
  market: MarketData;
  cache: MarketCache;
  mayConnect: () => boolean;
  now: () => Date;
}

/** What differs between quotes and rates. */
interface Feed<Key, T> {
  request(key: Key): Promise<T>;
  read(key: Key): Promise<Cached<T> | null>;
  write(value: Cached<T>): Promise<void>;
  dateOf(value: T): string;
}

function networkThenCache<Key, T>(feed: Feed<Key, T>, { mayConnect, now }: Dependencies) {
  // One request per key at a time, so that replies cannot overtake each other.
  const underWay = new Map<Key, Promise<Lookup<T>>>();

  async function fromCache(key: Key): Promise<Lookup<T>> {
    const value = await feed.read(key);
    return value ? { status: 'cached', value } : { status: 'unavailable' };
  }

  async function keep(key: Key, reply: T): Promise<Lookup<T>> {
    const kept = await feed.read(key);
    // A date in the future is a source's mistake, which would otherwise hold off every later reply.
    const tomorrow = daysAfter(calendarDate(now()), 1);
    if (kept && feed.dateOf(kept) > feed.dateOf(reply) && feed.dateOf(kept) <= tomorrow) {
      return { status: 'cached', value: kept };
    }

    const value = { ...reply, fetchedAt: now().toISOString() };
    // A full disk costs the offline copy, not the figure on screen.
    await feed.write(value).catch(() => {});
    return { status: 'live', value };
  }

  async function fromNetwork(key: Key): Promise<Lookup<T>> {
    try {
      return await keep(key, await feed.request(key));
    } catch (error) {
      return error instanceof UnknownSymbolError ? { status: 'unknown' } : fromCache(key);
    }
  }

  return (key: Key): Promise<Lookup<T>> => {
    if (!mayConnect()) return fromCache(key);
    const lookup = underWay.get(key) ?? fromNetwork(key).finally(() => underWay.delete(key));
    underWay.set(key, lookup);
    return lookup;
  };
}

export function createLookups(dependencies: Dependencies): Lookups {
  const { market, cache } = dependencies;
  const readQuote = (symbol: string) => cache.readQuote(symbol).catch(() => null);
  const readRate = (name: RateName) => cache.readRate(name).catch(() => null);

  const lookUpQuote = networkThenCache<string, Quote>(
    {
      request: (symbol) => market.quote(symbol),
      read: readQuote,
      write: (quote) => cache.writeQuote(quote),
      dateOf: (quote) => quote.asOf,
    },
    dependencies,
  );
  const lookUpRate = networkThenCache<RateName, Rate>(
    {
      request: (name) => market.rate(name),
      read: readRate,
      write: (rate) => cache.writeRate(rate),
      dateOf: (rate) => rate.effectiveDate,
    },
    dependencies,
  );

  return {
    async quote(typed) {
      const symbol = normalizeSymbol(typed);
      return symbol ? lookUpQuote(symbol) : { status: 'unknown' };
    },
    async cachedQuote(typed) {
      const symbol = normalizeSymbol(typed);
      return symbol ? readQuote(symbol) : null;
    },
    rate: lookUpRate,
    cachedRate: readRate,
    knownSymbols: () => cache.symbols().catch(() => []),
  };
}
