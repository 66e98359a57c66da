import { FontDisplay, loadAsync } from 'expo-font';

import { FONT_FILES } from './fontFiles';

/** Does not wait: the first screen paints in the system's font, and swaps. */
export async function loadFonts(): Promise<void> {
  for (const [name, uri] of Object.entries(FONT_FILES)) {
    loadAsync(name, { uri, display: FontDisplay.SWAP }).catch(() => {});
  }
}
