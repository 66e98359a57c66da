import type { FocusEvent, MouseEvent } from 'react';
import type { TextInputProps } from 'react-native';

// react-native-web's selectTextOnFocus waits for a timer, and so can select a digit that was typed meanwhile.
const AT_ONCE = {
  onFocus: ({ target }: FocusEvent<HTMLInputElement>) => target.select(),
  /** The click that brings the focus would go on to place the caret. */
  onMouseDown(event: MouseEvent<HTMLInputElement>) {
    if (document.activeElement === event.currentTarget) return;
    event.preventDefault();
    event.currentTarget.focus();
  },
} as unknown as TextInputProps;

export const selectOnFocus = (_text: string): TextInputProps => AT_ONCE;
