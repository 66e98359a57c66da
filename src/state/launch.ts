import { loadFonts } from '@/device/fonts';
import { onStoredElsewhere } from '@/device/otherTabs';
import { KEYS } from '@/storage/keys';

import { askPurchases } from './purchases';
import { loadSettings } from './settings';

// Otherwise a tab would not learn of another's "Stay offline".
onStoredElsewhere((changed) => {
  if (changed === null || changed === KEYS.settings) void loadSettings();
});

/** What the first screen needs. Never rejects. */
export async function launch(): Promise<void> {
  void askPurchases('isAdsRemoved');
  await Promise.all([loadSettings(), loadFonts()]);
}
