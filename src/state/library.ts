import equal from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import type { Format } from '@/logic/numbers/format';
import {
  calculatorIdOf,
  type Calculation,
  type CalculatorId,
  type Content,
} from '@/logic/records/calculation';
import { CALCULATORS } from '@/logic/records/calculators';
import { sameWork, type Source } from '@/logic/records/draft';
import { asStored, readable, type Stored } from '@/logic/records/stored';
import type { HistoryStorage, Revision } from '@/storage/history';
import { defaultTitle } from '@/wording/records';

import type { Desk } from './desk';

/** Asks what Save should do with inputs that came from a record. `movedOn`: the record has changed since. */
export type ChooseTarget = (source: Calculation, movedOn: boolean) => Promise<'source' | 'new' | 'none'>;

export type SaveOutcome = { as: 'new' | 'update' | 'unchanged'; record: Calculation } | { as: 'cancelled' };

interface Dependencies {
  storage: HistoryStorage;
  desk: Desk;
  format: Format;
  newId: () => string;
}

/** Every change to the saved records, with what it means for open work. Each rejects when storage fails. */
export function createLibrary({ storage, desk, format, newId }: Dependencies) {
  const changes = createStore(() => ({}));

  function announce(written: readonly Calculation[], isDeleted: (id: string) => boolean = () => false) {
    written.forEach(desk.follow);
    desk.forget(isDeleted);
    changes.setState({});
  }

  /** A record that is not stored yet. */
  function recordFor(content: Content, title?: string): Calculation {
    const now = new Date().toISOString();
    const identity = {
      id: newId(),
      createdAt: now,
      updatedAt: now,
      version: storage.newVersion(),
      supersedes: [],
    };
    return {
      ...content,
      ...identity,
      title: title ?? defaultTitle(content, format),
      named: title !== undefined,
    };
  }

  /** Keeps a title that the user gave, and refreshes a default one. */
  const withContent = (record: Calculation, { inputs, outputs }: Content) => {
    const next = { ...record, inputs, outputs } as Calculation;
    return record.named ? next : { ...next, title: defaultTitle(next, format) };
  };

  async function add(content: Content, title?: string): Promise<Calculation> {
    const record = await storage.add(recordFor(content, title));
    announce([]);
    return record;
  }

  /** `edit` is given what is stored at that moment, and answers null to leave it. */
  async function revise(
    id: string,
    edit: (record: Calculation) => Content | null,
  ): Promise<Calculation | null> {
    const record = await storage.change(id, (stored) => {
      const content = edit(stored);
      return content && withContent(stored, content);
    });
    if (record) announce([record]);
    return record;
  }

  async function findSource(calculator: CalculatorId, { recordId, inputs }: Source) {
    if (recordId !== null) return storage.find(recordId);
    return (await storage.listOf(calculator)).find((record) => sameWork(calculator, record.inputs, inputs));
  }

  /** Saves one piece of work, whatever its calculator shows by the time that `choose` is answered. */
  async function saveDraft(draftId: string, content: Content, choose: ChooseTarget): Promise<SaveOutcome> {
    const calculator = calculatorIdOf(content);
    const from = desk.state.getState().drafts[draftId]?.source;
    const source = from ? await findSource(calculator, from) : null;
    const linked = Boolean(source && from?.linked);
    const done = (as: 'new' | 'update' | 'unchanged', record: Calculation) => {
      desk.markSaved(draftId, record, linked || CALCULATORS[calculator].livesOn === true);
      return { as, record };
    };

    if (source && equal(source.inputs, asStored(content))) return done('unchanged', source);
    if (!source || !from?.linked) return done('new', await add(content));
    const target = await choose(source, !sameWork(calculator, source.inputs, from.inputs));
    if (target === 'none') return { as: 'cancelled' };
    if (target === 'new') return done('new', await add(content));

    const updated = await storage.change(source.id, (now) =>
      equal(now.inputs, source.inputs) ? withContent(now, content) : null,
    );
    // It changed or went while the question was open, so that answer no longer holds.
    if (!updated) return saveDraft(draftId, content, choose);
    const outcome = done('update', updated);
    announce([updated]);
    return outcome;
  }

  return {
    recordFor,
    withContent,
    add,
    revise,
    saveDraft,
    /** Also told of what another browser tab stores, through `changedElsewhere`. */
    onChange: (listener: () => void) => changes.subscribe(listener),
    changedElsewhere: () => changes.setState({}),

    async rename(id: string, title: string) {
      const record = await storage.change(id, (stored) => ({ ...stored, title, named: true }));
      announce([]);
      return record;
    },

    /** Answers with what was removed, for `restore`. */
    async remove(id: string) {
      const removed = await storage.remove(id);
      announce([], (other) => other === id);
      return removed;
    },

    async restore(incoming: readonly Stored[]) {
      const merge = await storage.merge(incoming);
      announce(readable(merge.writes));
      return merge;
    },

    /** Makes all of the revisions or none. Answers with those that undo them. */
    async reviseAll(revisions: readonly Revision[]): Promise<Revision[]> {
      const undo = await storage.reviseAll(revisions);
      const removed = new Set(undo.flatMap(({ before, after }) => (after && !before ? after.id : [])));
      announce(
        undo.flatMap(({ before }) => before ?? []),
        (id) => removed.has(id),
      );
      return undo;
    },

    async clear() {
      await storage.clear();
      announce([], () => true);
    },
  };
}

export type Library = ReturnType<typeof createLibrary>;
