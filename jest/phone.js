import { Buffer } from 'node:buffer';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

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

/** Has the next document picker answer with a copy of a file, as the real one does. */
export function offerFile(name, text) {
  const copy = new File(Paths.cache, 'picked');
  copy.write(text);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri: copy.uri }] });
  return copy;
}
