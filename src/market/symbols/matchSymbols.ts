import { normalizeSymbol } from '@contract/symbol';

import { SYMBOL_NAMES } from './symbolNames';

export interface SymbolMatch {
  symbol: string;
  name: string | null;
}

const MOST_MATCHES = 5;

/** Lower-case words, each after one space, so that "coca cola" finds Coca-Cola and "mcdonalds" McDonald's. */
const asWords = (text: string) =>
  ` ${text
    .toLowerCase()
    .replace(/['’.&]/g, '')
    .replace(/[\s/(-]+/g, ' ')
    .trim()}`;

// Filled as names are first searched, not at start-up.
const nameWords = new Map<string, string>();

function wordsOfName(symbol: string): string {
  const words = nameWords.get(symbol) ?? asWords(SYMBOL_NAMES[symbol] ?? '');
  nameWords.set(symbol, words);
  return words;
}

/** Best first. Among equals, symbols looked up before (`known`) lead, then the more traded. */
export function matchSymbols(typed: string, known: readonly string[]): SymbolMatch[] {
  const words = asWords(typed);
  if (words === ' ') return [];
  // "BRK." is on its way to "BRK.B", and "^SP" to "^SPX".
  const start = normalizeSymbol(typed.trim().replace(/^[\^_.]|[./-]$/g, ''));

  const bestToWorst: ((symbol: string) => boolean)[] = [
    (symbol) => symbol === start,
    (symbol) => start !== null && symbol.startsWith(start),
    (symbol) => wordsOfName(symbol).startsWith(words),
    (symbol) => wordsOfName(symbol).includes(words),
  ];
  const candidates = [...known, ...Object.keys(SYMBOL_NAMES)];
  const matches = new Set(bestToWorst.flatMap((fits) => candidates.filter(fits)));

  return [...matches]
    .slice(0, MOST_MATCHES)
    .map((symbol) => ({ symbol, name: SYMBOL_NAMES[symbol] ?? null }));
}

const LONGEST_USUAL_SYMBOL = 4;

/** What a company is called for short: its name's first word, and the brand in brackets. */
function shortNames(symbol: string): string[] {
  const [name = '', brand = ''] = (SYMBOL_NAMES[symbol] ?? '').split(/[()]/);
  return [asWords(name.split(/[ -]/)[0] ?? ''), asWords(brand)];
}

/**
 * What Enter looks up: the first match, when the text names it ("ford", "palant"). Other short text is a symbol that
 * may not be listed here, so "NV" is not taken for NVDA, nor "BULL" for a fund with that word in its name.
 */
export function symbolMeant(typed: string, known: readonly string[]): string | undefined {
  const symbol = normalizeSymbol(typed);
  const best = matchSymbols(typed, known)[0]?.symbol;
  if (!symbol || !best) return symbol ?? best;
  const markedAsSymbol = symbol !== typed.trim().toUpperCase();
  const named = symbol.length > LONGEST_USUAL_SYMBOL || shortNames(best).includes(asWords(typed));
  return named && !markedAsSymbol ? best : symbol;
}
