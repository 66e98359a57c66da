// Brokers and sites mark indices with $, ^, _ or a dot, and share classes with a dot, dash or slash.
const TYPED_SYMBOL = /^[$^_.]?([a-z][a-z0-9]{0,5})(?:[./-]([a-z]{1,2}))?$/i;

/** The one spelling that the app and the backend use ("BRK.B", "SPX"), or null when the text is no symbol. */
export function normalizeSymbol(typed: string): string | null {
  const [, root, shareClass] = TYPED_SYMBOL.exec(typed.trim()) ?? [];
  if (!root) return null;
  return (shareClass ? `${root}.${shareClass}` : root).toUpperCase();
}
