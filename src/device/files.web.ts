import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './pickedFile';

/** Time for the browser to start the download. */
const RELEASE_MS = 60_000;

/** A download leaves no file of the app's behind. */
export function sweepSharedFiles(): void {}

/** Downloads a data: or blob: URL. */
export async function shareFileAt(uri: string, name: string, mimeType: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name, type: mimeType }).click();
}

export async function shareText(text: string, name: string, mimeType: string): Promise<void> {
  const uri = URL.createObjectURL(new Blob([text], { type: mimeType }));
  setTimeout(() => URL.revokeObjectURL(uri), RELEASE_MS);
  await shareFileAt(uri, name, mimeType);
}

export async function chooseDocument(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  return {
    name: file.name,
    size: file.size,
    text: () => file.text(),
    release: () => URL.revokeObjectURL(uri),
  };
}
