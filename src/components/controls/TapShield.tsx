import { useEffect } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;
/** How far the second half of a double tap may land from the first. Neighbouring controls are further apart. */
const REACH = 24;

const useLastTap = create<{ at: { left: number; top: number } | null }>(() => ({ at: null }));

/** Covers the spot of a tap for a moment. A key or a screen reader presses at no spot. */
export function shieldTap(event: GestureResponderEvent | undefined) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX && pageY) useLastTap.setState({ at: { left: pageX - REACH, top: pageY - REACH } });
}

export const justTapped = (): boolean => useLastTap.getState().at !== null;

/** A browser would take the focus from a field that the first tap opened. */
const KEEP_FOCUS = Platform.OS === 'web' && { onMouseDown: (event: MouseEvent) => event.preventDefault() };

/**
 * Takes the second half of a double tap, whatever the first has brought under the finger. One lies over the
 * app, and one over each modal layer.
 */
export function TapShield() {
  const { at } = useLastTap();
  useEffect(() => {
    if (!at) return;
    const timer = setTimeout(() => useLastTap.setState({ at: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [at]);

  return at && <View testID="tap-shield" collapsable={false} style={[styles.shield, at]} {...KEEP_FOCUS} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', zIndex: 1, width: 2 * REACH, height: 2 * REACH },
});
