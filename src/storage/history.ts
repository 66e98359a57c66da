import { calculatorIdOf, type Calculation, type CalculatorId } from '@/logic/records/calculation';
import { planMerge, type Copying } from '@/logic/records/merge';
import { fromStored, newestFirst, readable, toStored, type Stored } from '@/logic/records/stored';
import { nextVersion } from '@/logic/records/versions';

import { KEYS, keysUnder, removeUnder } from './keys';
import type { KeyValueStore } from './keyValueStore';
import { createQueue } from './queue';

/** More than a screenful. */
const FIRST_BATCH = 30;
/** Validating takes most of a read's time, so it pauses for the screen after this many records. */
const LATER_BATCH = 250;

const keyOf = (id: string) => KEYS.record + id;
const pause = () => new Promise((resume) => setTimeout(resume));

/** Orders the texts before any is parsed. */
const createdAtIn = (text: string) => /"createdAt":"([^"]*)"/.exec(text)?.[1] ?? '';

/** A record as it was read and as it should be. One is added without `before`, and removed without `after`. */
export interface Revision {
  before: Calculation | null;
  after: Calculation | null;
}

/** A record has changed since its revision was worked out. */
export class OutdatedError extends Error {
  override name = 'OutdatedError';
}

/** Throws rather than store what could not be opened again. */
function checked(record: Calculation) {
  const { id, text } = toStored(record);
  const read = fromStored(id, text).record;
  if (!read) throw new Error('The record could not be read back.');
  return { id, text, record: read };
}

/** One key per record. Every call rejects when the store does, and none writes after a failed read. */
export function createHistoryStorage(store: KeyValueStore, copying: Copying) {
  const inTurn = createQueue();
  const validated = new Map<string, Stored>();
  const newVersion = () => copying.newId().slice(-12);

  async function readAll(onFirstBatch?: (newest: Stored[]) => void, holding = ''): Promise<Stored[]> {
    const pairs = await store.multiGet(await keysUnder(store, KEYS.record));
    const texts = pairs
      .flatMap(([key, text]) =>
        text?.includes(holding)
          ? { id: key.slice(KEYS.record.length), text, createdAt: createdAtIn(text) }
          : [],
      )
      .sort(newestFirst);

    const all: Stored[] = [];
    let sincePause = 0;
    for (const { id, text } of texts) {
      const known = validated.get(id);
      all.push(known?.text === text ? known : fromStored(id, text));
      if (known?.text !== text) sincePause += 1;
      const showsFirst = onFirstBatch && all.length === FIRST_BATCH;
      if (showsFirst) onFirstBatch([...all]);
      if (showsFirst || sincePause === LATER_BATCH) {
        sincePause = 0;
        await pause();
      }
    }
    for (const stored of all) validated.set(stored.id, stored);
    return all;
  }

  async function readOne(id: string): Promise<Stored | null> {
    const text = await store.getItem(keyOf(id));
    return text === null ? null : fromStored(id, text);
  }

  async function write(record: Calculation): Promise<Calculation> {
    const stored = checked(record);
    await store.setItem(keyOf(stored.id), stored.text);
    return stored.record;
  }

  async function setAll(writes: readonly Stored[]) {
    // The phones' AsyncStorage refuses an empty list.
    if (writes.length > 0) await store.multiSet(writes.map(({ id, text }) => [keyOf(id), text]));
  }

  async function removeAll(ids: readonly string[]) {
    if (ids.length > 0) await store.multiRemove(ids.map(keyOf));
  }

  async function reviseAll(revisions: readonly Revision[]): Promise<Revision[]> {
    const now = new Date();
    const steps = await Promise.all(
      revisions.map(async ({ before, after }) => {
        const { id } = (before ?? after)!;
        const old = await readOne(id);
        if (old && old.record?.version !== (before?.version ?? null)) throw new OutdatedError();
        if (!old && before) throw new OutdatedError();
        return {
          id,
          old,
          next: after && checked(before ? nextVersion(before, after, newVersion(), now) : after),
        };
      }),
    );
    try {
      await setAll(steps.flatMap(({ next }) => next ?? []));
      await removeAll(steps.flatMap(({ id, next }) => (next ? [] : id)));
    } catch (error) {
      await removeAll(steps.flatMap(({ id, old }) => (old ? [] : id)));
      await setAll(steps.flatMap(({ old }) => old ?? []));
      throw error;
    }
    return steps.map(({ old, next }) => ({ before: next?.record ?? null, after: old?.record ?? null }));
  }

  return {
    newVersion,

    /** Newest first. A long history reports its first rows early. */
    list: (onFirstBatch?: (newest: Stored[]) => void) => inTurn(() => readAll(onFirstBatch)),

    /** One calculator's records, newest first, without validating the others. */
    listOf: (id: CalculatorId) =>
      inTurn(async () =>
        readable(await readAll(undefined, `"${id}"`)).filter((record) => calculatorIdOf(record) === id),
      ),

    find: (id: string) => inTurn(async () => (await readOne(id))?.record ?? null),

    add: (record: Calculation) => inTurn(() => write(record)),

    /** Null, with nothing written, when the record is gone or unreadable, or `edit` answers null. */
    change: (id: string, edit: (record: Calculation) => Calculation | null) =>
      inTurn(async () => {
        const before = (await readOne(id))?.record;
        const after = before && edit(before);
        return after ? write(nextVersion(before, after, newVersion(), new Date())) : null;
      }),

    /** Answers with what was removed, for `merge`. */
    remove: (id: string) =>
      inTurn(async () => {
        const stored = await readOne(id);
        await store.removeItem(keyOf(id));
        validated.delete(id);
        return stored;
      }),

    planMerge: (incoming: readonly Stored[]) =>
      inTurn(async () => planMerge(await readAll(), incoming, copying)),

    merge: (incoming: readonly Stored[]) =>
      inTurn(async () => {
        const merge = planMerge(await readAll(), incoming, copying);
        await setAll(merge.writes);
        return merge;
      }),

    /** Makes all of the revisions or none, and answers with those that undo them. Throws an `OutdatedError` first. */
    reviseAll: (revisions: readonly Revision[]) => inTurn(() => reviseAll(revisions)),

    clear: () =>
      inTurn(async () => {
        validated.clear();
        await removeUnder(store, KEYS.record);
      }),
  };
}

export type HistoryStorage = ReturnType<typeof createHistoryStorage>;
