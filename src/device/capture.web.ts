import { domToPng } from 'modern-screenshot';
import type { View } from 'react-native';

export function captureImage(view: View): Promise<string> {
  const element = view as unknown as HTMLElement;
  // The copy keeps each box's size, so its text must wrap exactly as it does at the screen's scale.
  element.style.textRendering = 'geometricPrecision';
  return domToPng(element, { scale: 3 });
}
