import { Platform, type TextInput, type TextInputProps } from 'react-native';

/** The props that select a field's text as it gets the focus, so that typing replaces it. */
export const selectOnFocus = (text: string): TextInputProps =>
  Platform.OS === 'android'
    ? // Android's selectTextOnFocus selects again at the next layout, which can come after a typed digit.
      {
        onFocus: (event) => (event?.target as unknown as TextInput | undefined)?.setSelection(0, text.length),
      }
    : { selectTextOnFocus: true };
