import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A PNG of a view, as a data: URL for `shareFileAt`. Expo Go on Android could not read a captured file. */
export const captureImage = (view: View): Promise<string> =>
  captureRef(view, { format: 'png', result: 'data-uri' });
