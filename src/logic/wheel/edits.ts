import type { CalendarDate } from '../dates/calendarDate';
import type { Typed } from '../forms/limits';
import { isCycle, type Entry, type Outcome } from './inputs';
import type { Part } from './parts';

/** Changes to the list of entries as it is typed. None of them alters its argument. */
export type TypedEntry = Typed<Entry>;
export type TypedOutcome = Typed<Outcome>;

export const newOutcome = (kind: Outcome['kind']): TypedOutcome => ({
  kind,
  date: null,
  after: null,
  lot: null,
  contracts: '',
  buyback: '',
  fees: '',
});

/** Counts `after` marks too, so that a deleted entry's key is not handed out again. */
const latestKey = (entries: readonly TypedEntry[]): number =>
  Math.max(
    0,
    ...entries.flatMap((entry) => [entry.key, ...entry.outcomes.map((outcome) => outcome.after ?? 0)]),
  );

export const withEntry = (
  entries: readonly TypedEntry[],
  type: Entry['type'],
  filled: Partial<TypedEntry> = {},
): TypedEntry[] => [
  ...entries,
  {
    key: latestKey(entries) + 1,
    type,
    date: null,
    outcomes: [],
    premium: '',
    strike: '',
    contracts: '',
    price: '',
    shares: '',
    fees: '',
    ...filled,
  },
];

export const withOutcomes = (
  entries: readonly TypedEntry[],
  index: number,
  outcomes: TypedOutcome[],
): TypedEntry[] => entries.map((entry, at) => (at === index ? { ...entry, outcomes } : entry));

export function withEntryAt(entries: readonly TypedEntry[], entry: TypedEntry, index: number): TypedEntry[] {
  const others = entries.filter((other) => other.key !== entry.key);
  return [...others.slice(0, index), entry, ...others.slice(index)];
}

/** Puts a deleted entry back, under a new key if one made since has taken its own. */
export const withEntryRestored = (
  entries: readonly TypedEntry[],
  entry: TypedEntry,
  index: number,
): TypedEntry[] =>
  withEntryAt(
    entries,
    entries.some((other) => other.key === entry.key) ? { ...entry, key: latestKey(entries) + 1 } : entry,
    index,
  );

/** The fee of the latest option trade, offered again for the next. */
export const usualFee = (entries: readonly TypedEntry[]): string =>
  entries.filter((entry) => isCycle(entry) && entry.fees !== '').pop()?.fees ?? '';

/** Writes out the count of every outcome but `at`, which then takes the contracts that they leave. */
function countedExcept(
  outcomes: readonly TypedOutcome[],
  at: number,
  parts: readonly Part[],
): TypedOutcome[] {
  const countOf = (index: number | null) =>
    String(parts.find(({ outcomeIndex }) => outcomeIndex === index)?.contracts ?? '');
  const rest = parts.find(({ outcomeIndex }) => outcomeIndex === null);
  return [
    ...outcomes.map((outcome, index) => ({ ...outcome, contracts: index === at ? '' : countOf(index) })),
    ...(rest
      ? [{ ...newOutcome('expired'), date: rest.date, after: rest.after, contracts: countOf(null) }]
      : []),
  ];
}

/**
 * Closes an open option after everything entered so far. The open outcome stays behind the new one,
 * so that closing only some contracts leaves the rest open. Where the open outcome has a typed count,
 * that takes the entry's `parts`, by which the other outcomes keep the contracts that they have now.
 */
export function withClosing(
  entries: readonly TypedEntry[],
  index: number,
  at: number,
  kind: Exclude<Outcome['kind'], 'open'>,
  today: CalendarDate,
  parts?: readonly Part[],
): TypedEntry[] {
  const typed = entries[index]?.outcomes ?? [];
  const outcomes = parts && typed[at]?.contracts ? countedExcept(typed, at, parts) : typed;
  const open = outcomes[at];
  if (!open) return [...entries];
  // An assignment entered before the expiry is an early one, whose day is not known.
  const atExpiry = kind === 'expired' || (kind === 'assigned' && open.date !== null && open.date <= today);
  const followsItsEntry = index === entries.length - 1 && latestKey(entries) === entries[index]?.key;
  const closing: TypedOutcome = {
    ...newOutcome(kind),
    contracts: open.contracts,
    date: atExpiry ? open.date : null,
    after: followsItsEntry ? null : latestKey(entries) + 1,
    fees: kind === 'boughtBack' ? usualFee(entries) : '',
  };
  const rest = open.contracts === '' ? [open] : [];
  return withOutcomes(entries, index, [
    ...outcomes.slice(0, at),
    closing,
    ...rest,
    ...outcomes.slice(at + 1),
  ]);
}

/** The latest date among some entries and their outcomes, leaving out the outcome being dated. */
export const latestDate = (entries: readonly TypedEntry[], except?: TypedOutcome): string | null =>
  entries
    .flatMap(({ date, outcomes }) => [
      date,
      ...outcomes.map((outcome) => (outcome === except ? null : outcome.date)),
    ])
    .filter((date) => date !== null)
    .sort()
    .pop() ?? null;
