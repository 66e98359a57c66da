import type { CalendarDate } from '../dates/calendarDate';
import { isOption } from './inputs';
import type { Closing, Part, Row } from './rows';
import { afterSplit, splitRatio } from './splits';

/** The first date and the lowest key among a row and those after it. */
interface Ahead {
  firstDate: CalendarDate | null;
  lowestKey: number;
}

/** An assignment moves shares, so against a share trade of its day it keeps the order in which they were entered. */
const closesFirstOnOneDay = ({ kind, outcome }: Part, { entry }: Row): boolean =>
  !outcome.ordered &&
  (isOption(entry) || (kind !== 'assigned' && (entry.type === 'purchase' || entry.type === 'sale')));

/** Whether an option was still open when `next` was made. */
function outlasts(part: Part, next: Row, { firstDate, lowestKey }: Ahead): boolean {
  const { kind, date, outcome } = part;
  if (kind === 'open') return true;
  if (next.rolledFrom?.part === part) return false;
  if (date && firstDate && date > firstDate) return true;
  if (date && next.date && date < next.date) return false;
  if (date && date === next.date && closesFirstOnOneDay(part, next)) return false;
  return lowestKey <= outcome.after;
}

/** Notes on each part how long it stayed open, and the splits that it went through. */
export function placeClosings(rows: readonly Row[]) {
  const ahead = Array<Ahead>(rows.length);
  for (let at = rows.length - 1; at >= 0; at -= 1) {
    const { date, entry } = rows[at]!;
    const later = ahead[at + 1];
    ahead[at] = {
      firstDate: date ?? later?.firstDate ?? null,
      lowestKey: Math.min(entry.key, later?.lowestKey ?? Infinity),
    };
  }

  rows.forEach(({ parts }, at) => {
    for (const part of parts) {
      let next = at + 1;
      for (; next < rows.length && outlasts(part, rows[next]!, ahead[next]!); next += 1) {
        const ratio = splitRatio(rows[next]!.entry);
        if (ratio) part.terms = afterSplit(part.terms, ratio);
      }
      part.lastRow = next - 1;
    }
  });
}

/**
 * The row after an option's, where it is for the user to say whether the option closed before it: when one of
 * the two has no date, or both have the same. A roll closes first whatever is said.
 */
export function rowInDoubt(rows: readonly Row[], { row, part }: Closing): Row | null {
  const next = rows[rows.indexOf(row) + 1];
  if (!next || part.kind === 'open' || next.rolledFrom?.part === part) return null;
  return part.date && next.date && part.date !== next.date ? null : next;
}

const enteredAt = ({ row, part }: Closing) => part.outcome.after || row.entry.key;

/** Closings between two rows: as they were entered, except that the dated ones trade places to be in order. */
export function inClosingOrder(closings: Closing[]): Closing[] {
  if (closings.length < 2) return closings;
  closings.sort((a, b) => enteredAt(a) - enteredAt(b));
  const dated = closings
    .filter(({ part }) => part.date)
    .sort(({ part: a }, { part: b }) => (a.date! < b.date! ? -1 : a.date! > b.date! ? 1 : 0));
  return closings.map((closing) => (closing.part.date ? dated.shift()! : closing));
}
