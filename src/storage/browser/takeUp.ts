import { jsonOrNull } from '@/logic/text';

import { KEYS } from '../keys';
import type { Database, Table } from './database';

export const isRecordKey = (key: string) => key.startsWith(KEYS.record);

/** Ends the id of a version that is kept beside another. */
const BESIDE = '-kept';

/** Enough of a stored record to place it. The real reader is too large for the first download. */
const peek = (text: string) =>
  jsonOrNull(text) as { record?: { id?: string; updatedAt?: string; supersedes?: unknown } } | null;

/** Whether `later` is an edit of the format 1 record `earlier`, which localStorage can bring back after a crash. */
function isMadeFrom(later: string, earlier: string): boolean {
  const [supersedes, record] = [peek(later)?.record?.supersedes, peek(earlier)?.record];
  return Array.isArray(supersedes) && supersedes.includes(`${record?.id}@${record?.updatedAt}`);
}

/** A record's text names its own id. Damaged text stays as it is. */
function underKey(key: string, text: string): string {
  const wrapped = peek(text);
  if (!wrapped?.record) return text;
  return JSON.stringify({ ...wrapped, record: { ...wrapped.record, id: key.slice(KEYS.record.length) } });
}

async function place(table: Table<'readwrite'>, key: string, text: string): Promise<void> {
  const present = await table.get(key);
  if (present === undefined) await table.add(text, key);
  else if (present !== text && !isMadeFrom(present, text))
    await place(table, key + BESIDE, underKey(key + BESIDE, text));
}

/**
 * Moves the records that earlier versions keep in localStorage to the database, overwriting nothing. They leave
 * localStorage only once all are on the disk, and moving one twice changes nothing, so it can be cut short anywhere.
 * Answers with the keys that it moved.
 */
export async function takeUp(local: Storage, database: Database): Promise<string[]> {
  const found = Object.entries<string>(local).filter(([key]) => isRecordKey(key));
  if (found.length === 0) return [];
  await database.write((table) => Promise.all(found.map(([key, text]) => place(table, key, text))));
  // A tab that still runs an earlier version may have changed one meanwhile.
  for (const [key, text] of found) if (local.getItem(key) === text) local.removeItem(key);
  return found.map(([key]) => key);
}
