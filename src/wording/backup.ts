import { MAX_BACKUP_MB, type BackupFault } from '@/logic/export/backup';
import type { Format } from '@/logic/numbers/format';
import type { Preferences } from '@/logic/preferences';
import type { Merge } from '@/logic/records/merge';

import { counted } from './counts';
import { writtenDate } from './dates';
import type { Question } from './question';
import { present, type Line } from './report';

export const BACKUP = {
  heading: 'Backup',
  note: 'A backup is one file with your history and preferences. Keep it somewhere other than this device, and restore it on a new one.',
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

export const restoreQuestion = (fileName: string, createdAt: string): Question => ({
  title: 'Restore this backup?',
  message: `${fileName}\nMade ${writtenDate(createdAt)}`,
  confirm: 'Restore',
});

export const mergeLines = ({ added, updated, unchanged, unreadable }: Merge, format: Format): Line[] =>
  present<Line>(
    { id: 'new', label: 'New', value: format.number(added) },
    { id: 'updated', label: 'Updated', value: format.number(updated) },
    { id: 'unchanged', label: 'Unchanged', value: format.number(unchanged) },
    unreadable && {
      id: 'unreadable',
      label: 'Cannot be opened',
      value: format.number(unreadable),
      tone: 'orange',
    },
  );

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
    'Nothing is deleted. Where each side has changed a calculation, both versions are kept.',
    names.length && `Also taken from the backup: ${names.join(', ')}.`,
  ).join(' ');
}

export const restoredText = ({ added, updated }: Merge, format: Format): string =>
  `Restored: ${counted(added, 'new calculation', format)}, ${format.number(updated)} updated.`;
