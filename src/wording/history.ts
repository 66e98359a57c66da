import type { Format } from '@/logic/numbers/format';
import type { Calculation } from '@/logic/records/calculation';
import type { ShownKind } from '@/logic/records/filter';

import { counted } from './counts';
import { writtenDate } from './dates';
import type { Question } from './question';
import { calculatorName } from './records';

export const HISTORY = {
  search: 'Title or ticker',
  filter: 'Type of calculation',
  empty: 'No saved calculations yet',
  emptyHint: 'Tap Save on any calculator and it will be kept here, on this device only.',
  toCalculators: 'Open a calculator',
  toRestore: 'Restore from a backup',
  noMatch: 'No saved calculation matches',
  noMatchHint: 'Try another title, ticker or type.',
  showAll: 'Show all',
  loading: 'Reading history',
  failed: 'History could not be read',
  failedHint: 'Nothing was changed. Try again, or restart the app.',
  retry: 'Try again',
  exportCsv: 'Export CSV',
  rename: 'Rename',
  title: 'Title',
  blankTitle: 'Enter a title.',
  notRenamed: 'Not saved. The device’s storage may be full.',
  notDeleted: 'Not deleted. Try again.',
  notUndone: 'Not brought back. Try Undo again.',
  clear: 'Clear all history',
  cleared: 'History cleared',
  notCleared: 'History was not fully cleared. Try again.',
};

export const FILTER_OPTIONS: { value: ShownKind; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'strategy', label: 'Strategy' },
  { value: 'roll', label: 'Roll' },
  { value: 'box', label: 'Box' },
  { value: 'sizing', label: 'Sizing' },
];

export const RENAME: Question = { title: 'Rename', confirm: 'Save' };

export const CLEAR_HISTORY: Question = {
  title: 'Clear all history?',
  message:
    'Every saved calculation is deleted from this device. There is no other copy unless you made a backup, and no undo.',
  confirm: 'Clear all',
  destructive: true,
};

export const calculationsText = (count: number, format: Format) => counted(count, 'calculation', format);

/** The date, and the calculator where a title of the user's own may not name it. */
export function rowDetail(record: Calculation): string {
  const date = writtenDate(record.updatedAt);
  const when = date === writtenDate(record.createdAt) ? date : `Updated ${date}`;
  return record.named ? `${calculatorName(record)} · ${when}` : when;
}

export const rowActionsLabel = ({ title }: Calculation) => `Rename or delete ${title}`;

export const deletedText = (count: number, format: Format) =>
  count > 1 ? `${calculationsText(count, format)} deleted` : 'Calculation deleted';

export const unreadableText = (count: number, what: 'record' | 'draft', format: Format) =>
  `${counted(count, what, format)} cannot be opened: damaged, or saved by a newer version of the app. ${count === 1 ? 'It is' : 'They are'} kept untouched and included in backups.`;
