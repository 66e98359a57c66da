import { setStringAsync } from 'expo-clipboard';

import { hapticChanged } from '@/device/haptics';
import { copiedText, NOT_COPIED } from '@/wording/actions';

import { toast } from './toast';

/** Puts text on the clipboard, and says that `what` was copied, or that it was not. */
export async function copyText(text: string, what = text): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) hapticChanged();
  toast(copied ? { text: copiedText(what) } : { text: NOT_COPIED, failed: true });
}
