import { sweepSharedFiles } from '@/device/files';
import { BLANK_FEEDBACK } from '@/storage/feedback';
import { removeEverything, takeInventory } from '@/storage/inventory';
import { FIRST_SETTINGS } from '@/storage/settings';

import { deviceStore } from './deviceStore';
import { desk } from './drafts';
import { useFeedback } from './feedback';
import { forgetLookups } from './market';
import { clearHistory } from './savedList';
import { changeSettings, useStoredSettings } from './settings';

export const readHoldings = () => takeInventory(deviceStore);

/** Back to a first launch, except for the purchase and "Stay offline": erasing must not start any request. */
export async function eraseEverything(): Promise<void> {
  forgetLookups();
  const { stayOffline } = useStoredSettings.getState();
  await clearHistory();
  await removeEverything(deviceStore);
  desk.discardAll();
  useFeedback.setState(BLANK_FEEDBACK);
  useStoredSettings.setState({ ...FIRST_SETTINGS, stayOffline });
  if (stayOffline) await changeSettings({ stayOffline });
  sweepSharedFiles('all');
}
