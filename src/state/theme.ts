import { create } from 'zustand';

import type { Preferences } from '@/logic/preferences';
import { jsonOrNull } from '@/logic/text';
import { KEYS } from '@/storage/keys';

import { deviceStore } from './deviceStore';

/** The one setting that the first screen needs. It follows the settings once `loadWork` has read them. */
export const useTheme = create<Pick<Preferences, 'theme'>>(() => ({ theme: 'system' }));

/** Reads it without the settings' schema, which keeps zod out of a browser's first download. Never rejects. */
export async function loadTheme(): Promise<void> {
  const text = await deviceStore.getItem(KEYS.settings).catch(() => null);
  const theme = (jsonOrNull(text ?? '') as { theme?: unknown } | null)?.theme;
  if (theme === 'light' || theme === 'dark') useTheme.setState({ theme });
}
