import type { View } from 'react-native';

// A sixth of all the app's code, so it is a download of its own.
const library = () => import('html-to-image');

/** Fetches the library once the screen is painted, so that it is there offline. A capture asks again. */
export function prepareCapture(): void {
  requestAnimationFrame(() => setTimeout(() => library().catch(() => {})));
}

export async function captureImage(view: View): Promise<string> {
  const { toPng } = await library();
  const element = view as unknown as HTMLElement;
  // The copy keeps each box's size, so its text must wrap exactly as it does at the screen's scale.
  element.style.textRendering = 'geometricPrecision';
  return toPng(element, { pixelRatio: 3 });
}
