import type { LookupFailure } from '@/logic/lookupFailure';

import { asOfText } from './dates';

export const TICKER = {
  label: 'Ticker',
  hint: 'Fills in the price',
  placeholder: 'Search',
  lookUp: 'Look up',
  offline: 'Price lookup needs a connection; enter the price by hand',
  noMatch: 'No match. Try the symbol, or enter the price by hand',
};

/** Why a price or a rate could not be looked up, as a sentence. */
export const LOOKUP_FAILURE: Record<LookupFailure, string> = {
  stayOffline: 'Stay offline is on, in Settings → Your data.',
  offline: 'There is no connection.',
  noBackend: 'This version of the app makes no lookups.',
  unreachable: 'The lookup service could not be reached.',
  sourceDown: 'The lookup service could not get a new figure from its source.',
  cancelled: 'The lookup was cancelled.',
};

export const lookingUpText = (symbol: string): string => `Looking up ${symbol}…`;

export const unknownSymbolText = (symbol: string): string =>
  `Unknown symbol ${symbol}. Check it, or enter the price by hand`;

export const quoteDateText = (symbol: string, date: string, stale: boolean): string =>
  `${symbol} price ${asOfText(date, stale)}`;
