import { useEffect, useState } from 'react';

import { toast } from '@/components/feedback/toast';
import { today } from '@/logic/dates/calendarDate';
import type { WheelResult } from '@/logic/wheel/calculator';
import {
  newOutcome,
  usualFee,
  withClosing,
  withEntry,
  withEntryAt,
  withEntryRestored,
  withOutcomes,
  type TypedEntry,
  type TypedOutcome,
} from '@/logic/wheel/edits';
import type { Entry, WheelInputs } from '@/logic/wheel/inputs';
import { countText, nextSteps, prefill } from '@/logic/wheel/nextSteps';
import { desk } from '@/state/drafts';
import { entryDeletedText, STEPS } from '@/wording/wheel/entries';

import type { Session } from '../calculator/useCalculator';
import { useLatest } from '../calculator/useLatest';

/** What the sheet is open on. Cancel puts `before` back. */
export type Editing = { index: number; before: TypedEntry[] } & (
  { mode: 'entry' } | { mode: 'closing' | 'roll'; outcome: number }
);

export interface OpenOption {
  index: number;
  outcome: number;
  contracts: number;
}

/** Every change to the list of entries. The actions stay the same objects while the user types. */
export function useTimeline(session: Session<WheelInputs, WheelResult>) {
  const latest = useLatest(session);
  const [editing, setEditing] = useState<Editing | null>(null);
  const [addedKey, setAddedKey] = useState<number | null>(null);

  // Cancel would put back the entries of before over another browser tab's work.
  useEffect(() => desk.onLoaded((id) => id === session.draftId && setEditing(null)), [session.draftId]);

  const [actions] = useState(() => {
    const entries = () => latest().values.cycles;
    const change = (edit: (cycles: TypedEntry[]) => TypedEntry[]) =>
      latest().edit(({ cycles }) => ({ cycles: edit(cycles) }));
    const partsOf = (index: number) => latest().answer?.result.rows[index]?.parts;
    const wheelContracts = () => latest().answer?.inputs.contracts ?? null;

    return {
      addCycle() {
        const result = latest().answer?.result;
        const { shares = 0, freeContracts = 0 } = result ? nextSteps(result) : {};
        // A broker's basis already holds the first put's premium, which as a call's would count twice.
        const basisPut = latest().values.basisKind === 'broker' && entries().length === 0;
        const contracts = freeContracts > 0 ? countText(freeContracts, wheelContracts() ?? 1) : '';
        const next =
          shares > 0 && !basisPut ? withEntry(entries(), 'call', { contracts }) : withEntry(entries(), 'put');
        setAddedKey(next[next.length - 1]?.key ?? null);
        change(() => next);
      },

      addEntry(type: Entry['type']) {
        const { answer } = latest();
        if (!answer) return;
        const before = entries();
        change((cycles) =>
          withEntry(cycles, type, prefill(type, cycles, nextSteps(answer.result), wheelContracts())),
        );
        setEditing({ mode: 'entry', index: before.length, before });
      },

      close({ index, outcome }: OpenOption, kind: 'expired' | 'boughtBack' | 'assigned') {
        const before = entries();
        change((cycles) => withClosing(cycles, index, outcome, kind, today(), partsOf(index)));
        if (kind !== 'expired') return setEditing({ mode: 'closing', index, outcome, before });
        const { key, outcomes } = before[index]!;
        const reopen = (cycles: TypedEntry[]) =>
          withOutcomes(
            cycles,
            cycles.findIndex((entry) => entry.key === key),
            outcomes,
          );
        toast({ text: STEPS.markedExpired, about: 'wheel', onUndo: () => change(reopen) });
      },

      roll({ index, outcome, contracts }: OpenOption) {
        const before = entries();
        const next = {
          contracts: countText(contracts, wheelContracts()),
          fees: usualFee(before),
          outcomes: [newOutcome('open')],
        };
        const closed = withClosing(before, index, outcome, 'boughtBack', today(), partsOf(index));
        change(() => withEntry(closed, before[index]!.type, next));
        setEditing({ mode: 'roll', index, outcome, before });
      },

      setOutcomes: (index: number, outcomes: TypedOutcome[]) =>
        change((cycles) => withOutcomes(cycles, index, outcomes)),

      move(from: number, to: number) {
        change((cycles) => withEntryAt(cycles, cycles[from]!, to));
        setEditing((open) => open && { ...open, index: to });
      },

      remove(index: number) {
        const entry = entries()[index]!;
        setEditing(null);
        change((cycles) => cycles.filter(({ key }) => key !== entry.key));
        toast({
          text: entryDeletedText(index),
          about: 'wheel',
          onUndo: () => change((cycles) => withEntryRestored(cycles, entry, index)),
        });
      },

      open(index: number) {
        setAddedKey(null);
        setEditing({ mode: 'entry', index, before: entries() });
      },

      done: () => setEditing(null),

      cancel({ before }: Editing) {
        setEditing(null);
        change(() => before);
      },
    };
  });

  return { editing, addedKey, actions };
}

export type TimelineActions = ReturnType<typeof useTimeline>['actions'];
