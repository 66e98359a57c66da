import { onStoredElsewhere } from '@/device/otherTabs';
import { draftIdIn } from '@/storage/drafts';
import { KEYS } from '@/storage/keys';

import { takeUpRecords } from './deviceStore';
import { desk } from './drafts';
import { library } from './history';
import { askPurchases } from './purchases';
import { loadSettings, useStoredSettings } from './settings';
import { useTheme } from './theme';

useStoredSettings.subscribe(({ theme }) => useTheme.setState({ theme }));

// Otherwise a tab would write its old drafts over another's, and not learn of "Stay offline".
onStoredElsewhere((changed) => {
  if (changed === null || changed === KEYS.settings) void loadSettings();
  if (changed === null || changed.startsWith(KEYS.record)) library.changedElsewhere();
  const drafts = changed === null ? Object.keys(desk.state.getState().drafts) : [draftIdIn(changed)];
  for (const id of drafts) if (id !== null) desk.reread(id).catch(() => {});
});

/** What every screen but the first waits for. Records are read when they are needed. Never rejects. */
export async function loadWork(): Promise<void> {
  await loadSettings();
  void askPurchases('isAdsRemoved');
  await desk.launch().catch(() => {});
  void takeUpRecords();
}
