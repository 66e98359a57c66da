import { chooseDocument, shareText } from '@/device/files';
import { newRecordId } from '@/device/recordId';
import { storageRoom } from '@/device/storageRoom';
import {
  backupText,
  MAX_BACKUP_BYTES,
  readBackup,
  type Backup,
  type BackupFault,
} from '@/logic/export/backup';
import { datedName } from '@/logic/export/fileName';
import { afterRestoring } from '@/logic/export/lastBackup';
import { preferenceChanges, type Preferences } from '@/logic/preferences';
import type { Merge } from '@/logic/records/merge';
import { readable } from '@/logic/records/stored';
import { byteLength } from '@/logic/text';

import { readHoldings } from './deviceData';
import { desk } from './drafts';
import { format } from './format';
import { historyStorage, library } from './history';
import { changeSettings, useStoredSettings } from './settings';
import { draftsLacking, draftsToCarry, takeInDrafts } from './unsavedWork';

/** Hands the file over, and says whether it is small enough to be restored. Rejects when that fails. */
export async function shareBackup(): Promise<{ restorable: boolean }> {
  const now = new Date();
  const createdAt = now.toISOString();
  const text = backupText({
    createdAt,
    preferences: useStoredSettings.getState(),
    records: await historyStorage.list(),
    drafts: draftsToCarry(desk, format),
  });
  await shareText(text, datedName('backup', 'json', now), 'application/json');
  // A full device is just when a backup matters, so failing to note its date is no failure.
  await changeSettings({ lastBackupAt: createdAt, restoredSince: 0 }).catch(() => {});
  return { restorable: byteLength(text) <= MAX_BACKUP_BYTES };
}

export interface Restored {
  merge: Merge;
  /** The pieces of unsaved work that it adds. */
  unsaved: number;
}

export interface RestorePlan extends Restored {
  fileName: string;
  backup: Backup;
  /** In bytes, where the device says that it has less room than the restore needs. */
  shortOfRoom: { needed: number; free: number } | null;
  preferences: Partial<Preferences>;
}

const total = (sizes: number[]) => sizes.reduce((sum, size) => sum + size, 0);

async function shortfall(writes: readonly { text: string }[]): Promise<RestorePlan['shortOfRoom']> {
  const needed = total(writes.map(({ text }) => byteLength(text)));
  const free = await storageRoom(total((await readHoldings()).map(({ bytes }) => bytes)));
  return free !== null && needed > free ? { needed, free } : null;
}

/** Null when the user backs out of the picker. Writes nothing. */
export async function planRestore(): Promise<RestorePlan | BackupFault | null> {
  const file = await chooseDocument();
  if (!file) return null;
  try {
    if (file.size > MAX_BACKUP_BYTES) return { fault: 'tooLarge' };
    const backup = await file.text().then(readBackup, (): BackupFault => ({ fault: 'notOpened' }));
    if ('fault' in backup) return backup;
    const merge = await historyStorage.planMerge(backup.records);
    const drafts = draftsLacking(desk, backup.drafts, format);
    return {
      fileName: file.name,
      backup,
      merge,
      unsaved: drafts.length,
      shortOfRoom: await shortfall([...merge.writes, ...drafts]),
      preferences: preferenceChanges(useStoredSettings.getState(), backup.preferences),
    };
  } finally {
    file.release();
  }
}

/** Merges against what is stored now, not what the preview saw. After a failure it can be run again. */
export async function applyRestore({ backup, preferences }: RestorePlan): Promise<Restored> {
  const merge = await library.restore(backup.records);
  const drafts = draftsLacking(desk, backup.drafts, format);
  await takeInDrafts(desk, drafts, newRecordId);
  const brought = [...readable(merge.writes), ...drafts.flatMap(({ draft }) => draft ?? [])];
  await changeSettings({ ...preferences, ...afterRestoring(useStoredSettings.getState(), brought) });
  return { merge, unsaved: drafts.length };
}
