import { expect, test } from 'vitest';

import { createPurchaseFlag } from '@/storage/purchaseFlag';
import { memoryStore } from '@/storage/testing/memoryStore';

import { createLocalPurchases } from './localPurchases';

test('fails on demand, and otherwise keeps the purchase for the next launch', async () => {
  const flag = createPurchaseFlag(memoryStore());
  const refusing = createLocalPurchases(flag, () => true);
  await expect(refusing.buy()).rejects.toThrow();
  await expect(refusing.restore()).rejects.toThrow();
  expect(await createLocalPurchases(flag).restore()).toBe(false);

  expect(await createLocalPurchases(flag).buy()).toBe(true);
  expect(await createLocalPurchases(flag).isAdsRemoved()).toBe(true);
  expect(await createLocalPurchases(flag).restore()).toBe(true);
});
