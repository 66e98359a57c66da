import { loadFonts } from '@/device/fonts';

import { loadDrafts } from './drafts';
import { askPurchases } from './purchases';
import { loadSettings } from './settings';

/** All that the first screen waits for. History is read when its tab opens. Never rejects. */
export async function launch(): Promise<void> {
  void askPurchases('isAdsRemoved');
  await Promise.all([loadSettings(), loadDrafts(), loadFonts()]);
}
