import { useRef, useState } from 'react';
import { StyleSheet, View, type PointerEvent, type ViewStyle } from 'react-native';

import { SWIPE_WIDTH, SwipeAction } from './SwipeAction';
import type { SwipeRowProps } from './swipeRowProps';

export const SwipeArea = View;

/** A pointer that has moved less than this is still a tap. */
const SLOP = 8;

/** On plain pointer events, which keeps Reanimated and the gesture handler out of the download. */
export function SwipeRow({ onDelete, children }: SwipeRowProps) {
  const [revealed, setRevealed] = useState(0);
  const drag = useRef<{ x: number; from: number; moved: boolean } | null>(null);

  function start({ nativeEvent }: PointerEvent) {
    drag.current = { x: nativeEvent.clientX, from: revealed, moved: false };
  }

  function move({ nativeEvent }: PointerEvent) {
    if (!drag.current) return;
    const distance = drag.current.x - nativeEvent.clientX;
    if (Math.abs(distance) > SLOP) drag.current.moved = true;
    if (drag.current.moved) setRevealed(Math.min(SWIPE_WIDTH, Math.max(0, drag.current.from + distance)));
  }

  function end() {
    if (drag.current) setRevealed(drag.current.moved && revealed > SWIPE_WIDTH / 2 ? SWIPE_WIDTH : 0);
    drag.current = null;
  }

  return (
    <View style={styles.frame}>
      {revealed > 0 && (
        <View style={styles.behind}>
          <SwipeAction onPress={onDelete} />
        </View>
      )}
      <View
        onPointerDown={start}
        onPointerMove={move}
        onPointerUp={end}
        onPointerCancel={end}
        onPointerLeave={end}
        style={[styles.front, { left: -revealed }]}>
        {children}
        {/* Takes the click that ends a drag, which would otherwise open the row. */}
        {revealed > 0 && <View style={StyleSheet.absoluteFill} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  behind: { ...StyleSheet.absoluteFill, flexDirection: 'row', justifyContent: 'flex-end' },
  front: { touchAction: 'pan-y', userSelect: 'none' } as ViewStyle,
});
