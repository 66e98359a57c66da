import type { Calculation } from '@/logic/records/calculation';
import { planMerge, type Merge } from '@/logic/records/merge';
import { fromStored, newestFirst, toStored, type Stored } from '@/logic/records/stored';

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

/** One key per record. Every call rejects when the store does, and none writes after a failed read. */
export function createHistoryStorage(store: KeyValueStore) {
  const inTurn = createQueue();
  let validated = new Map<string, Stored>();

  async function readAll(onFirstBatch?: (newest: Stored[]) => void): Promise<Stored[]> {
    const pairs = await store.multiGet(await keysUnder(store, KEYS.record));
    const texts = pairs
      .flatMap(([key, text]) =>
        text === null ? [] : { id: key.slice(KEYS.record.length), text, createdAt: createdAtIn(text) },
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
    validated = new Map(all.map((stored) => [stored.id, stored]));
    return all;
  }

  async function readOne(id: string): Promise<Stored | null> {
    const text = await store.getItem(keyOf(id));
    return text === null ? null : fromStored(id, text);
  }

  async function write(record: Calculation): Promise<Calculation> {
    const { id, text } = toStored(record);
    if (!fromStored(id, text).record) throw new Error('The record could not be read back.');
    await store.setItem(keyOf(id), text);
    return record;
  }

  async function apply(merge: Merge): Promise<Merge> {
    for (const { id, text } of merge.writes) await store.setItem(keyOf(id), text);
    return merge;
  }

  return {
    /** Newest first. A long history reports its first rows early. */
    list: (onFirstBatch?: (newest: Stored[]) => void) => inTurn(() => readAll(onFirstBatch)),

    find: (id: string) => inTurn(async () => (await readOne(id))?.record ?? null),

    add: (record: Calculation) => inTurn(() => write(record)),

    /** The new `updatedAt` is later than the old even if the clock went back, so the change wins a merge. */
    change: (id: string, now: Date, edit: (record: Calculation) => Calculation) =>
      inTurn(async () => {
        const record = (await readOne(id))?.record;
        if (!record) throw new Error('The record is gone or cannot be read.');
        const updatedAt = new Date(Math.max(now.getTime(), Date.parse(record.updatedAt) + 1)).toISOString();
        return write({ ...edit(record), updatedAt });
      }),

    /** Answers with what was removed, for `putBack`. */
    remove: (id: string) =>
      inTurn(async () => {
        const stored = await readOne(id);
        await store.removeItem(keyOf(id));
        return stored;
      }),

    putBack: (removed: Stored) =>
      inTurn(async () => {
        const present = await readOne(removed.id);
        await apply(planMerge(present ? [present] : [], [removed]));
      }),

    merge: (incoming: readonly Stored[]) => inTurn(async () => apply(planMerge(await readAll(), incoming))),

    clear: () =>
      inTurn(async () => {
        validated = new Map();
        await removeUnder(store, KEYS.record);
      }),
  };
}
