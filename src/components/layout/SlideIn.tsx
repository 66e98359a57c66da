import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';

import { useReducedMotion } from '@/device/motion';
import { SIZE } from '@/theme/measures';

const DURATION_MS = 180;

/** Slides in over the top of its parent when it mounts. */
export function SlideIn({ children }: { children: ReactNode }) {
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : -SIZE.listRow));
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateY]);
  return <Animated.View style={[styles.top, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ top: { position: 'absolute', top: 0, left: 0, right: 0 } });
