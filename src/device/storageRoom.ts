import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** AsyncStorage caps its database at 6 MiB on Android. About a fifth of that goes to SQLite's pages and index. */
const ANDROID_USABLE = 0.8 * 6 * 2 ** 20;

/** About how many more bytes can be stored, or null where that is unknown. */
export async function storageRoom(usedBytes: number): Promise<number | null> {
  const disk = Paths.availableDiskSpace ?? null;
  if (Platform.OS !== 'android') return disk;
  return Math.max(0, Math.min(ANDROID_USABLE - usedBytes, disk ?? Infinity));
}
