import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const DOUBLE_TAP_MS = 400;

/** Keeps the second half of a double tap from its children, each time that the count of `taps` rises from 0. */
export function DoubleTapGuard({ taps, children, ...view }: ViewProps & { taps: number }) {
  const [settled, setSettled] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(taps), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [taps]);

  return (
    <View {...view}>
      {children}
      {settled !== taps && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
