import { daysApart, type CalendarDate } from '../dates/calendarDate';
import { isOption } from './inputs';
import type { Part, Row } from './rows';

export interface Span {
  days: number | null;
  /** The date without which the others cover only a part of the campaign, and would overstate its yield. */
  missing: { row: Row; date: 'start' | 'end' } | null;
}

/** An option that is marked as expired ahead of time still runs to its expiry. */
function endOf({ kind, date }: Part, { entry: { expiry } }: Row): CalendarDate | null {
  if (kind === 'open') return expiry;
  return kind === 'expired' && date && expiry && expiry > date ? expiry : date;
}

/** A campaign's length by its dates. */
export function spanOf(rows: readonly Row[]): Span {
  let [from, to] = ['', ''];
  const take = (date: CalendarDate | null) => {
    if (date && (!from || date < from)) from = date;
    if (date && date > to) to = date;
  };
  let unended: Row | undefined;
  for (const row of rows) {
    take(row.date);
    for (const part of row.parts) {
      if (part.contracts === 0) continue;
      const end = endOf(part, row);
      take(end);
      if (!end && part.lastRow === rows.length - 1) unended ??= row;
    }
  }
  if (!from) return { days: null, missing: null };

  const [first, last] = [rows[0]!, rows[rows.length - 1]!];
  const unstarted = [first, last].find((row) => !row.date && (row === first || !isOption(row.entry)));
  if (unstarted) return { days: null, missing: { row: unstarted, date: 'start' } };
  if (unended) return { days: null, missing: { row: unended, date: 'end' } };
  return { days: daysApart(from, to) || null, missing: null };
}
