/** Each provider marks an index in its own way, so they have to be told from stocks. */
export const INDEX_SYMBOLS: ReadonlySet<string> = new Set(['SPX', 'XSP', 'NDX', 'RUT', 'VIX']);

// Brokers and sites mark indices with $, ^, _ or a dot, and share classes with a dot, dash or slash.
const TYPED_SYMBOL = /^(?:\$|([\^_.]))?([a-z][a-z0-9]{0,5})(?:[./-]([a-z]{1,2}))?$/i;

/** The one spelling that the app and the backend use ("BRK.B", "SPX"), or null when the text is no symbol. */
export function normalizeSymbol(typed: string): string | null {
  const [, indexMark, root, shareClass] = TYPED_SYMBOL.exec(typed.trim()) ?? [];
  // Another index would be taken for the stock or fund with its letters.
  if (!root || (indexMark && !INDEX_SYMBOLS.has(root.toUpperCase()))) return null;
  return (shareClass ? `${root}.${shareClass}` : root).toUpperCase();
}
