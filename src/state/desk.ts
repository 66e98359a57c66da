import equal from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import type { Defaults } from '@/logic/forms/calculator';
import { toTyped } from '@/logic/forms/typed';
import type { Format } from '@/logic/numbers/format';
import { calculatorIdOf, type Calculation, type CalculatorId } from '@/logic/records/calculation';
import { CALCULATOR_IDS, CALCULATORS } from '@/logic/records/calculators';
import { holdsUnsavedWork, isEmpty, linkedRecordId, type Draft, type Source } from '@/logic/records/draft';
import type { StoredDraft } from '@/logic/records/storedDraft';
import type { DraftStorage } from '@/storage/drafts';

export interface DeskState {
  drafts: Record<string, Draft>;
  /** The work that each calculator shows. A blank form has an id but no draft. */
  current: Record<CalculatorId, string>;
  /** Damaged, or from a newer version. They are left as they are. */
  unreadable: StoredDraft[];
  /** The drafts that the device has refused to store. */
  unstored: string[];
}

interface Dependencies {
  storage: DraftStorage;
  format: Format;
  defaults: () => Defaults;
  newId: () => string;
}

const sourceOf = (record: Calculation, linked: boolean): Source => ({
  recordId: record.id,
  inputs: record.inputs,
  linked,
});

