import type { Question } from './question';

export const SHELL = {
  back: 'Back',
  missingTitle: 'Not found',
  missing: 'There is no such page',
  missingHint: 'The link may be old or mistyped.',
  toStart: 'Go to the calculators',
  crashed: 'Something went wrong',
  crashedHint: 'Your history is safe, and nothing about this error was sent anywhere.',
  retry: 'Try again',
  dropDrafts: 'Empty the calculators',
};

export const DROP_DRAFTS: Question = {
  title: 'Empty the calculators?',
  message: 'If the error keeps coming back, this may cure it. Unsaved inputs are lost. History is kept.',
  confirm: 'Empty them',
  destructive: true,
};
