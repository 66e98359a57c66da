import { createLocalPurchases } from '@/purchases/localPurchases';
import type { Purchases } from '@/purchases/purchases';
import { createPurchaseFlag } from '@/storage/purchaseFlag';

import { deviceStore } from './deviceStore';
import { useStoredSettings } from './settings';

/** A store's billing plugs in here. */
const purchases: Purchases = createLocalPurchases(createPurchaseFlag(deviceStore));

export const purchasesCharge = purchases.charges;

type PurchaseOutcome = 'owned' | 'notOwned' | 'failed';

export async function askPurchases(call: 'isAdsRemoved' | 'buy' | 'restore'): Promise<PurchaseOutcome> {
  try {
    const adsRemoved = await purchases[call]();
    if (adsRemoved || call === 'isAdsRemoved') useStoredSettings.setState({ adsRemoved });
    return adsRemoved ? 'owned' : 'notOwned';
  } catch {
    return 'failed';
  }
}
