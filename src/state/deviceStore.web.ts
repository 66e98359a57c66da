import { tellOtherTabs } from '@/device/otherTabs.web';
import { createBrowserStore } from '@/storage/browser/browserStore';

let askedToPersist = false;

/** Without this a browser may evict the records when space runs low. Firefox prompts, so it waits for a record. */
function askToPersist() {
  if (askedToPersist) return;
  askedToPersist = true;
  // Plain HTTP has no `navigator.storage`.
  navigator.storage?.persist().catch(() => {});
}

export const { store: deviceStore, takeUpRecords } = createBrowserStore(
  () => localStorage,
  (keys) => {
    tellOtherTabs(keys);
    askToPersist();
  },
);
