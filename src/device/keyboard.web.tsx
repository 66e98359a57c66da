// A browser keeps the focused field in view by itself.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardScrollView } from 'react-native';

export const useKeyboardHeight = (): number => 0;
