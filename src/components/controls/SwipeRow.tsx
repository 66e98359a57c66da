import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SwipeAction } from './SwipeAction';
import type { SwipeRowProps } from './swipeRowProps';

/** Goes around a list of these rows. */
export { GestureHandlerRootView as SwipeArea } from 'react-native-gesture-handler';

export function SwipeRow({ onDelete, children }: SwipeRowProps) {
  return (
    <Swipeable overshootRight={false} renderRightActions={() => <SwipeAction onPress={onDelete} />}>
      {children}
    </Swipeable>
  );
}
