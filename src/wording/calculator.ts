import type { Question } from './question';
import type { Section } from './report';

export const CALCULATOR = {
  save: 'Save',
  share: 'Share',
  reset: 'Reset',
  breakdown: 'Breakdown',
  flipSign: 'Plus or minus',
  optional: 'Optional',
  none: 'None',
  trade: 'The trade',
  saved: 'Saved to History',
  keptFromNow: 'Saved. Each step is kept from now on.',
  updated: 'Updated in History',
  alreadySaved: 'Already in History',
  setAside: 'Your unsaved work is kept in History',
  notSaved: 'Not saved: this device’s storage is full or unavailable. Your inputs are still here.',
  notShared: 'The image could not be shared. Try again.',
  fixFirst: 'Fix the field in red first.',
  fillFirst: 'There is no result yet. Fill in the inputs first.',
  draftNotKept:
    'This device is not storing what you type, so it will be gone when the app closes. Its storage may be full.',
  shareFooter: 'Options Premium Calculator · Not investment advice',
};

export const FIELDS = {
  contracts: { label: 'Contracts' },
  dte: { label: 'Days to expiry' },
  fees: { label: 'Fees', hint: '$ total' },
  strike: { label: 'Strike', hint: '$ per share' },
  premium: { label: 'Premium', hint: '$ per share' },
  underlyingPrice: { label: 'Underlying price', hint: '$ per share' },
};

export const EMPTY_BREAKDOWN: Section[] = [
  { heading: 'Working', lines: [], note: 'Fill in the inputs to see each step with your own numbers.' },
];

export const BLOCKED_BREAKDOWN: Section[] = [{ heading: 'Working', lines: [], note: CALCULATOR.fixFirst }];

export const RESET_QUESTION: Question = {
  title: 'Reset this calculator?',
  message: 'The inputs are cleared. What is saved in History stays.',
  confirm: 'Reset',
  destructive: true,
};

export const updateQuestion = (title: string): Question => ({
  title: 'Update the saved record?',
  message: `These inputs came from “${title}”.`,
  confirm: 'Update',
  alternative: 'Save as new',
});

export const overwriteQuestion = (title: string): Question => ({
  title: 'The saved record has changed',
  message: `“${title}” was changed after these inputs came from it, as by a restore. Updating it loses that change.`,
  confirm: 'Save as new',
  alternative: 'Update anyway',
});

export const shareWaitingText = (waitsFor: string): string =>
  `This trade is not complete enough to share. It needs the ${waitsFor}.`;

export const fieldName = (label: string, hint?: string): string => (hint ? `${label}, ${hint}` : label);

export const withTicker = (name: string, ticker: string | null): string =>
  ticker?.trim() ? `${ticker.trim()} · ${name}` : name;
