import { sweepSharedFiles } from '@/device/files';
import { CALCULATOR_IDS } from '@/logic/records/calculators';
import { BLANK_FEEDBACK } from '@/storage/feedback';
import { removeEverything, takeInventory } from '@/storage/inventory';
import { FIRST_SETTINGS } from '@/storage/settings';

import { deviceStore } from './deviceStore';
import { discardDraft } from './drafts';
import { useFeedback } from './feedback';
import { useSentRequests } from './market';
import { clearHistory } from './savedList';
import { changeSettings, useStoredSettings } from './settings';

export const readHoldings = () => takeInventory(deviceStore);

/** Back to a first launch, except for the purchase and "Stay offline": erasing must not start any request. */
export async function eraseEverything(): Promise<void> {
  const { stayOffline } = useStoredSettings.getState();
  await clearHistory();
  await removeEverything(deviceStore);
  CALCULATOR_IDS.forEach(discardDraft);
  useFeedback.setState(BLANK_FEEDBACK);
  useSentRequests.setState({ sent: [] });
  useStoredSettings.setState({ ...FIRST_SETTINGS, stayOffline });
  if (stayOffline) await changeSettings({ stayOffline });
  sweepSharedFiles('all');
}
