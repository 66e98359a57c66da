import { StyleSheet, type ViewStyle } from 'react-native';

const CSS = {
  /** For a box with a given size: nothing inside it makes its ancestors lay out again. */
  sealed: { contain: 'strict' },
  /** For a box that is as large as its content: when it is pushed down the page, its painting is reused. */
  whole: { contain: 'content' },
  /** For a parent of one child: as a flex box it would measure all that the child holds on each change. */
  flow: { display: 'block' },
};

export const CONTAINMENT = StyleSheet.create(CSS as unknown as Record<keyof typeof CSS, ViewStyle>);
