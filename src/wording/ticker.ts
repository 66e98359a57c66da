import type { Barrier, LookupFailure } from '@/logic/lookupFailure';
import type { Format } from '@/logic/numbers/format';
import { type DatedQuote, type Priced, quoteBehind } from '@/logic/quote';

import { asOfText, writtenDate } from './dates';

export const TICKER = {
  label: 'Ticker',
  hint: 'Fills in the price',
  placeholder: 'Search',
  lookUp: 'Look up',
  refresh: 'Refresh',
};

const NEEDS_CONNECTION = 'Price lookup needs a connection; enter the price by hand';
const NO_MATCH = 'No match. Try the symbol, or enter the price by hand';

/** Why a price or a rate could not be looked up, as a sentence. */
export const LOOKUP_FAILURE: Record<LookupFailure, string> = {
  stayOffline: 'Stay offline is on, in Settings → Your data.',
  offline: 'There is no connection.',
  noBackend: 'This version of the app makes no lookups.',
  unreachable: 'The lookup service could not be reached.',
  sourceDown: 'The data source gave no usable answer.',
  cancelled: 'The lookup was cancelled.',
};

export const quoteDateText = (symbol: string, date: string, stale: boolean): string =>
  `${symbol} price ${asOfText(date, stale)}`;

function noPriceText(failure: LookupFailure): string {
  if (failure === 'offline') return NEEDS_CONNECTION;
  const tried = failure === 'unreachable' || failure === 'sourceDown';
  return `${LOOKUP_FAILURE[failure]} ${tried ? NEEDS_CONNECTION : 'Enter the price by hand'}`;
}

/** What stands under the matches while a ticker is typed. */
export const searchWarning = (barrier: Barrier | null, matches: number): string | null =>
  barrier ? noPriceText(barrier) : matches === 0 ? NO_MATCH : null;

/** How the last lookup of a ticker stands. */
export type QuoteAttempt = { symbol: string } & (
  | { state: 'waiting' | 'unknown' }
  | { state: 'ended'; found: DatedQuote | null; failure: LookupFailure | null }
);

interface PriceNote {
  text: string;
  /** `plain` is about a price that no lookup has touched. */
  kind: 'plain' | 'status' | 'warning';
  /** A price that was found but not put in place of the user's own. */
  offer?: { label: string; quote: DatedQuote };
}

/** Where the price came from, and what became of the last lookup. */
export function priceNote(
  priced: Priced,
  attempt: QuoteAttempt | null,
  isStale: (quote: DatedQuote) => boolean,
  format: Format,
): PriceNote {
  const { found, failure } = attempt?.state === 'ended' ? attempt : { found: null, failure: null };
  const held = quoteBehind(priced);
  const unknown = attempt?.state === 'unknown' && `Unknown symbol ${attempt.symbol}.`;
  const trouble = unknown || (failure && LOOKUP_FAILURE[failure]);

  if (held) {
    const dated = quoteDateText(held.symbol, held.asOf, isStale(held));
    return {
      text: trouble ? `${dated}. ${trouble}` : dated,
      kind: trouble || isStale(held) ? 'warning' : 'status',
    };
  }
  if (attempt?.state === 'waiting') return { text: `Looking up ${attempt.symbol}…`, kind: 'status' };
  if (unknown) return { text: `${unknown} Check it, or enter the price by hand`, kind: 'warning' };
  const blank = priced.underlyingPrice === null;
  if (found) {
    const kept = blank ? 'No price yet' : 'Your price stays';
    return {
      text: trouble ? `${trouble} ${kept}` : kept,
      kind: trouble ? 'warning' : 'status',
      offer: { label: `Use ${format.exact(found.price)} of ${writtenDate(found.asOf)}`, quote: found },
    };
  }
  if (failure) return { text: noPriceText(failure), kind: 'warning' };
  return { text: blank ? 'No price yet' : 'This price has no date', kind: 'plain' };
}
