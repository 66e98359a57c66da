import type { KeyValueStore } from './keyValueStore';

/** How each kind of key begins. The app stores nothing else. */
export const KEYS = {
  record: 'record:',
  draft: 'draft:',
  quote: 'quote:',
  rate: 'rate:',
  settings: 'settings',
  purchase: 'purchase:',
};

export const keysUnder = async (store: KeyValueStore, ...prefixes: string[]): Promise<string[]> =>
  (await store.getAllKeys(prefixes)).filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));

export async function removeUnder(store: KeyValueStore, ...prefixes: string[]): Promise<void> {
  const keys = await keysUnder(store, ...prefixes);
  // The phones' AsyncStorage refuses an empty list.
  if (keys.length > 0) await store.multiRemove(keys);
}
