import { daysApart } from '../dates/calendarDate';
import type { Closing, Row } from './timeline';

export interface Span {
  days: number | null;
  /** The date without which the others cover only a part of the campaign, and would overstate its yield. */
  missing: { row: Row; date: 'start' | 'end' } | null;
}

/** A campaign's length by its dates. */
export function spanOf(rows: readonly Row[], lastClosings: readonly Closing[]): Span {
  const dates = rows
    .flatMap(({ entry, parts }) => [entry.date, ...parts.map((part) => part.date)])
    .filter((date) => date !== null)
    .sort();
  if (dates.length === 0) return { days: null, missing: null };

  const [first, last] = [rows[0]!, rows[rows.length - 1]!];
  const unstarted = [first, last].find((row) => !row.entry.date && (row === first || row.sold === 0));
  if (unstarted) return { days: null, missing: { row: unstarted, date: 'start' } };
  const unended =
    rows.find(({ parts }) => parts.some(({ kind, date }) => kind === 'open' && !date)) ??
    lastClosings.find(({ part }) => !part.date)?.row;
  if (unended) return { days: null, missing: { row: unended, date: 'end' } };
  return { days: daysApart(dates[0]!, dates[dates.length - 1]!) || null, missing: null };
}
