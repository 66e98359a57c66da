import equal from 'fast-deep-equal';
import { useEffect, useMemo, useState } from 'react';

import { today } from '@/logic/dates/calendarDate';
import { writeField } from '@/logic/forms/fields';
import type { WheelResult } from '@/logic/wheel/calculator';
import { withClosing, withOutcomeKind, withRoll, type ClosingKind } from '@/logic/wheel/closings';
import {
  AS_TEXT,
  usualFee,
  withEntry,
  withEntryMoved,
  withoutEntry,
  type TypedEntry,
} from '@/logic/wheel/edits';
import { WHEEL_LIMITS, type OutcomeKind, type WheelInputs } from '@/logic/wheel/inputs';
import { dateOfNewStep, prefill, quickCycleType, type StepType } from '@/logic/wheel/nextSteps';
import type { OptionPlace } from '@/logic/wheel/openOptions';
import { optionForRoll } from '@/logic/wheel/steps';
import { desk } from '@/state/drafts';
import { format } from '@/state/format';
import { useStoredSettings } from '@/state/settings';
import { entryDeletedText, SAID } from '@/wording/wheel/keeping';

import type { Session } from '../calculator/useCalculator';
import { useLatest } from '../calculator/useLatest';
import { analyzeRoll } from '../roll/analyzeRoll';
import { journalOf } from './journal';

export type WheelSession = Session<WheelInputs, WheelResult>;

/** What the sheet is open on: all of an entry, or only the fields of one step. */
export type Editing = {
  draftId: string;
  index: number;
  said: string;
  /** The entries as a step offered them, where it is nothing until a figure is typed. */
  offered?: TypedEntry[];
} & ({ mode: 'entry' } | { mode: 'closing' | 'roll'; outcome: number });

type Change = (entries: TypedEntry[]) => TypedEntry[];

function defaultFee() {
  const { defaultFees, defaultFeeUnit } = useStoredSettings.getState();
  return { fees: writeField(defaultFees || null, WHEEL_LIMITS.fees, format), feeUnit: defaultFeeUnit };
}

/** Joins the page's buttons to the wheel's edits and its journal. They stay the same objects while the user types. */
export function useSteps(session: WheelSession, result: WheelResult) {
  const { draftId, edit } = session;
  const latest = useLatest({ ...session, result });
  const journal = useMemo(() => journalOf(draftId), [draftId]);
  const [editing, setEditing] = useState<Editing | null>(null);
  const [addedKey, setAddedKey] = useState<number | null>(null);

  useEffect(() => {
    const stop = desk.onLoaded((id) => id === draftId && setEditing(null));
    return () => {
      stop();
      void journal.leave();
    };
  }, [draftId, journal]);

  const steps = useMemo(() => {
    const entries = () => journal.current().cycles;
    const context = () => ({ ...AS_TEXT, rows: latest().result.rows, today: today() });
    const fee = () => usualFee(entries(), '', defaultFee());
    const date = () => dateOfNewStep(latest().result, latest().recordId !== null, today());
    const change = (next: Change) => edit(({ cycles }) => ({ cycles: next(cycles) }));
    const inSheet = (sheet: Editing, first = sheet.offered) => {
      journal.begin();
      if (first) change(() => first);
      setAddedKey(null);
      setEditing(sheet);
    };
    const end = (said?: string) => {
      setEditing(null);
      journal.end(said);
    };

    const cancel = () => {
      setEditing(null);
      journal.cancel();
    };

    return {
      addCycle() {
        const type = quickCycleType(latest().inputs, latest().result);
        const cycles = withEntry(entries(), type, '', { ...fee(), sizedBy: 'shares', date: date() });
        journal.offer((values) => ({ ...values, cycles }));
        setAddedKey(cycles[cycles.length - 1]!.key);
      },

      addEntry(type: StepType) {
        const filled = { ...prefill(type, latest().inputs, fee(), ''), date: date() };
        const offered = withEntry(entries(), type, '', filled);
        inSheet({ draftId, mode: 'entry', index: offered.length - 1, said: SAID.added, offered });
      },

      close(place: OptionPlace, kind: ClosingKind) {
        const traded = kind === 'boughtBack';
        const cycles = withClosing(entries(), place, kind, context(), traded ? fee() : {});
        const offered = traded ? cycles : undefined;
        if (kind === 'expired') void journal.take((values) => ({ ...values, cycles }), SAID.expired);
        else inSheet({ draftId, mode: 'closing', ...place, said: SAID.closed, offered }, cycles);
      },

      roll(place: OptionPlace) {
        const offered = withRoll(entries(), place, context(), fee(), fee());
        inSheet({ draftId, mode: 'roll', ...place, said: SAID.rolled, offered });
      },

      compareRoll({ index, outcome }: OptionPlace) {
        const { inputs, result: now, recordId } = latest();
        const option = now.open.find((open) => open.index === index && open.outcome === outcome)!;
        analyzeRoll(optionForRoll(inputs, now, option, { draftId, recordId }));
      },

      open: (index: number) => inSheet({ draftId, mode: 'entry', index, said: SAID.changed }),

      setKind: (place: OptionPlace, kind: OutcomeKind) =>
        change((cycles) => withOutcomeKind(cycles, place, kind, context())),

      move(from: number, to: number) {
        change((cycles) => withEntryMoved(cycles, from, to, context()));
        setEditing((open) => open && { ...open, index: to });
      },

      remove(index: number) {
        change((cycles) => withoutEntry(cycles, index, context()));
        end(entryDeletedText(index));
      },

      /** A saved wheel keeps the step and says so, unless it needed a figure and nothing was typed. */
      done(sheet: Editing) {
        if (!latest().recordId) end();
        else if (equal(entries(), sheet.offered)) cancel();
        else end(sheet.said);
      },

      cancel,
    };
  }, [draftId, edit, journal, latest]);

  return { journal, steps, addedKey, editing: editing?.draftId === draftId ? editing : null };
}

export type Steps = ReturnType<typeof useSteps>['steps'];
