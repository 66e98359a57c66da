import { createFormat, type Format } from '@/logic/numbers/format';

import { present, profitTone, type Figure, type KeyFigure } from './report';

/** How History names and sums up one calculator's records. */
export interface RecordWords<Content> {
  name(content: Content): string;
  /** "SPY bull put spread 90/95, 30 days". It also names unsaved work, so any input may be blank. */
  title(content: Omit<Content, 'outputs'>, format: Format): string;
  /** The figure that the calculator shows largest, as it was saved. */
  keyFigure(content: Content, format: Format): KeyFigure;
}

/** What the trade is, then the figure that tells it from others like it. */
export const titleOf = (words: (string | null | false | 0 | undefined)[], detail?: string | false): string =>
  present(present(...words).join(' '), detail).join(', ');

export const tickerAnd = (ticker: string | null, name: string): string =>
  ticker?.trim() ? `${ticker.trim()} ${name.toLowerCase()}` : name;

/** "4000/5000": traders write strikes without thousands marks. */
export function strikesText(strikes: (number | null)[], { separators }: Format): string {
  const ungrouped = createFormat({ ...separators, group: '' });
  return present(...strikes)
    .map((strike) => ungrouped.number(strike))
    .join('/');
}

export const gainFigure = (label: string, value: number | undefined, format: Format): Figure => ({
  label,
  value: format.money(value),
  tone: profitTone(value ?? null),
});
