import { create } from 'zustand';

import { toast, withdrawToast } from '@/components/feedback/toast';
import { hasProblems } from '@/logic/forms/calculator';
import type { Typed } from '@/logic/forms/limits';
import { readTyped } from '@/logic/forms/typed';
import { wheelCalculator } from '@/logic/wheel/calculator';
import { changedInputs, isOtherTicker, isRenaming, resizedEntries } from '@/logic/wheel/changes';
import type { WheelInputs } from '@/logic/wheel/inputs';
import { desk } from '@/state/drafts';
import { format } from '@/state/format';
import { formOf } from '@/state/forms';
import { KEEPING, resizedText } from '@/wording/wheel/keeping';

import { keepWheel, savedInputsOf, type Keeping } from './keepWheel';

export type WheelValues = Typed<WheelInputs>;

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
  const useJournal = create<{ steps: Step[]; keeping: Keeping }>(() => ({ steps: [], keeping: 'kept' }));
  let settled = current();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let inSheet = false;
  /** A saved wheel's first ticker is being typed, and the pause after its first letter does not fix it. */
  let naming = false;
  let saving = Promise.resolve<Keeping>('kept');

  /** One save after another. `renaming` lets it change the saved wheel's ticker. */
  function keep(renaming: boolean): Promise<Keeping> {
    const values = settled;
    saving = saving.then(async () => {
      const keeping = await keepWheel(draftId, values, renaming);
      // The notice may be far up the page. A field in red speaks for itself.
      const news = keeping !== useJournal.getState().keeping && keeping !== 'kept' && keeping !== 'invalid';
      if (news) toast({ text: KEEPING.seeNotice, failed: true });
      useJournal.setState({ keeping });
      return keeping;
    });
    return saving;
  }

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
    const saved = savedInputsOf(draftId);
    const ownTicker = !saved || naming || !isOtherTicker(saved, was.inputs);
    naming =
      typed && saved !== null && isRenaming(was.inputs, now.inputs) && (naming || !saved.ticker?.trim());
    if (!goesOn)
      useJournal.setState({
        steps: [...steps.slice(1 - MOST_UNDOS), { before, typedIn: typed ? changed : null, ownTicker }],
      });

    const resized = typed && resizedEntries(goesOn ? read(last.before).inputs : was.inputs, now.inputs);
    const text = resized ? resizedText(resized, now.inputs.contracts!, format) : said;
    if (text) toast({ text, about: 'wheel', onUndo: undo });
    else withdrawToast('wheel');
    return keep(naming);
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
    take(change: (values: WheelValues) => WheelValues, said?: string): Promise<Keeping> {
      void settle();
      form.setValues(change(current()));
      return finish(said);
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
    cancel() {
      if (inSheet) restore(settled);
      inSheet = false;
    },

    /** For when the form's text has come from elsewhere, which an Undo would overwrite. */
    forget() {
      clearTimeout(timer);
      inSheet = false;
      settled = current();
      useJournal.setState({ steps: [], keeping: 'kept' });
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
  if (current.wheel === before.current.wheel) return;
  withdrawToast('wheel');
  for (const id of journals.keys()) if (!(id in drafts)) journals.delete(id);
});
