import { useSyncExternalStore } from 'react';

// A browser keeps the focused field in view by itself.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardScrollView } from 'react-native';

const CHANGES = ['resize', 'scroll'];

function watchViewport(onChange: () => void) {
  CHANGES.forEach((change) => visualViewport?.addEventListener(change, onChange));
  return () => CHANGES.forEach((change) => visualViewport?.removeEventListener(change, onChange));
}

function covered(): number {
  // A pinch shrinks the viewport too.
  if (!visualViewport || visualViewport.scale > 1.01) return 0;
  return Math.max(0, Math.round(innerHeight - visualViewport.height - visualViewport.offsetTop));
}

/** How much of the page a phone's on-screen keyboard covers. */
export const useKeyboardHeight = (): number => useSyncExternalStore(watchViewport, covered);
