import type { TextInputChangeEvent } from 'react-native';

/** Where the caret stands after a change. React Native sends it, though its types do not say so. */
export const caretAfter = ({ nativeEvent }: TextInputChangeEvent): number | undefined =>
  (nativeEvent as { selection?: { end: number } }).selection?.end;
