import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/storage/keyValueStore';

// AsyncStorage would take a hint about the keys for a callback.
export const deviceStore: KeyValueStore = { ...AsyncStorage, getAllKeys: () => AsyncStorage.getAllKeys() };

/** A phone's records have always been where they are. */
export async function takeUpRecords(): Promise<void> {}
