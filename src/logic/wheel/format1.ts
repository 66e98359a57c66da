import type { Format1, Format1Number, Upgrading } from '../format1/shapes';
import { mapNumbers } from '../forms/limits';
import { stageOf } from './books';
import { playWheel } from './calculator';
import {
  blankEntry,
  blankOutcome,
  isCycle,
  WHEEL_LIMITS,
  type Entry,
  type Outcome,
  type WheelInputs,
} from './inputs';

type OldEntry = Format1<'wheel'>['cycles'][number];
type OldOutcome = OldEntry['outcomes'][number];

/** Format 1 kept an option's expiry as the date of its open or expired outcomes, even of those that covered nothing. */
function expiryOf(
  { outcomes, contracts }: OldEntry,
  usual: Format1Number,
  { read }: Upgrading,
): string | null {
  const latest = (from: OldOutcome[]) =>
    from
      .flatMap(({ date }) => date ?? [])
      .sort()
      .pop();
  const left = outcomes.reduce(
    (rest, each) => rest - (read(each.contracts) ?? 0),
    read(contracts) ?? read(usual) ?? 1,
  );
  const taker = left > 0 && outcomes.find((each) => read(each.contracts) === null);
  const inUse = outcomes.filter((outcome) => outcome === taker || read(outcome.contracts) !== null);
  const open = outcomes.filter(({ kind }) => kind === 'open');
  const expired = inUse.filter(({ kind }) => kind === 'expired');
  if (inUse.some(({ kind }) => kind === 'open')) return latest(open) ?? null;
  return latest(expired.length > 0 ? expired : open) ?? null;
}

/** A roll was a buyback and, with the next key, an option of the same type and date. */
function rolledTo({ kind, date, after }: OldOutcome, entry: OldEntry, later: OldEntry[]): number {
  const next = later.find(({ key }) => key === (after ?? entry.key) + 1);
  return kind === 'boughtBack' && date && next?.date === date && next.type === entry.type ? next.key : 0;
}

function outcomesOf(entry: OldEntry, expiry: string | null, later: OldEntry[], { read, write }: Upgrading) {
  const blank = write(null);
  const outcomes = entry.outcomes.map((old): Outcome<Format1Number> => {
    const { kind, date, after } = old;
    const atExpiry = kind === 'expired' && date !== null && date === expiry;
    return {
      ...blankOutcome(kind, blank),
      ...old,
      date: kind === 'open' || atExpiry ? null : date,
      atExpiry,
      after: after ?? 0,
      // An assignment may need the shares of a trade that was entered before it on its day.
      ordered:
        kind === 'assigned' &&
        later.some((next) => !isCycle(next) && date && next.date === date && next.key <= (after ?? 0)),
      rolledTo: rolledTo(old, entry, later),
      // Fees did not count on an expiry.
      fees: kind === 'expired' ? blank : old.fees,
    };
  });
  // The contracts that counted outcomes left expired on the last one's date, which is not always the expiry.
  const last = entry.outcomes[entry.outcomes.length - 1];
  const restDiffers = last && expiry && last.kind !== 'open' && last.date !== expiry;
  return restDiffers && entry.outcomes.every(({ contracts }) => read(contracts) !== null)
    ? [...outcomes, { ...blankOutcome('expired', blank), date: last.date, after: last.after ?? 0 }]
    : outcomes;
}

/** The dividends whose count format 1 filled in: all the shares held, while an option was open. */
function filledInDividends(wheel: object, { read }: Upgrading): Set<number> {
  const inputs = mapNumbers<Format1Number>(WHEEL_LIMITS, wheel, (value) =>
    read(value ?? null),
  ) as WheelInputs;
  if (!inputs.cycles.some(({ type, shares }) => type === 'dividend' && shares !== null)) return new Set();
  const filledIn = playWheel(inputs).result.events.filter(
    ({ action, quantity, books }) =>
      action === 'dividend' && quantity === books.shares && stageOf({ ...books, shares: 0 }) !== 'closed',
  );
  return new Set(filledIn.map(({ row }) => row!.index));
}

export function wheelFromFormat1(old: Format1<'wheel'>, upgrading: Upgrading) {
  const blank = upgrading.write(null);
  const cycles = old.cycles.map((entry, index): Entry<Format1Number> => {
    const expiry = expiryOf(entry, old.contracts, upgrading);
    const outcomes = outcomesOf(entry, expiry, old.cycles.slice(index + 1), upgrading);
    return { ...blankEntry(entry.key, entry.type, blank), ...entry, expiry, outcomes };
  });
  const wheel = { ...old, quote: null, imported: null, counted: null, cycles };
  const following = filledInDividends(wheel, upgrading);
  return {
    ...wheel,
    cycles: cycles.map((entry, index) => (following.has(index) ? { ...entry, shares: blank } : entry)),
  };
}
