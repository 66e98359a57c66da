import type { CalendarDate } from '../dates/calendarDate';
import { isCycle, type Entry } from './inputs';
import { partsOf, type Part } from './parts';

export interface Row {
  index: number;
  entry: Entry;
  /** Contracts sold; none for a dividend or a share trade. */
  sold: number;
  parts: Part[];
}

export interface Closing {
  row: Row;
  part: Part;
}

export const rowsOf = (entries: readonly Entry[], defaultContracts: number): Row[] =>
  entries.map((entry, index) => {
    const sold = isCycle(entry) ? (entry.contracts ?? defaultContracts) : 0;
    return { index, entry, sold, parts: sold > 0 ? partsOf(entry, sold) : [] };
  });

export const partPath = ({ row, part }: Closing, field: string): string =>
  `cycles.${row.index}.outcomes.${part.outcomeIndex ?? 0}.${field}`;

/** The first date and the lowest key among an entry and those after it. */
interface Ahead {
  latest: CalendarDate | null;
  oldestKey: number;
}

/** Whether an option was still open when `next` was made. */
function outlasts({ date, after = null }: Part, next: Entry, { latest, oldestKey }: Ahead): boolean {
  if (date && latest && date > latest) return true;
  if (date && next.date && date < next.date) return false;
  return after !== null && oldestKey <= after;
}

/**
 * For each row, the options that close after it and before the next. An option closes before the
 * next entry unless a date or its `after` mark says that they overlapped.
 */
export function closingsAfter(rows: readonly Row[]): Closing[][] {
  const ahead: Ahead[] = [];
  for (let index = rows.length - 1; index >= 0; index -= 1) {
    const { date, key } = rows[index]!.entry;
    const { latest = null, oldestKey = key } = ahead[index + 1] ?? {};
    ahead[index] = { latest: date ?? latest, oldestKey: Math.min(key, oldestKey) };
  }

  let waiting: Closing[] = [];
  return rows.map((row) => {
    const next = rows[row.index + 1]?.entry;
    const live = [
      ...waiting,
      ...row.parts.filter((part) => part.kind !== 'open').map((part) => ({ row, part })),
    ];
    waiting = next ? live.filter(({ part }) => outlasts(part, next, ahead[row.index + 1]!)) : [];
    return inOrder(live.filter((closing) => !waiting.includes(closing)));
  });
}

const enteredAt = ({ row, part }: Closing) => part.after ?? row.entry.key;

/** In the order in which they were entered, except that the dated ones trade places among themselves. */
function inOrder(closings: Closing[]): Closing[] {
  closings.sort((a, b) => enteredAt(a) - enteredAt(b));
  const dated = closings
    .filter(({ part }) => part.date)
    .sort((a, b) => a.part.date!.localeCompare(b.part.date!));
  return closings.map((closing) => (closing.part.date ? dated.shift()! : closing));
}
