import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Preferences } from '@/logic/preferences';

/** Has what the system draws (keyboard, pickers, the ground behind the app) follow the theme. */
export function setSystemColors(theme: Preferences['theme'], ground: string): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  setBackgroundColorAsync(ground).catch(() => {});
}
