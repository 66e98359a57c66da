import { create } from 'zustand';

import { toast, withdrawToast } from '@/components/feedback/toast';
import { hasProblems } from '@/logic/forms/calculator';
import type { Typed } from '@/logic/forms/limits';
import { readTyped, toTyped } from '@/logic/forms/typed';
import type { WheelRecord } from '@/logic/records/calculation';
import { wheelCalculator } from '@/logic/wheel/calculator';
import {
  asidesToTake,
  changedInputs,
  hasSameTrades,
  isOtherTicker,
  isRenaming,
  resizedEntries,
} from '@/logic/wheel/changes';
import type { WheelInputs } from '@/logic/wheel/inputs';
import { desk } from '@/state/drafts';
import { format } from '@/state/format';
import { formOf } from '@/state/forms';
import { KEEPING, resizedText } from '@/wording/wheel/keeping';

import { keepingFound, keepWheel, savedInputsOf, type Keeping } from './keepWheel';

export type WheelValues = Typed<WheelInputs>;
type Change = (values: WheelValues) => WheelValues;

/** Typing counts as a finished step once it has paused this long. */
export const TYPING_PAUSE_MS = 600;
const MOST_UNDOS = 50;

interface Step {
  before: WheelValues;
  /** The inputs that were typed in. More typing in the same ones belongs to this step. */
  typedIn: string | null;
  /** Whether `before` had the saved wheel's ticker, which an Undo may then put back. */
  ownTicker: boolean;
}

