import { create } from 'zustand';

import type { Calculation } from '@/logic/records/calculation';
import { newestFirst, readable, type Stored } from '@/logic/records/stored';

import { historyStorage, library } from './history';

interface SavedList {
  /** While 'loading', `records` may hold just the newest. */
  status: 'loading' | 'ready' | 'failed';
  records: Calculation[];
  unreadable: number;
}

/** What History shows. It is read whenever the tab opens, so that Save never has to touch it. */
export const useSavedList = create<SavedList>(() => ({ status: 'loading', records: [], unreadable: 0 }));

/** The deletions that Undo brings back: already gone from storage, and held nowhere else. */
let undoable: { removed: Stored[]; until: number } = { removed: [], until: 0 };

function show(stored: Stored[], status: SavedList['status']) {
  const records = readable(stored);
  useSavedList.setState({ status, records, unreadable: stored.length - records.length });
}

function showInPlace(id: string, record: Calculation | null) {
  useSavedList.setState(({ records }) => ({
    records: [...records.filter((other) => other.id !== id), ...(record ? [record] : [])].sort(newestFirst),
  }));
}

export async function loadSavedList(): Promise<void> {
  const blank = useSavedList.getState().records.length === 0;
  await historyStorage.list(blank ? (newest) => show(newest, 'loading') : undefined).then(
    (all) => show(all, 'ready'),
    () => useSavedList.setState({ status: 'failed' }),
  );
}

// The rest reject when storage fails, and then change nothing on screen.

export async function renameCalculation(id: string, title: string): Promise<void> {
  showInPlace(id, await library.rename(id, title));
}

/** Answers with how many deletions Undo now covers: this one, and those whose time had not run out. */
export async function deleteCalculation(id: string, undoMs: number): Promise<number> {
  const removed = await library.remove(id);
  const earlier = performance.now() < undoable.until ? undoable.removed : [];
  undoable = { removed: removed ? [...earlier, removed] : earlier, until: performance.now() + undoMs };
  showInPlace(id, null);
  return undoable.removed.length;
}

/** After a failure it can be called again for those still missing. */
export async function undoDeletions(): Promise<void> {
  for (const stored of undoable.removed) {
    const { writes } = await library.restore([stored]);
    undoable.removed = undoable.removed.filter((other) => other !== stored);
    for (const { id, record } of writes) showInPlace(id, record);
  }
}

export async function clearHistory(): Promise<void> {
  undoable = { removed: [], until: 0 };
  await library.clear();
  show([], 'ready');
}
