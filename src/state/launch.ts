import { loadFonts } from '@/device/fonts';
import { onStoredElsewhere } from '@/device/otherTabs';
import { draftIdIn } from '@/storage/drafts';
import { KEYS } from '@/storage/keys';

import { desk } from './drafts';
import { library } from './history';
import { askPurchases } from './purchases';
import { loadSettings } from './settings';

// Otherwise a tab would write its old drafts over another's, and not learn of "Stay offline".
onStoredElsewhere((changed) => {
  const touches = (key: string) => changed === null || changed === key;
  if (touches(KEYS.settings)) void loadSettings();
  if (changed === null || changed.startsWith(KEYS.record)) library.changedElsewhere();
  const drafts = changed === null ? Object.keys(desk.state.getState().drafts) : [draftIdIn(changed)];
  for (const id of drafts) if (id !== null) desk.reread(id).catch(() => {});
});

/** All that the first screen waits for. History is read when its tab opens. Never rejects. */
export async function launch(): Promise<void> {
  void askPurchases('isAdsRemoved');
  await Promise.all([loadSettings(), desk.launch().catch(() => {}), loadFonts()]);
}
