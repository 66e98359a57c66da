import {
  latestDate,
  latestKey,
  withBrokenRollsEnded,
  withChange,
  withEntry,
  type EditContext,
} from './edits';
import { blankOutcome, type Entry, type Outcome, type OutcomeKind } from './inputs';
import type { OptionPlace } from './openOptions';

export type ClosingKind = Exclude<OutcomeKind, 'open'>;

/**
 * A running option closes today, and one whose expiry has come expires or is assigned on that day. In a wheel
 * that is dated into the future, a what-if, today means nothing.
 */
function dating<Figure>(kind: ClosingKind, { expiry }: Entry<Figure>, { rows, today }: EditContext<Figure>) {
  const whatIf = (latestDate(rows) ?? '') > today;
  const running = expiry !== null && !whatIf && (kind === 'boughtBack' ? expiry >= today : expiry > today);
  if (running) return { date: today, atExpiry: false };
  return { date: null, atExpiry: kind === 'expired' || (kind === 'assigned' && expiry !== null) };
}

/** Where the open outcome has a count: the others get theirs written out, so that it can take what they leave. */
function countedExcept<Figure>(
  { index, outcome }: OptionPlace,
  outcomes: Outcome<Figure>[],
  context: EditContext<Figure>,
) {
  const { blank, write, rows } = context;
  const { parts } = rows.find((row) => row.index === index)!;
  return parts.flatMap((part): Outcome<Figure>[] => {
    if (part.outcomeIndex === outcome) return [{ ...outcomes[outcome]!, contracts: blank }];
    const rest = { ...blankOutcome('expired', blank), atExpiry: true };
    const own = part.outcomeIndex === null ? rest : outcomes[part.outcomeIndex]!;
    if (part.contracts === 0) return part.outcomeIndex === null ? [] : [own];
    return [{ ...own, contracts: write(part.contracts) }];
  });
}

/**
 * Closes an open option after everything entered so far. The closing takes the open outcome's place, and that
 * stays behind it without a count: [open] becomes [assigned, open], so typing 2 of 5 leaves 3 open.
 */
export function withClosing<Figure>(
  entries: readonly Entry<Figure>[],
  place: OptionPlace,
  kind: ClosingKind,
  context: EditContext<Figure>,
  filled: Partial<Outcome<Figure>> = {},
): Entry<Figure>[] {
  const { index, outcome: at } = place;
  const entry = entries[index]!;
  const counted = entry.outcomes[at]!.contracts !== context.blank;
  const outcomes = counted ? countedExcept(place, entry.outcomes, context) : entry.outcomes;
  const latest = latestKey(entries);
  const closing: Outcome<Figure> = {
    ...blankOutcome(kind, context.blank),
    ...dating(kind, entry, context),
    after: index === entries.length - 1 && latest === entry.key ? 0 : latest + 1,
    ...filled,
  };
  return withChange(entries, index, { outcomes: [...outcomes.slice(0, at), closing, ...outcomes.slice(at)] });
}

/** A buyback and the next option, which takes the buyback's date and, unless it is given one, its count. */
export function withRoll<Figure>(
  entries: readonly Entry<Figure>[],
  place: OptionPlace,
  context: EditContext<Figure>,
  buyback: Partial<Outcome<Figure>>,
  next: Partial<Entry<Figure>>,
): Entry<Figure>[] {
  const { blank } = context;
  const rolledTo = latestKey(withClosing(entries, place, 'boughtBack', context)) + 1;
  const closed = withClosing(entries, place, 'boughtBack', context, { ...buyback, rolledTo });
  const opened = { sizedBy: 'roll' as const, outcomes: [blankOutcome('open', blank)], ...next };
  return withEntry(closed, entries[place.index]!.type, blank, opened);
}

/** Changes how some contracts ended. Past the last outcome, it adds one for those that are left. */
export function withOutcomeKind<Figure>(
  entries: readonly Entry<Figure>[],
  { index, outcome: at }: OptionPlace,
  kind: OutcomeKind,
  context: EditContext<Figure>,
): Entry<Figure>[] {
  const { blank } = context;
  const entry = entries[index]!;
  const was = entry.outcomes[at] ?? blankOutcome('open', blank);
  // A buyback's or an assignment's own date carries over to the other, and to nothing else.
  const keepsDate = was.date !== null && kind !== 'expired' && was.kind !== 'expired';
  const outcomes = [...entry.outcomes];
  outcomes[at] =
    kind === 'open'
      ? { ...blankOutcome(kind, blank), contracts: was.contracts }
      : {
          ...was,
          kind,
          fees: kind === 'expired' ? blank : was.fees,
          ...(!keepsDate && dating(kind, entry, context)),
        };
  const expiry = entry.expiry ?? (was.kind === 'expired' ? was.date : null);
  return withBrokenRollsEnded(withChange(entries, index, { outcomes, expiry }), context);
}
