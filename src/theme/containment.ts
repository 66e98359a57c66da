import type { ViewStyle } from 'react-native';

/** Hints that spare a browser from laying out the whole page on each key. The phones need none. */
export const CONTAINMENT: Record<'sealed' | 'whole' | 'flow', ViewStyle> = {
  sealed: {},
  whole: {},
  flow: {},
};
