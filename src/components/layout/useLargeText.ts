import { useWindowDimensions } from 'react-native';

import { BROWSER_SCALE } from '@/theme/browserScale';

/** Below this many points of width for each unit of text scale, a label and its field no longer share a line. */
const LEAST_ROOM = 280;

/** Whether the user's text size calls for stacking what usually stands side by side. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * BROWSER_SCALE) < LEAST_ROOM;
}
