import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Leaves room under the focused field for its message. */
const ROOM_BELOW = 72;

export function KeyboardScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={ROOM_BELOW} keyboardDismissMode="on-drag" {...props} />;
}

/** How much of the screen the keyboard covers. An edge-to-edge window does not shrink for it. */
export const useKeyboardHeight = (): number =>
  useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
