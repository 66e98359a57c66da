import { loadFonts } from '@/device/fonts';
import { onStoredElsewhere } from '@/device/otherTabs';
import { CALCULATOR_IDS } from '@/logic/records/calculators';
import { KEYS } from '@/storage/keys';

import { loadDrafts, reloadDraft } from './drafts';
import { askPurchases } from './purchases';
import { loadSettings } from './settings';

// Otherwise a tab would write its old drafts over another's, and not learn of "Stay offline".
onStoredElsewhere((changed) => {
  const touches = (key: string) => changed === null || changed === key;
  if (touches(KEYS.settings)) void loadSettings();
  for (const id of CALCULATOR_IDS) if (touches(KEYS.draft + id)) void reloadDraft(id);
});

/** All that the first screen waits for. History is read when its tab opens. Never rejects. */
export async function launch(): Promise<void> {
  void askPurchases('isAdsRemoved');
  await Promise.all([loadSettings(), loadDrafts(), loadFonts()]);
}
