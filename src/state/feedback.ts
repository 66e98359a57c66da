import { create } from 'zustand';

import { onStoredElsewhere } from '@/device/otherTabs';
import { BLANK_FEEDBACK, createFeedbackStorage, FEEDBACK_KEY, type Feedback } from '@/storage/feedback';

import { deviceStore } from './deviceStore';

const storage = createFeedbackStorage(deviceStore);

/** The message being written, kept like a calculator's draft. */
export const useFeedback = create<Feedback>(() => BLANK_FEEDBACK);

/** True while the device refuses to store the message, which then lasts until the app closes. */
export const useFeedbackUnstored = create<boolean>(() => false);

export async function loadFeedback(): Promise<void> {
  const kept = await storage.read().catch(() => null);
  if (kept && useFeedback.getState().message === '') useFeedback.setState(kept);
}

// Otherwise a browser tab would write its old message over another's.
onStoredElsewhere((key) => {
  if (key !== FEEDBACK_KEY && (key !== null || useFeedbackUnstored.getState())) return;
  storage.read().then(
    (kept) => useFeedback.setState(kept ?? { message: '' }),
    () => {},
  );
});

export function editFeedback(changes: Partial<Feedback>): void {
  useFeedback.setState(changes);
  storage.write(useFeedback.getState()).then(
    () => useFeedbackUnstored.setState(false),
    () => useFeedbackUnstored.setState(true),
  );
}
