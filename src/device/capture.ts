import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A PNG of a view, as an address that `shareFileAt` takes. */
export const captureImage = (view: View): Promise<string> =>
  captureRef(view, { format: 'png', result: 'tmpfile' });
