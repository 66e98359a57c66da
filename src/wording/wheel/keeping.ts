import type { Format } from '@/logic/numbers/format';

import { counted } from '../counts';

export const KEEPING = {
  undo: 'Undo',
  duplicate: 'Duplicate',
  newWheel: 'New wheel',
  empty: 'An empty wheel is not kept. To delete this one, go to History.',
  duplicated: 'This copy is a what-if. The original is unchanged.',
  whatIf: 'A what-if: it is left out of the totals and the income over all wheels.',
  save: 'Save the changes',
  saveAsNew: 'Save as a new wheel',
  discard: 'Back to the saved wheel',
  seeNotice: 'Not kept in the saved wheel. The notice at the top says why.',
  notKept: 'The last step is not in the saved wheel: this device’s storage is full or unavailable.',
  movedOn: 'The saved wheel was changed elsewhere, so what you see here has not been kept in it.',
  pending: 'This page has changes that are not in the saved wheel yet.',
  invalid: 'Nothing is kept in the saved wheel until the field in red is fixed.',
};

export const otherTickerText = (saved: string): string =>
  `This is the saved ${saved} wheel. It stays as it was, and nothing is kept in it under another ticker.`;
export const startLabel = (ticker: string): string => `Start a wheel for ${ticker}`;
export const renameLabel = (saved: string, now: string): string => `${saved} is now called ${now}`;

export const SAID = {
  expired: 'Marked as expired',
  added: 'Added to this wheel',
  changed: 'Entry changed',
  rolled: 'Roll recorded',
  closed: 'Outcome recorded',
};

export const entryDeletedText = (index: number): string => `Entry ${index + 1} deleted`;

export const resizedText = (entries: number, contracts: number, format: Format): string =>
  entries === 1
    ? `1 entry now has ${counted(contracts, 'contract', format)}`
    : `${format.number(entries)} entries now have ${counted(contracts, 'contract', format)} each`;
