import type { CalendarDate } from '../dates/calendarDate';
import { blankOutcome, isOption, type Entry, type Outcome, type OutcomeKind } from './inputs';
import { UNSPLIT, type Terms } from './splits';

/** Some of an option's contracts, and how they ended. */
export interface Part {
  kind: OutcomeKind;
  outcome: Outcome;
  /** Its place among the entry's outcomes. Null for the contracts that those leave, which count as expired. */
  outcomeIndex: number | null;
  /** When it closed. Null while it is open. */
  date: CalendarDate | null;
  /** As counted when it closed, or now. */
  contracts: number;
  /** What splits had made of the option by then. */
  terms: Terms;
  /** The position of the last row that was played while it was open. */
  lastRow: number;
}

/** An entry with all that follows from the others. Counts are filled in as the ledger reaches it. */
export interface Row {
  /** Its place in the stored list, which names its fields. */
  index: number;
  entry: Entry;
  date: CalendarDate | null;
  /** The buyback that this option was rolled out of. */
  rolledFrom: Closing | null;
  /** As opened; none unless it is an option. */
  contracts: number;
  /** Where that count came from. */
  countFrom: 'typed' | Entry['sizedBy'];
  parts: Part[];
}

export interface Closing {
  row: Row;
  part: Part;
}

export const partPath = ({ row, part }: Closing, field: string): string =>
  `cycles.${row.index}.outcomes.${part.outcomeIndex ?? 0}.${field}`;

/** The field that holds a row's date: a roll has one, kept with its buyback. */
export const datePath = ({ index, rolledFrom }: Row): string =>
  rolledFrom ? partPath(rolledFrom, 'date') : `cycles.${index}.date`;

export const closingDate = (
  { kind, date, atExpiry }: Pick<Outcome, 'kind' | 'date' | 'atExpiry'>,
  expiry: CalendarDate | null,
): CalendarDate | null => (kind === 'open' ? null : (date ?? (atExpiry ? expiry : null)));

function partsOf({ outcomes, expiry }: Entry): Part[] {
  const part = (outcome: Outcome, outcomeIndex: number | null): Part => ({
    kind: outcome.kind,
    outcome,
    outcomeIndex,
    date: closingDate(outcome, expiry),
    contracts: 0,
    terms: UNSPLIT,
    lastRow: 0,
  });
  const parts = outcomes.map(part);
  if (outcomes.some(({ contracts }) => contracts === null)) return parts;
  const last = parts[parts.length - 1];
  const rest = { date: expiry ?? last?.date ?? null, after: last?.outcome.after ?? 0 };
  return [...parts, part({ ...blankOutcome('expired', null), ...rest }, null)];
}

/** List order, except that a roll's new option goes where its date puts it. */
function inPlayedOrder(rows: Row[]): Row[] {
  if (!rows.some(({ rolledFrom }) => rolledFrom)) return rows;
  let latest = '';
  const days = rows.map(({ date }) => {
    if (date && date > latest) latest = date;
    return date ?? latest;
  });
  return rows.sort((a, b) =>
    days[a.index]! < days[b.index]! ? -1 : days[a.index]! > days[b.index]! ? 1 : 0,
  );
}

export function rowsOf(entries: readonly Entry[]): Row[] {
  const rolls = new Map<number, Closing>();
  const rows = entries.map((entry, index): Row => {
    const roll = rolls.get(entry.key);
    const rolledFrom = roll && isOption(entry) ? roll : null;
    const date = rolledFrom ? rolledFrom.part.date : entry.date;
    const parts = isOption(entry) ? partsOf(entry) : [];
    const row: Row = { index, entry, date, rolledFrom, contracts: 0, countFrom: 'typed', parts };
    for (const part of parts) {
      if (part.kind === 'boughtBack' && part.outcome.rolledTo)
        rolls.set(part.outcome.rolledTo, { row, part });
    }
    return row;
  });
  return inPlayedOrder(rows);
}
