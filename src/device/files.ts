import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { PickedFile } from './pickedFile';

/** Android reports a share as over while the receiving app may still be reading the file. */
const ANDROID_GRACE_MS = 15 * 60_000;

/** Holds one folder for each share, named after its time. */
const outbox = () => new Directory(Paths.cache, 'shared');

/** What cannot be deleted now is already gone, or is left for the next sweep. */
function tidily(cleanUp: () => void) {
  try {
    cleanUp();
  } catch {}
}

const discard = (item: File | Directory) => tidily(() => item.delete());

/** Deletes the files of earlier shares that no other app can still need, or all of them. */
export function sweepSharedFiles(which: 'finished' | 'all' = 'finished'): void {
  const finished = ({ name }: File | Directory) => Math.abs(Date.now() - Number(name)) >= ANDROID_GRACE_MS;
  tidily(() =>
    outbox()
      .list()
      .filter((folder) => which === 'all' || finished(folder))
      .forEach(discard),
  );
}

async function share(name: string, mimeType: string, fill: (file: File) => void) {
  const folder = new Directory(outbox(), String(Date.now()));
  folder.create({ intermediates: true, idempotent: true });
  try {
    const file = new File(folder, name);
    fill(file);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  } catch (error) {
    discard(folder);
    throw error;
  }
  if (Platform.OS === 'android') setTimeout(() => discard(folder), ANDROID_GRACE_MS);
  else discard(folder);
}

// The share sheet does not say whether the user went through with it, so these resolve either way.

/** Shares the content of a base64 data: URL. */
export const shareFileAt = (uri: string, name: string, mimeType: string): Promise<void> =>
  share(name, mimeType, (file) => file.write(uri.slice(uri.indexOf(',') + 1), { encoding: 'base64' }));

export const shareText = (text: string, name: string, mimeType: string): Promise<void> =>
  share(name, mimeType, (file) => file.write(text));

/** Null when the user backs out. Any type may be picked, since mail and chat apps rename files. */
export async function chooseDocument(): Promise<PickedFile | null> {
  // Android's picker would copy into the app-wide cache, which Expo Go keeps from the file system module.
  const copied = Platform.OS === 'ios';
  const asset = (await getDocumentAsync({ copyToCacheDirectory: copied })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: asset.size ?? file.size,
    text: () => file.text(),
    release() {
      // Anything but a copy is the user's own file.
      if (copied) discard(file);
    },
  };
}
