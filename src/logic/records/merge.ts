import { toStored, type Stored } from './stored';

export interface Merge {
  writes: Stored[];
  added: number;
  updated: number;
  unchanged: number;
  /** Incoming records that this version cannot open. */
  unreadable: number;
}

/** An unreadable record is never overwritten, so a good copy with its id goes beside it. */
const BESIDE = '-restored';

/** Merges by id: the later `updatedAt` wins, and nothing is removed. */
export function planMerge(present: readonly Stored[], incoming: readonly Stored[]): Merge {
  const byId = new Map(present.map((stored) => [stored.id, stored]));
  const merge: Merge = { writes: [], added: 0, updated: 0, unchanged: 0, unreadable: 0 };
  const write = (stored: Stored) => {
    byId.set(stored.id, stored);
    merge.writes.push(stored);
  };

  for (const stored of incoming) {
    const { record } = stored;
    if (!record) {
      merge.unreadable += 1;
      if (!byId.has(stored.id)) write(stored);
      continue;
    }
    let { id } = record;
    while (byId.get(id)?.record === null) id += BESIDE;
    const mine = byId.get(id)?.record;
    const wins = !mine || Date.parse(record.updatedAt) > Date.parse(mine.updatedAt);
    merge[!mine ? 'added' : wins ? 'updated' : 'unchanged'] += 1;
    if (wins) write(id === record.id ? stored : toStored({ ...record, id }));
  }
  return merge;
}
