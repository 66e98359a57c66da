import { byteLength } from '@/logic/text';

import { KEYS, keysUnder, removeUnder } from './keys';
import type { KeyValueStore } from './keyValueStore';

const GROUPS = {
  records: [KEYS.record],
  drafts: [KEYS.draft],
  lookups: [KEYS.quote, KEYS.rate],
  settings: [KEYS.settings, KEYS.purchase],
};

export interface Holding {
  group: keyof typeof GROUPS;
  count: number;
  bytes: number;
}

export function takeInventory(store: KeyValueStore): Promise<Holding[]> {
  return Promise.all(
    (Object.keys(GROUPS) as Holding['group'][]).map(async (group) => {
      const pairs = await store.multiGet(await keysUnder(store, ...GROUPS[group]));
      return { group, count: pairs.length, bytes: byteLength(pairs.flat().join('')) };
    }),
  );
}

/** Spares the purchase, and other keys, which on the web may belong to another page of the same origin. */
export const removeEverything = (store: KeyValueStore): Promise<void> =>
  removeUnder(store, ...Object.values(KEYS).filter((key) => key !== KEYS.purchase));
