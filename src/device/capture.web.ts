import { toPng } from 'html-to-image';
import type { View } from 'react-native';

export const captureImage = (view: View): Promise<string> =>
  toPng(view as unknown as HTMLElement, { pixelRatio: 3 });
