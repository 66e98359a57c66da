import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Leaves room under the focused field for its message. */
const ROOM_BELOW = 72;

export function KeyboardScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={ROOM_BELOW} keyboardDismissMode="on-drag" {...props} />;
}

export const useKeyboardUp = (): boolean => useKeyboardState((state) => state.isVisible);
