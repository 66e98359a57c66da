import type { Preferences } from '@/logic/preferences';

export const SETTINGS = {
  theme: 'Theme',
  defaults: 'New calculations',
  defaultsNote: 'Saved calculations, and those already started, keep their own values.',
  defaultContracts: 'Default contracts',
  data: 'Data',
  dataHint: 'Backup, restore and privacy',
  support: 'Support',
  feedbackHint: 'Report a bug, suggest or ask',
  version: 'Version',
  notKept: 'Not saved. This setting lasts until the app closes.',
  notAdvice:
    'The figures are estimates from your inputs, not investment advice. Check them with your broker before you trade.',
};

export const THEME_OPTIONS: { value: Preferences['theme']; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];
