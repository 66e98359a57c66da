import type { Preferences } from '@/logic/preferences';

export function setSystemColors(theme: Preferences['theme'], ground: string): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  document.body.style.backgroundColor = ground;
}
