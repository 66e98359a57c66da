import { MAX_BACKUP_MB, type BackupFault } from '@/logic/export/backup';
import type { Format } from '@/logic/numbers/format';
import type { Preferences } from '@/logic/preferences';
import type { Merge } from '@/logic/records/merge';

import { bytesText } from './bytes';
import { counted } from './counts';
import { writtenDate } from './dates';
import type { Question } from './question';
import { present, type Line } from './report';

export const BACKUP = {
  heading: 'Backup',
  note: 'A backup is one file with your history, unsaved work and preferences. Keep it somewhere other than this device, and restore it on a new one.',
  make: 'Make a backup',
  restore: 'Restore from a backup',
  restoreHint: 'Shows what would change first',
  working: 'Working',
  notMade: 'The backup could not be made. Nothing was changed. Try again.',
  oversized: `This backup is over ${MAX_BACKUP_MB} MB, which is too large to restore. Delete calculations that you no longer need, then make another.`,
  notPlanned: 'The file or your history could not be read. Nothing was changed. Try again.',
  interrupted:
    'The restore stopped part-way; the device’s storage may be full. Nothing was lost. Make room, then restore the same file again.',
};

export const lastBackupText = (at: string | null): string =>
  at ? `Last made ${writtenDate(at)}` : 'None made yet';

export function backupStatus(madeAt: string | null, lacking: number, format: Format): string {
  const changes = counted(lacking, 'change', format);
  if (madeAt === null) return `${changes}, and no backup yet`;
  return lacking === 0 ? 'The last backup holds everything' : `The last backup lacks ${changes}`;
}

function cause(fault: BackupFault): string {
  switch (fault.fault) {
    case 'empty':
      return 'This file is empty. Copy or download the backup again.';
    case 'tooLarge':
      return `This file is over ${MAX_BACKUP_MB} MB, too large to be a backup.`;
    case 'csv':
      return 'This is a CSV file, which cannot be restored. Pick the backup, whose name ends in .json.';
    case 'notABackup':
      return 'This file is not a backup from this app, or was saved again in another format.';
    case 'cutOff':
      return 'This backup is cut off or damaged. Copy or download it again.';
    case 'newer':
      return 'This backup comes from a newer version of the app. Update the app, then try again.';
    case 'notOpened':
      return 'This file could not be opened as text. Pick the backup, whose name ends in .json.';
    case 'garbled':
      return 'This backup was saved again in another encoding, which garbled its titles. Use the original, or save it as UTF-8.';
    case 'damagedPart':
      return `This backup is damaged: “${fault.part}” is missing or not valid.`;
    case 'damagedRecord':
      return `This backup is damaged: calculation ${fault.position} is not valid.`;
    case 'longTitle':
      return `The title of calculation ${fault.position} in this backup is over ${fault.max} characters.`;
    case 'manyEntries':
      return `Calculation ${fault.position} in this backup has more than ${fault.max} entries.`;
  }
}

export const backupFaultText = (fault: BackupFault): string => `${cause(fault)} Nothing was changed.`;

export const restoreQuestion = (fileName: string, createdAt: string, noRoom: boolean): Question => ({
  title: 'Restore this backup?',
  message: `${fileName}\nMade ${writtenDate(createdAt)}`,
  confirm: noRoom ? 'Try anyway' : 'Restore',
});

export const noRoomText = ({ needed, free }: { needed: number; free: number }, format: Format): string =>
  `This backup will not fit: it needs ${bytesText(needed, format)}, and about ${bytesText(free, format)} is free. Make room on this device first.`;

interface Restored {
  merge: Merge;
  unsaved: number;
}

export function restoreLines({ merge, unsaved }: Restored, format: Format): Line[] {
  const line = (id: string, label: string, count: number, tone?: Line['tone']) => ({
    id,
    label,
    value: format.number(count),
    tone,
  });
  return present<Line>(
    line('new', 'New', merge.added),
    line('updated', 'Updated', merge.updated),
    line('unchanged', 'Unchanged', merge.unchanged),
    unsaved && line('unsaved', 'Unsaved work', unsaved),
    merge.unreadable && line('unreadable', 'Cannot be opened', merge.unreadable, 'orange'),
    merge.keptBoth.length && line('keptBoth', 'Kept in both versions', merge.keptBoth.length, 'orange'),
  );
}

const MOST_NAMED = 12;

export function keptBothText(records: readonly { title: string }[], format: Format): string {
  const more = records.length - MOST_NAMED;
  return present(
    'Changed both here and in the backup:',
    ...records.slice(0, MOST_NAMED).map(({ title }) => `• ${title}`),
    more > 0 && `and ${format.number(more)} more.`,
    'The backup’s version is added beside yours, marked “from backup”.',
  ).join('\n');
}

const PREFERENCE_NAMES: Record<keyof Preferences, string> = {
  theme: 'theme',
  defaultFees: 'default fees',
  defaultFeeUnit: 'how fees are entered',
  defaultContracts: 'default contracts',
  stayOffline: 'Stay offline',
  marginRateUSD: 'margin rate in dollars',
  marginRateEUR: 'margin rate in euros',
};

export function restoreNote(changes: Partial<Preferences>): string {
  const names = (Object.keys(changes) as (keyof Preferences)[]).map((name) => PREFERENCE_NAMES[name]);
  return present(
    'Nothing is deleted. A calculation is updated only by a version that was made from it.',
    names.length && `Also taken from the backup: ${names.join(', ')}.`,
  ).join(' ');
}

export function restoredText({ merge, unsaved }: Restored, format: Format): string {
  const parts = present(
    counted(merge.added, 'new calculation', format),
    `${format.number(merge.updated)} updated`,
    merge.keptBoth.length && `${format.number(merge.keptBoth.length)} kept in both versions`,
    unsaved && `${counted(unsaved, 'piece', format)} of unsaved work`,
  );
  return `Restored: ${parts.join(', ')}.`;
}