/** The steps taken on one wheel's form. Each finished one can be undone, and is kept if the wheel is saved. */
function createJournal(draftId: string) {
  const form = formOf('wheel', draftId);
  const current = () => desk.valuesOf('wheel', draftId) as WheelValues;
  const read = (values: WheelValues) => readTyped(wheelCalculator, values, format.separators);
  const useJournal = create<{ steps: Step[]; keeping: Keeping }>(() => ({
    steps: [],
    keeping: keepingFound(draftId),
  }));
  let settled = current();
  /** The form with a new line in it, for as long as nothing is typed there. */
  let offered: WheelValues | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let inSheet = false;
  /** A saved wheel's first ticker is being typed, and the pause after its first letter does not fix it. */
  let naming = false;
  let saving = Promise.resolve<Keeping>('kept');

  /** A price that was refreshed meanwhile stops no step: the form and its Undos take it. */
  function catchUp(saved: WheelInputs, newer: WheelRecord): Change {
    const theirs = Object.entries(toTyped(wheelCalculator, newer.inputs, format));
    const caughtUp: Change = (values) => {
      const names = asidesToTake(saved, newer.inputs, read(values).inputs);
      return { ...values, ...Object.fromEntries(theirs.filter(([name]) => names.includes(name))) };
    };
    settled = caughtUp(settled);
    useJournal.setState(({ steps }) => ({
      steps: steps.map((step) => ({ ...step, before: caughtUp(step.before) })),
    }));
    form.setValues(caughtUp(current()));
    desk.markSaved(draftId, newer, true);
    return caughtUp;
  }

  async function store(values: WheelValues, renaming: boolean): Promise<Keeping> {
    const outcome = await keepWheel(draftId, values, renaming);
    if (typeof outcome === 'string') return outcome;
    const saved = savedInputsOf(draftId);
    if (!saved || !hasSameTrades(saved, outcome.inputs)) return 'movedOn';
    return store(catchUp(saved, outcome)(values), renaming);
  }

  /** One save after another. `renaming` lets it change the saved wheel's ticker. */
  function keep(renaming: boolean, announced = false): Promise<Keeping> {
    const values = settled;
    saving = saving.then(async () => {
      const keeping = await store(values, renaming);
      // The notice may be far up the page. A field that turns red as it is typed speaks for itself.
      const news = keeping !== useJournal.getState().keeping && keeping !== 'invalid';
      if (keeping !== 'kept' && (news || announced)) {
        withdrawToast('wheel');
        toast({ text: KEEPING.seeNotice, failed: true, about: 'wheel' });
      }
      useJournal.setState({ keeping });
      return keeping;
    });
    return saving;
  }

  const note = (step: Step) =>
    useJournal.setState(({ steps }) => ({ steps: [...steps.slice(1 - MOST_UNDOS), step] }));

  const hasOwnTicker = (inputs: WheelInputs) => {
    const saved = savedInputsOf(draftId);
    return !saved || naming || !isOtherTicker(saved, inputs);
  };

  /** Ends a step, if anything has changed. `said` shows in a toast, with Undo. */
  function finish(said?: string, typed = false): Promise<Keeping> {
    clearTimeout(timer);
    const before = settled;
    settled = current();
    const [was, now] = [read(before), read(settled)];
    const changed = changedInputs(was.inputs, now.inputs).join();
    if (!changed && hasProblems(was.problems) === hasProblems(now.problems)) return saving;

    const { steps } = useJournal.getState();
    const last = steps[steps.length - 1];
    const goesOn = typed && last?.typedIn === changed;
    if (!goesOn) note({ before, typedIn: typed ? changed : null, ownTicker: hasOwnTicker(was.inputs) });
    const saved = savedInputsOf(draftId);
    naming =
      typed && saved !== null && isRenaming(was.inputs, now.inputs) && (naming || !saved.ticker?.trim());

    const resized = typed && resizedEntries(goesOn ? read(last.before).inputs : was.inputs, now.inputs);
    const text = resized ? resizedText(resized, now.inputs.contracts!, format) : said;
    if (text) toast({ text, about: 'wheel', onUndo: undo });
    else withdrawToast('wheel');
    return keep(naming, Boolean(text));
  }

  /** Ends whatever was being typed, so that the next change is a step of its own. */
  const settle = () => (inSheet ? saving : finish(undefined, true));

  function restore(values: WheelValues) {
    form.setValues(values);
    clearTimeout(timer);
    settled = current();
  }

  function undo() {
    void settle();
    withdrawToast('wheel');
    const { steps } = useJournal.getState();
    const last = steps[steps.length - 1];
    if (!last || inSheet) return;
    useJournal.setState({ steps: steps.slice(0, -1) });
    restore(last.before);
    naming = false;
    void keep(last.ownTicker);
  }

  function cancel() {
    if (inSheet) restore(settled);
    inSheet = false;
  }

  form.subscribe({
    formState: { values: true },
    callback() {
      clearTimeout(timer);
      if (!inSheet) timer = setTimeout(settle, TYPING_PAUSE_MS);
    },
  });

  return {
    useJournal,
    current,
    settle,
    undo,
    keep,

    /** A step that is over at once. */
    take(change: Change, said?: string): Promise<Keeping> {
      void settle();
      form.setValues(change(current()));
      return finish(said);
    },

    /** A blank entry to type in on the page. It is kept with that typing, as one step. */
    offer(change: Change) {
      void settle();
      note({ before: settled, typedIn: 'cycles', ownTicker: hasOwnTicker(read(settled).inputs) });
      restore(change(settled));
      offered = settled;
    },

    /** A step that is typed in a sheet. Nothing of it is kept until it ends. */
    begin() {
      void settle();
      withdrawToast('wheel');
      inSheet = true;
    },
    end(said?: string) {
      inSheet = false;
      void finish(said);
    },
    cancel,

    /** Ends what was being typed. A saved wheel is left without a step that was only begun. */
    leave() {
      cancel();
      void settle();
      if (settled === offered && savedInputsOf(draftId)) undo();
      return saving;
    },

    /** For when another browser tab may have finished its step. */
    review() {
      if (useJournal.getState().keeping === 'pending')
        useJournal.setState({ keeping: keepingFound(draftId) });
    },

    /** For when the form's text has come from elsewhere, which an Undo would overwrite. */
    forget() {
      clearTimeout(timer);
      inSheet = false;
      settled = current();
      useJournal.setState({ steps: [], keeping: keepingFound(draftId) });
    },
  };
}

export type Journal = ReturnType<typeof createJournal>;

const journals = new Map<string, Journal>();

/** Like its form, a journal outlives the page, since an Undo can come after that has closed. */
export function journalOf(draftId: string): Journal {
  if (!journals.has(draftId)) journals.set(draftId, createJournal(draftId));
  return journals.get(draftId)!;
}

desk.onLoaded((id) => {
  if (!journals.has(id)) return;
  journals.get(id)!.forget();
  withdrawToast('wheel');
});

desk.state.subscribe(({ drafts, current }, before) => {
  journals.get(current.wheel)?.review();
  if (current.wheel === before.current.wheel) return;
  withdrawToast('wheel');
  for (const id of journals.keys()) if (!(id in drafts)) journals.delete(id);
});
