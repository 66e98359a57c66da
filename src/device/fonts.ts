import { loadAsync } from 'expo-font';

import { FONT_FILES, ICON_FONT } from './fontFiles';

/** A font that fails to load leaves the system's in its place. */
export const loadFonts = (): Promise<void> => loadAsync({ ...FONT_FILES, ...ICON_FONT }).catch(() => {});
