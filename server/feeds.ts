import type { RateName } from '@contract/replies';

import { type AnswerCache, createAnswerCache } from './answerCache';
import type { Settings } from './settings';
import { cboe } from './sources/cboe';
import { ecb } from './sources/ecb';
import { nyFed } from './sources/nyFed';
import type { Source } from './sources/source';
import { yahoo } from './sources/yahoo';
import { askInTurn } from './upstream/askInTurn';
import { createProvider, type Provider, type Surroundings } from './upstream/provider';

const QUOTE_FRESH_MS = 60_000;
// A fixing is published once a day, and may be revised once.
const RATE_FRESH_MS = 15 * 60_000;

export interface Feeds {
  quotes: AnswerCache;
  rates: Record<RateName, AnswerCache>;
}

/** Puts each source behind its limits and a cache. Nothing is fetched until someone asks. */
export function createFeeds(settings: Settings, surroundings: Surroundings): Feeds {
  const provider = <Value>(source: Source<Value>, baseUrl: string) =>
    createProvider(source, baseUrl, settings.UPSTREAM_CALLS_PER_MINUTE, surroundings);
  const cached = <Value>(providers: Provider<Value>[], freshMs: number) =>
    createAnswerCache(
      (key) => askInTurn(providers, key, settings.UPSTREAM_TIMEOUT_MS),
      freshMs,
      surroundings.now,
    );

  const quoteProviders = {
    cboe: provider(cboe, settings.CBOE_BASE_URL),
    yahoo: provider(yahoo, settings.YAHOO_BASE_URL),
  };
  return {
    quotes: cached(
      settings.QUOTE_SOURCES.map((name) => quoteProviders[name]),
      QUOTE_FRESH_MS,
    ),
    rates: {
      SOFR: cached([provider(nyFed, settings.NYFED_BASE_URL)], RATE_FRESH_MS),
      ESTR: cached([provider(ecb, settings.ECB_BASE_URL)], RATE_FRESH_MS),
    },
  };
}
