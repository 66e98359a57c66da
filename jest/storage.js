import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

const storeMany = AsyncStorage.multiSet.getMockImplementation();

/** Gives the storage all its room back. Every test starts so. */
export const makeRoom = () => AsyncStorage.multiSet.mockImplementation(storeMany);

/** Leaves room for this many more entries. Android writes a batch in one transaction, and iOS entry by entry. */
export function fillStorage(room = 0) {
  let left = room;
  AsyncStorage.multiSet.mockImplementation(async (pairs) => {
    const fitting = Platform.OS === 'android' && pairs.length > left ? [] : pairs.slice(0, left);
    left -= fitting.length;
    await storeMany(fitting);
    if (fitting.length < pairs.length) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  });
}
