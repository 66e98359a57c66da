import type { Flag } from '@/purchases/localPurchases';

import { KEYS } from './keys';
import type { KeyValueStore } from './keyValueStore';

const KEY = `${KEYS.purchase}adsRemoved`;

export const createPurchaseFlag = (store: KeyValueStore): Flag => ({
  read: async () => (await store.getItem(KEY)) === 'true',
  raise: () => store.setItem(KEY, 'true'),
});
