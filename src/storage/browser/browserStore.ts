import { KEYS } from '../keys';
import type { KeyValueStore } from '../keyValueStore';
import { createDatabase } from './database';
import { isRecordKey, takeUp } from './takeUp';

/** A key and its new text, or null to remove it. */
type Change = readonly [key: string, text: string | null];

/**
 * Records go to IndexedDB, which has them on the disk when a write resolves. The rest goes to localStorage, which
 * reaches the disk later but takes a write at once: a draft survives an immediate reload, and the first screen
 * waits for no database. `local` is a function because a browser that blocks storage throws on the very name.
 */
export function createBrowserStore(local: () => Storage, onRecordsChanged: (keys: string[]) => void) {
  const database = createDatabase();
  let takenUp: Promise<void> | undefined;

  /** Once a launch. Records that cannot be moved, as on a full disk, are read where they are. */
  const takeUpRecords = () =>
    (takenUp ??= (async () => {
      const moved = await takeUp(local(), database);
      if (moved.length > 0) onRecordsChanged(moved);
    })().catch(() => {}));

  async function multiGet(keys: readonly string[]): Promise<Change[]> {
    const wanted = keys.filter(isRecordKey);
    let records = new Map<string, string | undefined>();
    if (wanted.length > 0) {
      await takeUpRecords();
      // One request for a range is many times quicker than one for each key.
      const sorted = [...wanted].sort();
      const range = IDBKeyRange.bound(sorted[0], sorted.at(-1));
      const [names, texts] = await database.read((table) =>
        Promise.all([table.getAllKeys(range), table.getAll(range)]),
      );
      records = new Map(names.map((name, at) => [name, texts[at]]));
    }
    return keys.map((key) => [key, records.get(key) ?? local().getItem(key)]);
  }

  async function getAllKeys(prefixes?: readonly string[]): Promise<string[]> {
    if (prefixes?.every((prefix) => !isRecordKey(prefix) && !KEYS.record.startsWith(prefix)))
      return Object.keys(local());
    await takeUpRecords();
    const recordKeys = await database.read((table) => table.getAllKeys());
    return [...new Set([...recordKeys, ...Object.keys(local())])];
  }

  function changeLocal(changes: readonly Change[]) {
    for (const [key, text] of changes) {
      if (text === null) local().removeItem(key);
      else local().setItem(key, text);
    }
  }

  async function changeRecords(changes: readonly Change[]) {
    await takeUpRecords();
    await database.write((table) =>
      Promise.all(
        changes.map(async ([key, text]) => (text === null ? table.delete(key) : table.put(text, key))),
      ),
    );
    changeLocal(changes.filter(([, text]) => text === null));
    onRecordsChanged(changes.map(([key]) => key));
  }

  /** All or nothing, over both places. */
  async function change(changes: readonly Change[]): Promise<void> {
    const records = changes.filter(([key]) => isRecordKey(key));
    const others = changes.filter(([key]) => !isRecordKey(key));
    const before = others.map(([key]): Change => [key, local().getItem(key)]);
    try {
      changeLocal(others);
      if (records.length > 0) await changeRecords(records);
    } catch (error) {
      changeLocal(before.reverse());
      throw error;
    }
  }

  const store: KeyValueStore = {
    getAllKeys,
    multiGet,
    getItem: async (key) => (await multiGet([key]))[0]?.[1] ?? null,
    setItem: (key, text) => change([[key, text]]),
    multiSet: (pairs) => change(pairs),
    removeItem: (key) => change([[key, null]]),
    multiRemove: (keys) => change(keys.map((key) => [key, null])),
  };
  return { store, takeUpRecords };
}
