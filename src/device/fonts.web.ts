import { FONT_FILES, ICON_FONT } from './fontFiles';

const faces = (files: object, display: FontDisplay) =>
  Object.entries(files).map(
    ([name, url]) => `@font-face { font-family: ${name}; src: url("${url}"); font-display: ${display} }`,
  );

/**
 * Does not wait: the first screen's text paints in the system's font, and swaps. Plain CSS, since expo-font would
 * poll for each file while that screen is being drawn.
 */
export async function loadFonts(): Promise<void> {
  const textContent = [...faces(FONT_FILES, 'swap'), ...faces(ICON_FONT, 'block')].join('\n');
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
  // Every weight at once, in case the connection drops before a screen needs it.
  document.fonts.forEach((font) => font.load().catch(() => {}));
}
