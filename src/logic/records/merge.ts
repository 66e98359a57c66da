import equal from 'fast-deep-equal';

import type { Calculation } from './calculation';
import { readable, toStored, type Stored } from './stored';

export interface Merge {
  writes: Stored[];
  added: number;
  updated: number;
  unchanged: number;
  /** Records that each side changed without the other. The incoming version is added beside this one. */
  keptBoth: Calculation[];
  /** Incoming records that this version cannot open. */
  unreadable: number;
}

/** What a record needs to stand beside another of its id. */
export interface Copying {
  newId(): string;
  titleOfCopy(title: string): string;
}

/** Nothing is removed, and a version is replaced only by one that was made from it. */
export function planMerge(present: readonly Stored[], incoming: readonly Stored[], copying: Copying): Merge {
  const byId = new Map(present.map((stored) => [stored.id, stored]));
  const byVersion = new Map<string, Calculation[]>();
  const superseded = new Set<string>();
  const know = (record: Calculation) => {
    byVersion.set(record.version, [...(byVersion.get(record.version) ?? []), record]);
    for (const version of record.supersedes) superseded.add(version);
  };
  readable(present).forEach(know);

  const merge: Merge = { writes: [], added: 0, updated: 0, unchanged: 0, keptBoth: [], unreadable: 0 };
  const write = (stored: Stored) => {
    byId.set(stored.id, stored);
    if (stored.record) know(stored.record);
    merge.writes.push(stored);
  };
  // Comparing the inputs too keeps what was changed in the file itself.
  const isKnown = ({ version, inputs }: Calculation) =>
    superseded.has(version) || byVersion.get(version)?.some((mine) => equal(mine.inputs, inputs));
  const ancestorOf = ({ supersedes }: Calculation) =>
    supersedes
      .flatMap((version) => byVersion.get(version) ?? [])
      .filter((mine) => byId.get(mine.id)?.record === mine)
      .pop();

  for (const stored of incoming) {
    const { record } = stored;
    const holder = byId.get(stored.id);
    if (!record) {
      merge.unreadable += 1;
      if (!holder) write(stored);
    } else if (isKnown(record)) {
      merge.unchanged += 1;
    } else {
      const ancestor = ancestorOf(record);
      if (ancestor) {
        merge.updated += 1;
        write(toStored({ ...record, id: ancestor.id }));
      } else if (holder?.record) {
        merge.keptBoth.push(holder.record);
        write(
          toStored({ ...record, id: copying.newId(), title: copying.titleOfCopy(record.title), named: true }),
        );
      } else {
        merge.added += 1;
        // An unreadable record is never overwritten, so a good copy with its id goes beside it.
        write(holder ? toStored({ ...record, id: copying.newId() }) : stored);
      }
    }
  }
  return merge;
}
