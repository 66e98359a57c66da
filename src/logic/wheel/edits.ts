import type { CalendarDate } from '../dates/calendarDate';
import { blankEntry, isOption, type Entry, type EntryType, type Outcome } from './inputs';
import type { Row } from './rows';

// Each edit takes the list of entries and answers with a new one. They serve a form's text and a record's numbers alike.

export type TypedEntry = Entry<string>;

/** What an edit is told besides the entries. */
export interface EditContext<Figure> {
  blank: Figure;
  write(count: number): Figure;
  /** The same entries as the ledger played them, which gives the counts and dates that they follow. */
  rows: readonly Row[];
  today: CalendarDate;
}

export const AS_NUMBERS = { blank: null as number | null, write: (count: number): number | null => count };
export const AS_TEXT = { blank: '', write: (count: number): string => String(count) };

/** Counts the outcomes' marks too: after entries 1 and 2 and a closing marked 3, the next entry is 4. */
export const latestKey = <Figure>(entries: readonly Entry<Figure>[]): number =>
  entries.reduce(
    (latest, { key, outcomes }) => Math.max(latest, key, ...outcomes.map(({ after }) => Math.ceil(after))),
    0,
  );

export const withEntry = <Figure>(
  entries: readonly Entry<Figure>[],
  type: EntryType,
  blank: Figure,
  filled: Partial<Entry<Figure>> = {},
): Entry<Figure>[] => [...entries, { ...blankEntry(latestKey(entries) + 1, type, blank), ...filled }];

export const withChange = <Figure>(
  entries: readonly Entry<Figure>[],
  index: number,
  change: Partial<Entry<Figure>>,
): Entry<Figure>[] => entries.map((entry, at) => (at === index ? { ...entry, ...change } : entry));

/**
 * Ends the rolls that an edit has broken up. When the buyback is deleted or set to Open again, the option that
 * it was rolled into keeps the date and the count that it had from it.
 */
export function withBrokenRollsEnded<Figure>(
  entries: readonly Entry<Figure>[],
  { rows, blank, write }: EditContext<Figure>,
): Entry<Figure>[] {
  const positions = new Map(entries.map(({ key }, at) => [key, at]));
  const holds = ({ kind, rolledTo }: Outcome<Figure>, at: number) =>
    kind === 'boughtBack' && (positions.get(rolledTo) ?? -1) > at;
  const stillRolled = new Set(
    entries.flatMap(({ outcomes }, at) =>
      outcomes.filter((each) => holds(each, at)).map(({ rolledTo }) => rolledTo),
    ),
  );
  const wasRolled = new Map(rows.filter((row) => row.rolledFrom).map((row) => [row.entry.key, row]));

  return entries.map((entry, at) => {
    const outcomes = entry.outcomes.map((each) => (holds(each, at) ? each : { ...each, rolledTo: 0 }));
    const row = stillRolled.has(entry.key) ? undefined : wasRolled.get(entry.key);
    if (!row) return { ...entry, outcomes };
    const contracts =
      row.countFrom === 'roll' && entry.contracts === blank ? write(row.contracts) : entry.contracts;
    return { ...entry, outcomes, date: row.date, contracts };
  });
}

export const withoutEntry = <Figure>(
  entries: readonly Entry<Figure>[],
  index: number,
  context: EditContext<Figure>,
) =>
  withBrokenRollsEnded(
    entries.filter((_, at) => at !== index),
    context,
  );

export function withEntryMoved<Figure>(
  entries: readonly Entry<Figure>[],
  from: number,
  to: number,
  context: EditContext<Figure>,
): Entry<Figure>[] {
  const others = entries.filter((_, at) => at !== from);
  return withBrokenRollsEnded([...others.slice(0, to), entries[from]!, ...others.slice(to)], context);
}

/** Where an entry that is dated too early belongs: before the first one that is dated later. */
export const placeByDate = (rows: readonly Row[], { index, date }: Row): number =>
  rows.reduce(
    (place, row) => (date && row.date && row.date > date ? Math.min(place, row.index) : place),
    index,
  );

export type Fee<Figure> = Pick<Entry<Figure>, 'fees' | 'feeUnit'>;

/** The fees of the latest option trade, offered again for the next. */
export function usualFee<Figure>(
  entries: readonly Entry<Figure>[],
  blank: Figure,
  otherwise: Fee<Figure>,
): Fee<Figure> {
  const { fees, feeUnit } =
    entries.filter((entry) => isOption(entry) && entry.fees !== blank).pop() ?? otherwise;
  return { fees, feeUnit };
}

/** The latest day on which something happened in these rows. An expiry that is still to come is none. */
export const latestDate = (rows: readonly Row[]): CalendarDate | null =>
  rows
    .flatMap(({ date, parts }) => [date, ...parts.map((part) => (part.contracts > 0 ? part.date : null))])
    .reduce((latest, date) => (date && (!latest || date > latest) ? date : latest), null);
