import type { Format } from '@/logic/numbers/format';

export const ACTIONS = {
  cancel: 'Cancel',
  done: 'Done',
  undo: 'Undo',
  delete: 'Delete',
  clearSearch: 'Clear the search',
  help: 'Help',
  settings: 'Settings',
};

export const copiedText = (what: string): string => `Copied ${what}`;

export const NOT_COPIED = 'Not copied. This device did not allow it.';

export const showAllText = (count: number, format: Format): string => `Show all ${format.number(count)}`;
