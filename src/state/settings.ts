import { create } from 'zustand';

import { createSettingsStorage, FIRST_SETTINGS, type StoredSettings } from '@/storage/settings';

import { deviceStore } from './deviceStore';

const storage = createSettingsStorage(deviceStore);

/** `adsRemoved` is null until the purchases have answered. */
export const useStoredSettings = create<StoredSettings & { adsRemoved: boolean | null }>(() => ({
  ...FIRST_SETTINGS,
  adsRemoved: null,
}));

/** Settings that cannot be read may have said "Stay offline", so this launch does. */
export async function loadSettings() {
  useStoredSettings.setState(await storage.read().catch(() => ({ stayOffline: true })));
}

/** Takes effect at once. Rejects when it cannot be kept for the next launch. */
export function changeSettings(changes: Partial<StoredSettings>): Promise<void> {
  useStoredSettings.setState(changes);
  return storage.change(changes);
}
