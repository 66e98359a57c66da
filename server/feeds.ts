import { type Plausible, plausibleFixing, plausibleQuote } from '@contract/plausible';
import type { RateName } from '@contract/replies';

import { type AnswerCache, createAnswerCache } from './answerCache';
import type { Settings } from './settings';
import { type Located, locateSources } from './sources/located';
import { askInTurn } from './upstream/askInTurn';
import { createProvider, type Surroundings } from './upstream/provider';

const QUOTE_FRESH_MS = 60_000;
// A fixing is published once a day, and may be revised once.
const RATE_FRESH_MS = 15 * 60_000;

export interface Feeds {
  quotes: AnswerCache;
  rates: Record<RateName, AnswerCache>;
}

/** Puts each source behind its limits and a cache. Nothing is fetched until someone asks. */
export function createFeeds(settings: Settings, surroundings: Surroundings): Feeds {
  const { now } = surroundings;

  function feed<Value>(sources: Located<Value>[], plausible: Plausible<Value>, freshMs: number) {
    const providers = sources.map((each) =>
      createProvider(each, settings.UPSTREAM_CALLS_PER_MINUTE, surroundings),
    );
    return createAnswerCache<Value>(
      (key, caller, kept) =>
        askInTurn(
          providers,
          { key, caller, accepts: (value) => plausible(value, now(), kept) },
          settings.UPSTREAM_TIMEOUT_MS,
        ),
      freshMs,
      now,
    );
  }

  const { quotes, rates } = locateSources(settings);
  return {
    quotes: feed(quotes, plausibleQuote, QUOTE_FRESH_MS),
    rates: {
      SOFR: feed([rates.SOFR], plausibleFixing, RATE_FRESH_MS),
      ESTR: feed([rates.ESTR], plausibleFixing, RATE_FRESH_MS),
    },
  };
}
