import { Buffer } from 'node:buffer';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { toStored } from '@/logic/records/stored';

export const storeRecords = (records) =>
  AsyncStorage.multiSet(records.map((record) => [`record:${record.id}`, toStored(record).text]));

export async function storedRecords() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('record:'));
  return Promise.all(keys.sort().map(async (key) => JSON.parse(await AsyncStorage.getItem(key)).record));
}

/** Plays the app that receives the next share: the answer fills in as the sheet opens. */
export function receiveShare() {
  const received = {};
  shareAsync.mockImplementationOnce(async (uri, options) => {
    const file = new File(uri);
    Object.assign(received, options, { file, text: Buffer.from(await file.bytes()).toString() });
  });
  return received;
}

/** The file that `offerFile` last offered, where the user keeps it. */
export const usersFile = () =>
  new File(
    Platform.OS === 'android'
      ? 'content://com.android.providers.downloads.documents/document/42'
      : 'file:///private/var/mobile/Library/Documents/picked',
  );

/**
 * Has the user pick a file, of text or bytes, in the next document picker. Answers with the place of the app's copy.
 * As in Expo Go, a copy on Android is out of the app's reach, and some providers there report no size.
 */
export function offerFile(name, content) {
  const [original, copy] = [usersFile(), new File(Paths.cache, 'picked')];
  original.create({ intermediates: true, overwrite: true });
  original.write(content);
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory = true } = {}) => {
    const picked = (uri, size) => ({ canceled: false, assets: [{ name, uri, size }] });
    if (!copyToCacheDirectory) return picked(original.uri, null);
    if (Platform.OS === 'android') return picked('file:///out-of-reach/DocumentPicker/picked', original.size);
    copy.write(content);
    return picked(copy.uri, copy.size);
  });
  return copy;
}

/** Has the next document picker fail, as when a file in the cloud cannot be fetched. */
export const failToPick = () =>
  getDocumentAsync.mockRejectedValueOnce(new Error('Failed to read the document.'));
