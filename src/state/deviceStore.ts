import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/storage/keyValueStore';

export const deviceStore: KeyValueStore = AsyncStorage;
