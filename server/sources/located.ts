import type { Quote, Rate, RateName } from '@contract/replies';

import type { Settings } from '../settings';
import { cboe } from './cboe';
import { ecb } from './ecb';
import { nyFed } from './nyFed';
import type { Source } from './source';
import { yahoo } from './yahoo';

export interface Located<Value> {
  source: Source<Value>;
  baseUrl: string;
}

export const addressOf = <Value>({ source, baseUrl }: Located<Value>, key: string): string =>
  baseUrl.replace(/\/+$/, '') + source.path(key);

/** The sources that the settings switch on, each at its address. Quotes are in the order in which to ask. */
export function locateSources(settings: Settings): {
  quotes: Located<Quote>[];
  rates: Record<RateName, Located<Rate>>;
} {
  const quotes = {
    cboe: { source: cboe, baseUrl: settings.CBOE_BASE_URL },
    yahoo: { source: yahoo, baseUrl: settings.YAHOO_BASE_URL },
  };
  return {
    quotes: settings.QUOTE_SOURCES.map((name) => quotes[name]),
    rates: {
      SOFR: { source: nyFed, baseUrl: settings.NYFED_BASE_URL },
      ESTR: { source: ecb, baseUrl: settings.ECB_BASE_URL },
    },
  };
}