/** Every piece of work that is open or unsaved. Opening one sets another aside, and never replaces it. */
export function createDesk({ storage, format, defaults, newId }: Dependencies) {
  const blankIds = () =>
    Object.fromEntries(CALCULATOR_IDS.map((id) => [id, newId()])) as DeskState['current'];
  const state = createStore<DeskState>(() => ({
    drafts: {},
    current: blankIds(),
    unreadable: [],
    unstored: [],
  }));
  const { getState, setState } = state;
  /** Tells a form that its text now comes from elsewhere: a record, another browser tab or new defaults. */
  const loaded = createStore<{ id?: string }>(() => ({}));

  const all = () => Object.values(getState().drafts);
  const isCurrent = ({ id, calculator }: Pick<Draft, 'id' | 'calculator'>) =>
    getState().current[calculator] === id;
  const isUnsaved = (draft: Draft) => holdsUnsavedWork(draft, defaults(), format.separators);
  const typed = (calculator: CalculatorId, inputs: object): object =>
    toTyped(CALCULATORS[calculator], inputs, format);
  const blank = (calculator: CalculatorId, from = defaults()) =>
    typed(calculator, CALCULATORS[calculator].blank(from));
  const fresh = (
    calculator: CalculatorId,
    id: string,
    values: object,
    source: Source | null = null,
  ): Draft => ({
    id,
    calculator,
    values,
    source,
    setAside: false,
    touchedAt: new Date().toISOString(),
  });

  function track(id: string, write: Promise<void>) {
    const note = (refused: boolean) => {
      const others = getState().unstored.filter((other) => other !== id);
      if (refused !== getState().unstored.includes(id))
        setState({ unstored: refused ? [...others, id] : others });
    };
    write.then(
      () => note(false),
      () => note(true),
    );
  }

  const hold = (draft: Draft) => setState(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } }));
  const release = (id: string) => setState(({ drafts: { [id]: _, ...drafts } }) => ({ drafts }));
  const point = (calculator: CalculatorId, id: string) =>
    setState(({ current }) => ({ current: { ...current, [calculator]: id } }));

  function put(draft: Draft) {
    hold(draft);
    track(draft.id, storage.write(draft));
  }

  function remove(id: string) {
    release(id);
    track(id, storage.remove(id));
  }

  /** Has a calculator show a draft, or a blank form. Says whether that set unsaved work aside. */
  function show(calculator: CalculatorId, draft: Draft | null): boolean {
    const before = getState().drafts[getState().current[calculator]];
    if (draft) put({ ...draft, setAside: false, touchedAt: new Date().toISOString() });
    for (const other of all()) {
      if (other.calculator !== calculator || other.id === draft?.id || other.setAside) continue;
      if (isUnsaved(other)) put({ ...other, setAside: true });
      else remove(other.id);
    }
    point(calculator, draft?.id ?? newId());
    return before !== undefined && getState().drafts[before.id]?.setAside === true;
  }

  function discard(id: string): Draft | undefined {
    const draft = getState().drafts[id];
    if (!draft) return undefined;
    remove(id);
    if (isCurrent(draft)) show(draft.calculator, null);
    return draft;
  }

  function load(draft: Draft, write: (draft: Draft) => void) {
    const changed = !equal(getState().drafts[draft.id]?.values, draft.values);
    write(draft);
    if (changed) loaded.setState({ id: draft.id });
  }

  /** Takes in a draft from elsewhere. A calculator with nothing of its own shows it. */
  function adopt(draft: Draft, write: (draft: Draft) => void) {
    load(draft, write);
    const { drafts, current } = getState();
    if (!draft.setAside && !drafts[current[draft.calculator]]) point(draft.calculator, draft.id);
  }

  const noteUnreadable = (id: string, stored: StoredDraft | null) =>
    setState(({ unreadable }) => ({
      unreadable: [
        ...unreadable.filter((other) => other.id !== id),
        ...(stored && !stored.draft ? [stored] : []),
      ],
    }));

  return {
    state,
    isUnsaved,
    /** Answers with what it removed, for `putBack`. */
    discard,
    valuesOf: (calculator: CalculatorId, id: string) => getState().drafts[id]?.values ?? blank(calculator),
    onLoaded: (listener: (id: string) => void) => loaded.subscribe(({ id }) => listener(id!)),

    /** Each calculator shows the work that was last touched in it. */
    async launch() {
      const stored = await storage.readAll();
      setState({ unreadable: stored.filter(({ draft }) => !draft) });
      const drafts = stored.flatMap(({ draft }) => draft ?? []);
      for (const draft of drafts.sort((a, b) => (a.touchedAt < b.touchedAt ? 1 : -1))) adopt(draft, hold);
    },

    /** Takes up what another browser tab did to a draft. A record that is open here stays open. */
    async reread(id: string) {
      const stored = await storage.read(id);
      noteUnreadable(id, stored);
      if (stored?.draft) return adopt(stored.draft, hold);
      const mine = getState().drafts[id];
      if (!mine || (isCurrent(mine) && linkedRecordId(mine) && !isUnsaved(mine))) return;
      release(id);
      if (isCurrent(mine)) point(mine.calculator, newId());
    },

    /** Persists a form's text. Work that has been closed stays closed. */
    keep(calculator: CalculatorId, id: string, values: object) {
      const draft = getState().drafts[id];
      const current = isCurrent({ id, calculator });
      if (draft ? equal(draft.values, values) : !current || equal(values, blank(calculator))) return;
      put({ ...fresh(calculator, id, values, draft?.source), setAside: !current });
    },

    /** Starts new work, blank or with some inputs. Like `open` and `resume`, it says whether other work was set aside. */
    start(calculator: CalculatorId, inputs?: object): boolean {
      const values = inputs && typed(calculator, { ...CALCULATORS[calculator].blank(defaults()), ...inputs });
      return show(calculator, values ? fresh(calculator, newId(), values) : null);
    },

    open(record: Calculation): boolean {
      const calculator = calculatorIdOf(record);
      const same = all().find(
        (draft) =>
          linkedRecordId(draft) === record.id &&
          equal(draft.source?.inputs, record.inputs) &&
          !isUnsaved(draft),
      );
      return show(
        calculator,
        same ?? fresh(calculator, newId(), typed(calculator, record.inputs), sourceOf(record, true)),
      );
    },

    resume: (draft: Draft): boolean => show(draft.calculator, draft),

    /** Brings back a draft that was discarded, or that comes from a backup. Rejects when storage fails. */
    async putBack(draft: Draft) {
      const { drafts, current } = getState();
      const back = { ...draft, setAside: draft.setAside || current[draft.calculator] in drafts };
      await storage.write(back);
      adopt(back, hold);
    },

    /** Notes that a draft's inputs are in History now. */
    markSaved(id: string, record: Calculation, linked: boolean) {
      const draft = getState().drafts[id];
      if (!draft) return;
      const saved = { ...draft, source: sourceOf(record, linked) };
      if (isCurrent(draft) || isUnsaved(saved)) put(saved);
      else remove(id);
    },

    /** Work that shows this record, with nothing unsaved, shows its new version. */
    follow(record: Calculation) {
      for (const draft of all()) {
        if (
          linkedRecordId(draft) !== record.id ||
          equal(draft.source?.inputs, record.inputs) ||
          isUnsaved(draft)
        )
          continue;
        load(
          { ...draft, values: typed(draft.calculator, record.inputs), source: sourceOf(record, true) },
          put,
        );
      }
    },

    /** Closes the work that showed deleted records. What was typed over one stays, as unsaved work. */
    forget(isDeleted: (recordId: string) => boolean) {
      for (const draft of all()) {
        const recordId = linkedRecordId(draft);
        if (recordId === null || !isDeleted(recordId)) continue;
        if (isUnsaved(draft)) put({ ...draft, source: null });
        else discard(draft.id);
      }
    },

    /** Forms with nothing entered take the new defaults, and keep their choices. */
    followDefaults(before: Defaults) {
      for (const calculator of CALCULATOR_IDS) {
        const old: Record<string, unknown> = { ...blank(calculator, before) };
        const changes = Object.entries(blank(calculator)).filter(([name, value]) => !equal(value, old[name]));
        const id = getState().current[calculator];
        const draft = getState().drafts[id];
        if (changes.length === 0) continue;
        if (!draft) loaded.setState({ id });
        else if (!draft.source && isEmpty(draft, before, format.separators)) {
          load({ ...draft, values: { ...draft.values, ...Object.fromEntries(changes) } }, put);
        }
      }
    },

    async keepUnreadable(stored: StoredDraft) {
      await storage.writeText(stored.id, stored.text);
      noteUnreadable(stored.id, stored);
    },

    discardAll() {
      for (const { id } of [...all(), ...getState().unreadable]) remove(id);
      setState({ current: blankIds(), unreadable: [] });
    },
  };
}

export type Desk = ReturnType<typeof createDesk>;
